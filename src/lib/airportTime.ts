export const AIRPORT_TIME_ZONE = 'Pacific/Auckland';

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 60 * MILLISECONDS_PER_MINUTE;
export const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;

/** A `Date`, epoch milliseconds, or an ISO 8601 string with an offset. */
export type Instant = Date | number | string;

/** An Auckland calendar date as `YYYY-MM-DD`. Keys sort chronologically as strings. */
export type DateKey = string;

/** A reading of the clock in Auckland. `month` is 1–12 and `hour` is 0–23. */
export interface WallTime {
  year: number;
  month: number;
  day: number;
  hour: number;
  minute: number;
}

const STANDARD_OFFSET_HOURS = 12;

const hourFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: AIRPORT_TIME_ZONE,
  hour: 'numeric',
});

// On Hermes each Intl call crosses into native code. Auckland's offset changes only on a UTC hour
// boundary, so one call serves every instant in that hour.
const offsetMinutesByEpochHour = new Map<number, number>();

export function toEpochMs(instant: Instant): number {
  return new Date(instant).getTime();
}

/** Compares hours modulo 12, so the result holds whichever hour cycle the platform applies. */
function readOffsetMinutes(epochMs: number): number {
  const airportHour = parseInt(hourFormat.format(epochMs), 10);
  const daylightSavingHours = (airportHour - new Date(epochMs).getUTCHours() + 24) % 12;
  return (STANDARD_OFFSET_HOURS + daylightSavingHours) * 60;
}

/** Returns Auckland's offset east of UTC at `instant`: 720, or 780 during daylight saving. */
export function getAirportOffsetMinutes(instant: Instant): number {
  const epochHour = Math.floor(toEpochMs(instant) / MILLISECONDS_PER_HOUR);
  let offsetMinutes = offsetMinutesByEpochHour.get(epochHour);
  if (offsetMinutes === undefined) {
    offsetMinutes = readOffsetMinutes(epochHour * MILLISECONDS_PER_HOUR);
    offsetMinutesByEpochHour.set(epochHour, offsetMinutes);
  }
  return offsetMinutes;
}

/** Returns a `Date` whose UTC fields equal Auckland's wall time at `instant`. */
function shiftToAirportFields(instant: Instant): Date {
  return new Date(toEpochMs(instant) + getAirportOffsetMinutes(instant) * MILLISECONDS_PER_MINUTE);
}

/** Returns Auckland's wall time at `instant`. `weekday` is 0 (Sunday) to 6. */
export function getWallTime(instant: Instant): WallTime & { weekday: number } {
  const fields = shiftToAirportFields(instant);
  return {
    year: fields.getUTCFullYear(),
    month: fields.getUTCMonth() + 1,
    day: fields.getUTCDate(),
    hour: fields.getUTCHours(),
    minute: fields.getUTCMinutes(),
    weekday: fields.getUTCDay(),
  };
}

/**
 * Returns the instant at which Auckland's clocks show a wall time: the earlier one if daylight
 * saving repeats that reading, and `null` if it skips it.
 */
export function resolveWallTime({ year, month, day, hour, minute }: WallTime): Date | null {
  const wallTimeMs = Date.UTC(year, month - 1, day, hour, minute);
  // The offset before a transition comes first, which selects the earlier of two repeated readings.
  for (const probeMs of [wallTimeMs - MILLISECONDS_PER_DAY, wallTimeMs + MILLISECONDS_PER_DAY]) {
    const offsetMinutes = getAirportOffsetMinutes(probeMs);
    const candidateMs = wallTimeMs - offsetMinutes * MILLISECONDS_PER_MINUTE;
    if (getAirportOffsetMinutes(candidateMs) === offsetMinutes) {
      return new Date(candidateMs);
    }
  }
  return null;
}

export function getDateKey(instant: Instant): DateKey {
  return shiftToAirportFields(instant).toISOString().slice(0, 10);
}

export function addDaysToDateKey(dateKey: DateKey, dayCount: number): DateKey {
  return new Date(Date.parse(dateKey) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the instant of midnight in Auckland at the start of `dateKey`. */
export function getStartOfDate(dateKey: DateKey): Date {
  // Transitions happen after midnight, so the offset at 11:00 UTC the day before still applies.
  const wallTimeMs = Date.parse(dateKey);
  const offsetMinutes = getAirportOffsetMinutes(wallTimeMs - 13 * MILLISECONDS_PER_HOUR);
  return new Date(wallTimeMs - offsetMinutes * MILLISECONDS_PER_MINUTE);
}

/** Returns the number of Auckland midnights from `start` to `end`; negative if `end` is earlier. */
export function countCalendarDays(start: Instant, end: Instant): number {
  return (Date.parse(getDateKey(end)) - Date.parse(getDateKey(start))) / MILLISECONDS_PER_DAY;
}

/** Returns whether the device's clock and Auckland's read differently at `instant`. */
export function isDeviceZoneDifferent(instant: Instant): boolean {
  return -new Date(instant).getTimezoneOffset() !== getAirportOffsetMinutes(instant);
}
