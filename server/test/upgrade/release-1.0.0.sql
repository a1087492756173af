-- Rows that release 1.0.0 wrote, at migration 0002. Never edit them to make a test pass.

INSERT INTO public.address_areas (id, kind, name, locality, name_words, locality_words, lat, lng, is_in_auckland, address_count) VALUES
	(5, 'suburb', 'Auckland Central', 'Auckland', '''auckland'' ''central''', '''auckland''', -36.852866, 174.762732, true, 732),
	(263, 'street', 'Queen Street', 'Auckland Central, Auckland', '''queen'' ''street''', '''auckland'' ''central''', -36.8505, 174.764, true, 500);

INSERT INTO public.address_spellings (key, word) VALUES
	('queen', 'queen'),
	('ueen', 'queen'),
	('qeen', 'queen'),
	('quen', 'queen'),
	('quee', 'queen');

INSERT INTO public.addresses (street_id, number, number_high, suffix, unit, lat, lng) VALUES
	(263, 12, NULL, NULL, NULL, -36.84333, 174.76591);

INSERT INTO public.staff_accounts (id, email, name, role, password_hash, session_generation, last_signed_in_at, version, archived_at) VALUES
	('f0634a2e-9bf6-4fae-a207-9e217c87ff65', 'operator@example.com', 'Aroha Ngata', 'operator', '$argon2id$v=19$m=19456,t=2,p=1$smcgjTbCnPDbKULZQFGMmw$pOGIov6nbDXhsa9WrUqAGstLMUD/uSARPEGdmWACVBY', 1, '2027-01-11 20:41:49.316+00', 1, NULL);

INSERT INTO public.tier_benefits (id, tier, title, description, icon, uses_per_year, version, archived_at) VALUES
	('26154826-e33a-43c4-a30e-6401cc154f1a', 'Silver', 'Barista coffee', 'Any regular hot drink at a café in either terminal.', 'coffee', 2, 1, NULL),
	('23179a0f-4f4b-4e36-b3fb-e504eed8a1eb', 'Silver', 'Priority security lane', 'The priority lane at either terminal, for you and one companion.', 'fast_track', 2, 1, NULL),
	('f0ea1104-ea88-41bd-a385-66c18c322818', 'Silver', 'Free exterior wash', 'A hand wash while your car is parked. Show the code at the valet desk.', 'car_wash', 1, 1, NULL);

INSERT INTO public.users (id, email, password_hash, name, phone, saved_plates, email_alerts_on, member_number, tier, points_balance, tier_points, created_at) VALUES
	('d00cd713-1986-4813-907e-5421651258e5', 'sam.2cb836ad@example.com', '$argon2id$v=19$m=19456,t=2,p=1$We5zJj9nGhjEYcPld+Fqdw$0y5ztaEIusi8E02tLqO5p3qA2h3lfauXuhYfvhuS1CA', 'Sam Taylor', '021 555 0142', '{KWI482}', true, '90385346', 'Silver', 500, 3200, '2027-01-11 20:41:32.081+00');

INSERT INTO public.benefit_passes (id, user_id, benefit_id, year, code, created_at, expires_at, redeemed_at) VALUES
	('eceb6abf-1563-4472-bf27-c54e8f11523f', 'd00cd713-1986-4813-907e-5421651258e5', '26154826-e33a-43c4-a30e-6401cc154f1a', 2027, 'J299-ZHJC-BS85', '2027-01-11 20:41:36.417+00', '2028-01-12 10:59:59.999+00', NULL);

INSERT INTO public.parking_products (id, name, description, kind, rate_per_day_cents, min_hours, transfer_minutes, version, archived_at) VALUES
	('short-stay', 'Short stay', 'Covered, steps from check-in', 'short', 4900, 1, 5, 1, NULL),
	('long-stay', 'Long stay', 'Free shuttle, day and night', 'long', 2000, 48, 25, 1, NULL),
	('valet', 'Valet', 'Leave your keys at the door', 'valet', 6900, 24, 5, 1, NULL);

