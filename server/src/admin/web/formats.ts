import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import {
  formatAirportDateTime,
  formatAirportDay,
  formatAirportTime,
  toAirportDate,
} from '../../lib/airport-time.js';

export { formatCents } from '../../lib/money.js';
export { formatAirportDateTime, formatAirportDay, formatAirportTime };

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const numberFormat = new Intl.NumberFormat('en-NZ');
const signedNumberFormat = new Intl.NumberFormat('en-NZ', { signDisplay: 'exceptZero' });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

export function formatSignedNumber(value: number): string {
  return signedNumberFormat.format(value).replace('-', '−');
}

/** Formats 1 and `day` as `1 day`, and 2 as `2 days`. */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Formats the time since `instant` as `just now`, `5 min ago`, `2 h 5 min ago` or `3 days ago`. */
export function formatAge(instant: Date, now: Date): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return 'just now';
  if (minutes < MINUTES_PER_HOUR) return `${minutes} min ago`;
  if (minutes < MINUTES_PER_DAY) {
    return `${Math.floor(minutes / MINUTES_PER_HOUR)} h ${minutes % MINUTES_PER_HOUR} min ago`;
  }
  return `${formatCount(Math.floor(minutes / MINUTES_PER_DAY), 'day')} ago`;
}

/** Formats an instant on the Auckland day of `now` as `Today, 14:00`, and any other in full. */
export function formatRecentTime(instant: Date, now: Date): string {
  return toAirportDate(instant) === toAirportDate(now)
    ? `Today, ${formatAirportTime(instant)}`
    : formatAirportDateTime(instant);
}

/** Formats `40217783` as `4021 7783`. */
export function formatMemberNumber(memberNumber: string): string {
  return `${memberNumber.slice(0, 4)} ${memberNumber.slice(4)}`;
}

export function formatInitials(name: string): string {
  const initials = name.split(' ').map(([firstCharacter]) => firstCharacter);
  return initials.slice(0, 2).join('').toUpperCase();
}

/** Formats `send-mail` as `Send mail`. */
export function formatIdentifier(identifier: string): string {
  return identifier.charAt(0).toUpperCase() + identifier.slice(1).replace(/[-_]/g, ' ');
}
