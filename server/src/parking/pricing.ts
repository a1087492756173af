import { toAirportDateTime } from '../lib/airport-time.js';
import { formatCents } from '../lib/money.js';
import type { ExtensionQuote } from './bookings.dto.js';
import type { LineItem } from './parking.dto.js';

export const MILLISECONDS_PER_HOUR = 3_600_000;
export const HOURS_PER_DAY = 24;
const NANOSECONDS_PER_MILLISECOND = 1_000_000;
const GST_PERCENT = 15;

export interface Stay {
  entryAt: Date;
  exitAt: Date;
}

export interface GroomingItem {
  id: string;
  name: string;
  priceCents: number;
}

export interface PriceBasis {
  billableDayCount: number;
  ratePerDayCents: number;
  grooming: GroomingItem[];
}

export interface Price {
  totalCents: number;
  gstCents: number;
  billableDayCount: number;
  lineItems: LineItem[];
}

/** Returns the smaller of elapsed and wall-clock hours, so daylight saving never adds a day. */
export function calculateStayHours({ entryAt, exitAt }: Stay): number {
  const elapsedMs = exitAt.getTime() - entryAt.getTime();
  const wallClockMs = elapsedMs + getUtcOffsetMs(exitAt) - getUtcOffsetMs(entryAt);
  return Math.min(elapsedMs, wallClockMs) / MILLISECONDS_PER_HOUR;
}

/** Returns at least 1: a stay across the repeated hour can have negative wall-clock hours. */
export function countBillableDays(stay: Stay, minHours = 0): number {
  return Math.ceil(Math.max(calculateStayHours(stay), minHours, 1) / HOURS_PER_DAY);
}

export function calculatePrice({ billableDayCount, ratePerDayCents, grooming }: PriceBasis): Price {
  const dayLabel = billableDayCount === 1 ? '1 day' : `${billableDayCount} days`;
  const lineItems = [
    {
      label: `${dayLabel} × ${formatCents(ratePerDayCents)}`,
      amountCents: billableDayCount * ratePerDayCents,
    },
    ...grooming.map(({ name, priceCents }) => ({ label: name, amountCents: priceCents })),
  ];
  const totalCents = lineItems.reduce((sum, { amountCents }) => sum + amountCents, 0);
  return { totalCents, gstCents: calculateIncludedGst(totalCents), billableDayCount, lineItems };
}

/** Prices the days that `exitAt` adds to those already paid, at the booking's own rate. */
export function calculateExtension(
  booking: PriceBasis & Stay & { totalCents: number },
  exitAt: Date,
): ExtensionQuote {
  const dayCount = countBillableDays({ entryAt: booking.entryAt, exitAt });
  const addedDayCount = Math.max(dayCount - booking.billableDayCount, 0);
  const amountCents = addedDayCount * booking.ratePerDayCents;
  return { addedDayCount, amountCents, totalCents: booking.totalCents + amountCents };
}

export function calculateIncludedGst(totalCents: number): number {
  return Math.round((totalCents * GST_PERCENT) / (100 + GST_PERCENT));
}

function getUtcOffsetMs(instant: Date): number {
  return toAirportDateTime(instant).offsetNanoseconds / NANOSECONDS_PER_MILLISECOND;
}