INSERT INTO public.payments (id, sequence_number, booking_id, user_id, amount_cents, intent_id, state, refund_reason, last_error, created_at, checked_at, captured_at, refunded_at) OVERRIDING SYSTEM VALUE VALUES
	('81cc9f93-57bc-4f27-b65e-bfb5498fb3f9', 1, 'fad24332-9913-491f-a1c1-a1cb7218ef98', 'd00cd713-1986-4813-907e-5421651258e5', 8500, 'intent_e708a3a4ee3d408a831ab4673561b6fe', 'captured', NULL, NULL, '2027-01-11 20:41:33.903+00', '2027-01-11 20:41:34.242+00', '2027-01-11 20:41:34.259+00', NULL),
	('c0e6996c-0881-44f1-ab5a-985ba2fc5fe9', 2, '362abe06-6324-4378-b106-6b09c5dbccbf', 'd00cd713-1986-4813-907e-5421651258e5', 6000, 'intent_b8a63cbecb964eada331b51094460b1c', 'refunded', 'cancellation', NULL, '2027-01-11 20:41:34.56+00', '2027-01-11 20:41:35.7+00', '2027-01-11 20:41:35.456+00', '2027-01-11 20:41:35.791+00');

INSERT INTO public.bookings (id, user_id, itinerary_id, flight_id, return_flight_id, is_late_return_notified, product_id, product_name, product_kind, rate_per_day_cents, transfer_minutes, grooming, entry_at, exit_at, plate, billable_day_count, total_cents, payment_ref, code, state, open_payment_id, hold_expires_at, is_payment_processing, extended_exit_at, created_at) VALUES
	('fad24332-9913-491f-a1c1-a1cb7218ef98', 'd00cd713-1986-4813-907e-5421651258e5', NULL, 'NZ101-2027-01-12-departure', 'NZ102-2027-01-14-arrival', false, 'long-stay', 'Long stay', 'long', 2000, 25, '[{"id": "exterior-wash", "name": "Exterior wash", "priceCents": 2500}]', '2027-01-11 23:00:00+00', '2027-01-14 04:00:00+00', 'KWI482', 3, 8500, 'intent_e708a3a4ee3d408a831ab4673561b6fe', 'F8MM-ZV3Z', 'confirmed', NULL, NULL, false, NULL, '2027-01-11 20:41:33.903+00'),
	('362abe06-6324-4378-b106-6b09c5dbccbf', 'd00cd713-1986-4813-907e-5421651258e5', NULL, NULL, NULL, false, 'long-stay', 'Long stay', 'long', 2000, 25, '[]', '2027-01-19 21:00:00+00', '2027-01-22 21:00:00+00', 'KWI482', 3, 6000, 'intent_b8a63cbecb964eada331b51094460b1c', 'VSZ8-56ZZ', 'refunded', NULL, NULL, false, NULL, '2027-01-11 20:41:34.56+00');

INSERT INTO public.email_codes (id, email, purpose, code_hash, name, password_hash, failed_attempt_count, expires_at) VALUES
	('79e3ea0e-ee45-4973-a505-3250ff680b05', 'sam.2cb836ad@example.com', 'password_reset', NULL, NULL, NULL, 0, '2027-01-11 20:56:50.078+00');

INSERT INTO public.flights (id, direction, scheduled_date, flight_iata, codeshare_iatas, airline_name, other_airport_iata, other_airport_name, other_airport_city, other_airport_country_code, is_international, scheduled, estimated, actual, terminal, gate, baggage_belt, status, search_terms, is_live, is_codeshare, updated_at) VALUES
	('NZ101-2027-01-12-departure', 'departure', '2027-01-12', 'NZ101', '{SQ4281}', 'Air New Zealand', 'SYD', 'Sydney International Airport', 'Sydney', 'AU', true, '2027-01-12 01:00:00+00', NULL, NULL, 'I', '12', NULL, 'scheduled', '{nz101,101,sq4281,4281,airnewzealand,newzealand,zealand,sydney,syd,australia,airnz,nz}', true, false, '2027-01-11 20:41:09.333+00'),
	('NZ102-2027-01-14-arrival', 'arrival', '2027-01-14', 'NZ102', '{}', 'Air New Zealand', 'SYD', 'Sydney International Airport', 'Sydney', 'AU', true, '2027-01-14 02:05:00+00', NULL, NULL, 'I', '8', NULL, 'scheduled', '{nz102,102,airnewzealand,newzealand,zealand,sydney,syd,australia,airnz,nz}', false, false, '2027-01-11 20:41:11.686+00'),
	('FJ413-2027-01-12-arrival', 'arrival', '2027-01-12', 'FJ413', '{}', 'Fiji Airways', 'NAN', 'Nadi International Airport', 'Nadi', 'FJ', true, '2027-01-12 10:50:00+00', '2027-01-12 11:20:00+00', NULL, 'I', '4', NULL, 'delayed', '{fj413,413,fijiairways,airways,nadi,nan,fiji}', true, false, '2027-01-11 20:41:30.106+00');

