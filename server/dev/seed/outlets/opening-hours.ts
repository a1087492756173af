import type { OpeningInterval } from '../../../src/outlets/outlets.dto.js';

export const WEEKDAYS = [1, 2, 3, 4, 5];
export const WEEKEND = [6, 7];

export function createHours(weekdays: number[], opens: string, closes: string): OpeningInterval[] {
  return weekdays.map(weekday => ({ weekday, opens, closes }));
}

export function createDailyHours(opens: string, closes: string): OpeningInterval[] {
  return createHours([...WEEKDAYS, ...WEEKEND], opens, closes);
}

export const ALWAYS_OPEN = createDailyHours('00:00', '00:00');
