-- These timings are estimates, not the airport's published figures. Operators edit them in the admin.
INSERT INTO "terminals" (
  "code", "name", "lat", "lng",
  "check_in_minutes_with_bag", "check_in_minutes_without_bag",
  "bag_drop_cutoff_minutes", "bag_drop_cutoff_minutes_to_usa",
  "typical_screening_minutes", "arrivals_hall_minutes", "gate_ranges"
) VALUES
  ('I', 'International', -37.0048, 174.7828, 15, 5, 90, 120, 20, 30, '[
    {"firstGate": 1, "lastGate": 14, "walkMinutes": 10, "hasScreening": true},
    {"firstGate": 15, "lastGate": 18, "walkMinutes": 15, "hasScreening": true}
  ]'),
  ('D', 'Domestic', -37.0064, 174.7926, 10, 0, 30, 30, 10, 10, '[
    {"firstGate": 20, "lastGate": 33, "walkMinutes": 5, "hasScreening": true},
    {"firstGate": 34, "lastGate": 50, "walkMinutes": 8, "hasScreening": false}
  ]');
