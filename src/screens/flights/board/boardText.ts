import type { FlightDirection } from '../../../api/generated';
import type { IconName } from '../../../components';
import { addDaysToDateKey, formatDate, getStartOfDate, type DateKey } from '../../../lib';

export const DIRECTIONS: Record<FlightDirection, { label: string; icon: IconName }> = {
  departure: { label: 'Departures', icon: 'airplane-takeoff' },
  arrival: { label: 'Arrivals', icon: 'airplane-landing' },
};

/** Returns "today", "tomorrow" or "on Thu 14 Jan", to end a sentence. */
export function describeBoardDate(date: DateKey, today: DateKey): string {
  if (date === today) return 'today';
  if (date === addDaysToDateKey(today, 1)) return 'tomorrow';
  return `on ${formatDate(getStartOfDate(date))}`;
}