INSERT INTO public.flight_change_events (id, flight_id, field, previous_value, value, occurred_at) OVERRIDING SYSTEM VALUE VALUES
	(1, 'FJ413-2027-01-12-arrival', 'estimated', NULL, '2027-01-12T11:20:00.000Z', '2027-01-11 20:41:30.106+00'),
	(2, 'FJ413-2027-01-12-arrival', 'status', 'scheduled', 'delayed', '2027-01-11 20:41:30.106+00');

INSERT INTO public.flight_feed_health (id, last_success_at, record_count, skipped_record_count, last_error_at, last_error_message, consecutive_failure_count, retry_at) VALUES
	(true, '2027-01-11 20:41:42.467+00', 960, 1, NULL, NULL, 0, NULL);

INSERT INTO public.flight_schedule_days (date, direction, fetched_at, next_fetch_at) VALUES
	('2027-01-13', 'departure', '2027-01-11 20:41:10.337+00', '2027-01-12 20:41:10.337+00'),
	('2027-01-13', 'arrival', '2027-01-11 20:41:11.122+00', '2027-01-12 20:41:11.122+00');

INSERT INTO public.follows (user_id, flight_id, notify, alert_baseline, created_at, deleted_at) VALUES
	('d00cd713-1986-4813-907e-5421651258e5', 'NZ101-2027-01-12-departure', true, '{"gate": "12", "time": "2027-01-12T01:00:00.000Z", "terminal": "I", "disruption": null}', '2027-01-11 20:41:25.038+00', NULL),
	('d00cd713-1986-4813-907e-5421651258e5', 'FJ413-2027-01-12-arrival', true, '{"gate": "4", "time": "2027-01-12T11:20:00.000Z", "terminal": "I", "disruption": null}', '2027-01-11 20:41:22.163+00', NULL);

INSERT INTO public.grooming_packages (id, name, description, price_cents, version, archived_at) VALUES
	('exterior-wash', 'Exterior wash', 'Washed by hand', 2500, 1, NULL),
	('interior-refresh', 'Interior refresh', 'Vacuum and wipe', 4500, 1, NULL),
	('full-groom', 'Full groom', 'Inside and out', 8900, 1, NULL);

