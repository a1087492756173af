import type { OpeningInterval, Outlet } from '../../src/api/generated';

export function buildDailyHours(opens: string, closes: string): OpeningInterval[] {
  return [1, 2, 3, 4, 5, 6, 7].map(weekday => ({ weekday, opens, closes }));
}

/** Harbour Roast: airside near international gate 10, always open, 15 minutes. `id` follows `name`. */
export function buildOutlet({
  name = 'Harbour Roast',
  ...overrides
}: Partial<Outlet> = {}): Outlet {
  return {
    id: name.toLowerCase().replaceAll(' ', '-'),
    name,
    specialty: 'Coffee',
    category: 'food',
    description: 'Flat whites and cheese scones.',
    terminal: 'I',
    airside: true,
    locationDescription: 'Level 1, on the left',
    nearestGate: 10,
    lat: -37.0066,
    lng: 174.7837,
    hours: buildDailyHours('00:00', '00:00'),
    isTemporarilyClosed: false,
    visitMinutes: 15,
    artwork: 'coffee',
    color: 'forest',
    ...overrides,
  };
}
