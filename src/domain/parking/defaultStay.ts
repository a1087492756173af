import {
  addDaysToDateKey,
  getDateKey,
  getStartOfDate,
  getWallTime,
  MILLISECONDS_PER_HOUR,
  MILLISECONDS_PER_MINUTE,
  resolveWallTime,
} from '../../lib';

const PICKER_STEP_MS = 5 * MILLISECONDS_PER_MINUTE;
const DEFAULT_ENTRY_DAY_OFFSET = 2;
const DEFAULT_ENTRY_HOUR = 9;
const DEFAULT_TRIP_HOURS = 72;
const DEFAULT_PICKUP_HOURS = 2;

/** Returns the first picker step that the server's lead time allows. */
export function getEarliestEntry(now: Date, minLeadHours: number): Date {
  const earliestMs = now.getTime() + minLeadHours * MILLISECONDS_PER_HOUR;
  return new Date((Math.floor(earliestMs / PICKER_STEP_MS) + 1) * PICKER_STEP_MS);
}

/**
 * Returns the entry time that the form starts with.
 *
 * @param arrivalTime When the journey reaches the car park, if the stay is for a journey.
 */
export function getDefaultEntry(arrivalTime: Date | null, earliestEntry: Date): Date {
  if (arrivalTime === null) {
    const dateKey = addDaysToDateKey(getDateKey(earliestEntry), DEFAULT_ENTRY_DAY_OFFSET);
    const midnight = getStartOfDate(dateKey);
    return resolveWallTime({ ...getWallTime(midnight), hour: DEFAULT_ENTRY_HOUR }) ?? midnight;
  }
  const arrivalMs = Math.floor(arrivalTime.getTime() / PICKER_STEP_MS) * PICKER_STEP_MS;
  return new Date(Math.max(arrivalMs, earliestEntry.getTime()));
}

/** Ignores a gap under one picker step, which is finer than the journey's estimates. */
export function isEntryAfterArrival(entryAt: Date, arrivalTime: Date): boolean {
  return entryAt.getTime() - arrivalTime.getTime() >= PICKER_STEP_MS;
}

export function getDefaultExit(entryAt: Date, isPickup: boolean): Date {
  const hours = isPickup ? DEFAULT_PICKUP_HOURS : DEFAULT_TRIP_HOURS;
  return new Date(entryAt.getTime() + hours * MILLISECONDS_PER_HOUR);
}