INSERT INTO public.idempotency_keys (user_id, operation_id, key, request_hash, result, created_at) VALUES
	('d00cd713-1986-4813-907e-5421651258e5', 'createBooking', '6f0756ca-fd5f-441f-9657-1c921abf5b20', 'e3623ca34334d8cbd026eb4e5ab2499956460a6ed6e9e72e767fe4705b13560e', '{"totalCents":8500,"gstCents":1109,"billableDayCount":3,"lineItems":[{"label":"3 days × $20.00","amountCents":6000},{"label":"Exterior wash","amountCents":2500}],"id":"fad24332-9913-491f-a1c1-a1cb7218ef98","userId":"d00cd713-1986-4813-907e-5421651258e5","itineraryId":null,"flightId":"NZ101-2027-01-12-departure","productId":"long-stay","productName":"Long stay","productKind":"long","transferMinutes":25,"entryAt":"2027-01-11T23:00:00.000Z","exitAt":"2027-01-14T04:00:00.000Z","plate":"KWI482","groomingIds":["exterior-wash"],"currency":"NZD","paymentRef":null,"code":"F8MM-ZV3Z","state":"pending","cancellableUntil":"2027-01-10T23:00:00.000Z","pendingPayment":{"amountCents":8500,"expiresAt":"2027-01-11T20:56:33.903Z","isProcessing":false,"extendedExitAt":null},"returnFlight":{"id":"NZ102-2027-01-14-arrival","flightIata":"NZ102","originName":"Sydney","isDisrupted":false,"landsAt":"2027-01-14T02:05:00.000Z","landsAfterExit":false,"suggestedExitAt":"2027-01-14T03:00:00.000Z"}}', '2027-01-11 20:41:33.899+00'),
	('d00cd713-1986-4813-907e-5421651258e5', 'createBooking', '310face3-9af4-4de6-8795-cb7a58231354', 'f8a0b2c2762b8bf92fed9581d02a382a190e27dbeaf7b3314d31c374630eaaef', '{"totalCents":6000,"gstCents":783,"billableDayCount":3,"lineItems":[{"label":"3 days × $20.00","amountCents":6000}],"id":"362abe06-6324-4378-b106-6b09c5dbccbf","userId":"d00cd713-1986-4813-907e-5421651258e5","itineraryId":null,"flightId":null,"productId":"long-stay","productName":"Long stay","productKind":"long","transferMinutes":25,"entryAt":"2027-01-19T21:00:00.000Z","exitAt":"2027-01-22T21:00:00.000Z","plate":"KWI482","groomingIds":[],"currency":"NZD","paymentRef":null,"code":"VSZ8-56ZZ","state":"pending","cancellableUntil":"2027-01-18T21:00:00.000Z","pendingPayment":{"amountCents":6000,"expiresAt":"2027-01-11T20:56:34.560Z","isProcessing":false,"extendedExitAt":null},"returnFlight":null}', '2027-01-11 20:41:34.559+00'),
	('d00cd713-1986-4813-907e-5421651258e5', 'convertPoints', '6f901af0-0eaa-4f87-9463-12eddf655bbb', '35675cfa275f8f56960c1a52d12962603833861b9aea566397a3d085d9e4065e', '{"id":"27341b26-f415-45a7-9b22-fd1377fb9e1f","code":"KHEK-DA5M-4FWJ","state":"active","createdAt":"2027-01-11T20:41:36.125Z","expiresAt":"2028-01-12T10:59:59.999Z","redeemedAt":null,"valueCents":2000,"pointsCost":2000}', '2027-01-11 20:41:36.123+00'),
	('d00cd713-1986-4813-907e-5421651258e5', 'issueBenefitPass', 'da8ac71f-df90-433d-a6ef-ec4e7930c28b', 'd9523d027fadfe2ca6ea58adfd2e57bf87ed75642369a9c0ee79bcb9100949c4', '{"id":"eceb6abf-1563-4472-bf27-c54e8f11523f","code":"J299-ZHJC-BS85","state":"active","createdAt":"2027-01-11T20:41:36.417Z","expiresAt":"2028-01-12T10:59:59.999Z","redeemedAt":null,"benefitId":"26154826-e33a-43c4-a30e-6401cc154f1a","title":"Barista coffee","description":"Any regular hot drink at a café in either terminal.","icon":"coffee"}', '2027-01-11 20:41:36.412+00');

INSERT INTO public.itineraries (user_id, flight_id, itinerary_id, document, document_version, edited_at) VALUES
	('d00cd713-1986-4813-907e-5421651258e5', 'NZ101-2027-01-12-departure', '9a22219f-9382-4592-b01a-01c85aaa5d13', '{"id": "9a22219f-9382-4592-b01a-01c85aaa5d13", "mode": "drive", "state": "active", "steps": [{"id": "travel", "type": "travel", "label": null, "order": 0, "refId": null, "source": "user", "minutes": 55, "completedAt": null}, {"id": "parking", "type": "parking", "label": null, "order": 1, "refId": null, "source": "estimate", "minutes": 0, "completedAt": null}, {"id": "checkin", "type": "checkin", "label": null, "order": 2, "refId": null, "source": "estimate", "minutes": 15, "completedAt": null}, {"id": "screening", "type": "screening", "label": null, "order": 3, "refId": null, "source": "live", "minutes": 20, "completedAt": null}, {"id": "shopping-dining", "type": "dine", "label": null, "order": 4, "refId": null, "source": "user", "minutes": 30, "completedAt": null}, {"id": "walk", "type": "walk", "label": null, "order": 5, "refId": null, "source": "estimate", "minutes": 10, "completedAt": null}], "leftAt": null, "leaveBy": "2027-01-11T21:55:00.000Z", "flightId": "NZ101-2027-01-12-departure", "startLat": -36.84333, "startLng": 174.76591, "bufferMin": 15, "updatedAt": "2027-01-11T20:41:27.442Z", "startLabel": "12 Queen Street, Auckland Central, Auckland", "remindersOn": true, "hasCheckedBag": true, "startPrecision": "address", "shoppingDiningMin": 30}', 1, '2027-01-11 20:41:27.442+00');

