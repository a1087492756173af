import {
  countCalendarDays,
  getWallTime,
  MILLISECONDS_PER_MINUTE,
  toEpochMs,
  type Instant,
} from './airportTime';
import { formatCount } from './formatNumber';

// Intl's abbreviations vary by platform ("Sep" or "Sept"), so the names are fixed here.
const WEEKDAY_NAMES = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'Yesterday'],
  [0, 'Today'],
  [1, 'Tomorrow'],
]);

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const DAYS_PER_WEEK = 7;

/** Formats `instant` in Auckland as "14:05". */
export function formatTime(instant: Instant): string {
  const { hour, minute } = getWallTime(instant);
  return `${String(hour).padStart(2, '0')}:${String(minute).padStart(2, '0')}`;
}

/** Formats `instant` in Auckland as "Tue". */
export function formatWeekday(instant: Instant): string {
  return WEEKDAY_NAMES[getWallTime(instant).weekday] ?? '';
}

/** Formats `instant` in Auckland as "12 Jan". */
export function formatDayAndMonth(instant: Instant): string {
  const { day, month } = getWallTime(instant);
  return `${day} ${MONTH_NAMES[month - 1] ?? ''}`;
}

/** Formats `instant` in Auckland as "Tue 12 Jan". */
export function formatDate(instant: Instant): string {
  return `${formatWeekday(instant)} ${formatDayAndMonth(instant)}`;
}

/** Formats `instant` in Auckland as "12 Jan 2027". */
export function formatDateWithYear(instant: Instant): string {
  return `${formatDayAndMonth(instant)} ${getWallTime(instant).year}`;
}

/** Formats `instant` in Auckland as "Tue 12 Jan, 11:45". */
export function formatDateTime(instant: Instant): string {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** Formats `instant` as "Yesterday", "Today" or "Tomorrow" from `now`, else as "Thu 14 Jan". */
export function formatRelativeDate(instant: Instant, now: Instant): string {
  return RELATIVE_DAY_NAMES.get(countCalendarDays(now, instant)) ?? formatDate(instant);
}

/**
 * Returns `null` if `instant` and `reference` share an Auckland date, "Wed" if they are less than a
 * week apart, and "20 Jan" otherwise, when a weekday would be ambiguous.
 */
export function formatDayPrefix(instant: Instant, reference: Instant): string | null {
  const dayCount = Math.abs(countCalendarDays(reference, instant));
  if (dayCount === 0) {
    return null;
  }
  return dayCount < DAYS_PER_WEEK ? formatWeekday(instant) : formatDayAndMonth(instant);
}

/** Formats `instant` as "01:20" on the Auckland date of `reference`, else as "Wed 01:20". */
export function formatTimeWithDay(instant: Instant, reference: Instant): string {
  const dayPrefix = formatDayPrefix(instant, reference);
  return dayPrefix === null ? formatTime(instant) : `${dayPrefix} ${formatTime(instant)}`;
}

/** Formats whole `totalMinutes` (0 or more) as "45 min", "1 h 29 min" or "2 days 3 h". */
export function formatDuration(totalMinutes: number): string {
  const days = Math.floor(totalMinutes / MINUTES_PER_DAY);
  const hours = Math.floor((totalMinutes % MINUTES_PER_DAY) / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  if (days > 0) {
    return hours === 0 ? formatCount(days, 'day') : `${formatCount(days, 'day')} ${hours} h`;
  }
  if (hours > 0) {
    return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
  }
  return `${minutes} min`;
}

/**
 * Formats the time from `now` to `target` as "in 1 h 29 min", "now" or "5 min ago". Seconds are
 * dropped from both, so the result equals the difference between the two displayed times.
 */
export function formatCountdown(target: Instant, now: Instant): string {
  const remainingMinutes =
    Math.floor(toEpochMs(target) / MILLISECONDS_PER_MINUTE) -
    Math.floor(toEpochMs(now) / MILLISECONDS_PER_MINUTE);
  if (remainingMinutes === 0) {
    return 'now';
  }
  return remainingMinutes > 0
    ? `in ${formatDuration(remainingMinutes)}`
    : `${formatDuration(-remainingMinutes)} ago`;
}
