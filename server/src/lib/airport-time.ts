import { Temporal } from 'temporal-polyfill';

export const AIRPORT_TIME_ZONE = 'Pacific/Auckland';

/** Returns the Auckland calendar fields (`year`, `hour`, `dayOfWeek` with Monday 1) of `instant`. */
export function toAirportDateTime(instant: Date): Temporal.ZonedDateTime {
  return Temporal.Instant.fromEpochMilliseconds(instant.getTime()).toZonedDateTimeISO(
    AIRPORT_TIME_ZONE,
  );
}

/** Returns the Auckland date of `instant` as `YYYY-MM-DD`. */
export function toAirportDate(instant: Date): string {
  return toAirportDateTime(instant).toPlainDate().toString();
}

/** Returns the Auckland wall time of `instant` as `YYYY-MM-DDTHH:mm`. */
export function toAirportWallTime(instant: Date): string {
  return toAirportDateTime(instant).toPlainDateTime().toString({ smallestUnit: 'minute' });
}

/**
 * Converts an Auckland wall time (`YYYY-MM-DD` or `YYYY-MM-DDTHH:mm[:ss]`) to an instant. A time
 * that daylight saving repeats gives the earlier instant; a skipped time moves forward one hour.
 *
 * @throws RangeError if `wallTime` is not a valid date and time.
 */
export function parseAirportWallTime(wallTime: string): Date {
  const dateTime = Temporal.PlainDateTime.from(wallTime).toZonedDateTime(AIRPORT_TIME_ZONE);
  return new Date(dateTime.epochMilliseconds);
}

/** Adds `dayCount` calendar days, which may be negative, to a `YYYY-MM-DD` date. */
export function addCalendarDays(date: string, dayCount: number): string {
  return Temporal.PlainDate.from(date).add({ days: dayCount }).toString();
}

const dayFormat = new Intl.DateTimeFormat('en-NZ', {
  timeZone: AIRPORT_TIME_ZONE,
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});

/** Formats `instant` as `Tue 12 Jan 2027`. */
export function formatAirportDay(instant: Date): string {
  return dayFormat.format(instant).replaceAll(',', '');
}

/** Formats `instant` as `14:00`. */
export function formatAirportTime(instant: Date): string {
  return toAirportDateTime(instant).toPlainTime().toString({ smallestUnit: 'minute' });
}

/** Formats `instant` as `Tue 12 Jan 2027, 14:00`. */
export function formatAirportDateTime(instant: Date): string {
  return `${formatAirportDay(instant)}, ${formatAirportTime(instant)}`;
}