INSERT INTO public.member_sessions (id, user_id, expires_at) VALUES
	('05d4297b-b526-407a-9dbb-4a4bc072664c', 'd00cd713-1986-4813-907e-5421651258e5', '2028-02-15 20:41:32.628+00');

INSERT INTO public.outlets (id, name, specialty, category, description, terminal, airside, location_description, nearest_gate, lat, lng, hours, is_temporarily_closed, visit_minutes, artwork, color, version, archived_at) VALUES
	('e036b544-5015-417e-a1c6-467fcba4fb99', 'Harbour Roast', 'Coffee', 'food', 'Flat whites, long blacks and batch brew from beans roasted in Onehunga, with cheese scones warm from the oven.', 'I', true, 'Level 1, on the left as you walk towards gate 10', 10, -37.006602, 174.783678, '[{"opens": "04:00", "closes": "01:00", "weekday": 1}, {"opens": "04:00", "closes": "01:00", "weekday": 2}, {"opens": "04:00", "closes": "01:00", "weekday": 3}, {"opens": "04:00", "closes": "01:00", "weekday": 4}, {"opens": "04:00", "closes": "01:00", "weekday": 5}, {"opens": "04:00", "closes": "01:00", "weekday": 6}, {"opens": "04:00", "closes": "01:00", "weekday": 7}]', false, 15, 'coffee', 'forest', 1, NULL);

INSERT INTO public.offers (id, outlet_id, title, description, min_tier, valid_to, version, archived_at) VALUES
	('91a3e16e-06ed-44e6-8c1f-38450807db90', 'e036b544-5015-417e-a1c6-467fcba4fb99', 'Free size upgrade', 'Order any regular hot drink and get a large at no extra cost.', 'Base', '2027-02-26 10:59:59+00', 1, NULL);

INSERT INTO public.points_transactions (id, sequence_number, user_id, delta, tier_points_delta, reason, description, reference, created_at) OVERRIDING SYSTEM VALUE VALUES
	('a56e1186-4c19-4476-8e77-ad787fd4381d', 5, 'd00cd713-1986-4813-907e-5421651258e5', 2500, 3200, 'adjust', 'Opening balance', NULL, '2027-01-11 20:41:32.081+00'),
	('bde43cc7-f877-4e97-9081-e88f5e49ccff', 6, 'd00cd713-1986-4813-907e-5421651258e5', -2000, 0, 'convert', '$20 voucher', NULL, '2027-01-11 20:41:36.125+00');

INSERT INTO public.refresh_tokens (token_hash, session_id, used_at) VALUES
	('W_MORDzhzRIljSeUQqxG1sC4hy2frevHDr5IZp-YMxw', '05d4297b-b526-407a-9dbb-4a4bc072664c', NULL);

INSERT INTO public.screening_times (terminal, wait_min, updated_at) VALUES
	('D', 4, '2027-01-11 20:41:08.719+00'),
	('I', 20, '2027-01-11 20:41:15.382+00');

INSERT INTO public.vouchers (id, user_id, value_cents, points_cost, code, created_at, expires_at, redeemed_at) VALUES
	('27341b26-f415-45a7-9b22-fd1377fb9e1f', 'd00cd713-1986-4813-907e-5421651258e5', 2000, 2000, 'KHEK-DA5M-4FWJ', '2027-01-11 20:41:36.125+00', '2028-01-12 10:59:59.999+00', NULL);

SELECT pg_catalog.setval('public.audit_entries_id_seq', 1, false);

SELECT pg_catalog.setval('public.flight_change_events_id_seq', 2, true);

SELECT pg_catalog.setval('public.payments_sequence_number_seq', 2, true);

SELECT pg_catalog.setval('public.points_transactions_sequence_number_seq', 6, true);

