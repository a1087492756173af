import { and, asc, desc, eq, gte, inArray, lt, or, sql, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../database/database.js';
import { PAGE_SIZE, toPage, type Page } from '../database/pages.js';
import { createNotFoundError } from '../http/problem.js';
import { instantSchema } from '../http/schemas.js';
import { addCalendarDays, parseAirportWallTime } from '../lib/airport-time.js';
import { normalizeCode } from '../lib/codes.js';
import { listBookingPayments } from '../payments/payments.service.js';
import { normalizePlate } from '../users/users.dto.js';
import {
  findUserByEmail,
  findUserById,
  findUsersByIds,
  type UserRow,
} from '../users/users.service.js';
import { findBooking } from './booking-rows.js';
import { bookings, type BookingRow } from './parking.table.js';
import { calculatePrice } from './pricing.js';

const CURSOR_SEPARATOR = '_';

/** Parses `nextCursor`: the sort time and the id of the previous page's last booking. */
export const bookingCursorSchema = z
  .string()
  .transform(cursor => cursor.split(CURSOR_SEPARATOR))
  .pipe(z.tuple([instantSchema, z.guid()]));

export type BookingCursor = z.output<typeof bookingCursorSchema>;
export type BookingTimeField = 'entryAt' | 'exitAt';
export type BookingPage = Page<BookingRow & { member: UserRow | undefined }>;

interface BookingQuery {
  filter: SQL | undefined;
  sortField: BookingTimeField;
  order: 'ascending' | 'descending';
  cursor?: BookingCursor;
}

const isPaid = inArray(bookings.state, ['confirmed', 'completed']);
const isValet = eq(bookings.productKind, 'valet');
const hasGrooming = sql`${bookings.grooming} <> '[]'`;

/** Matches a whole booking code, plate or member email, however it is spaced or capitalised. */
export async function searchBookings(
  executor: Executor,
  searchText: string,
  cursor?: BookingCursor,
): Promise<BookingPage> {
  const query = { sortField: 'entryAt', order: 'descending', cursor } as const;
  if (!searchText.includes('@')) {
    const filter = or(
      eq(bookings.code, normalizeCode(searchText)),
      eq(bookings.plate, normalizePlate(searchText)),
    );
    return queryBookings(executor, { ...query, filter });
  }

  const member = await findUserByEmail(executor, searchText.toLowerCase());
  if (!member) return { rows: [], nextCursor: null };
  return queryBookings(executor, { ...query, filter: eq(bookings.userId, member.id) });
}

/** Lists bookings that enter on or after the Auckland `date`, soonest first. */
export function listBookingsFrom(executor: Executor, date: string, cursor?: BookingCursor) {
  const filter = gte(bookings.entryAt, parseAirportWallTime(date));
  return queryBookings(executor, { filter, sortField: 'entryAt', order: 'ascending', cursor });
}

/** Lists bookings that enter before the Auckland `date`, latest first. */
export function listBookingsBefore(executor: Executor, date: string, cursor?: BookingCursor) {
  const filter = lt(bookings.entryAt, parseAirportWallTime(date));
  return queryBookings(executor, { filter, sortField: 'entryAt', order: 'descending', cursor });
}

/** Lists the paid valet and grooming bookings whose `timeField` is on the Auckland `date`. */
export function listServiceBookings(
  executor: Executor,
  { date, timeField }: { date: string; timeField: BookingTimeField },
  cursor?: BookingCursor,
) {
  const filter = and(isOnDate(timeField, date), isPaid, or(isValet, hasGrooming));
  return queryBookings(executor, { filter, sortField: timeField, order: 'ascending', cursor });
}

/** Counts the paid bookings whose `timeField` is on the Auckland `date`. */
export async function countBookings(executor: Executor, date: string, timeField: BookingTimeField) {
  const countWhere = (filter: SQL) => sql`count(*) filter (where ${filter})`.mapWith(Number);
  const [counts] = await executor
    .select({
      totalCount: sql`count(*)`.mapWith(Number),
      valetCount: countWhere(isValet),
      groomingCount: countWhere(hasGrooming),
    })
    .from(bookings)
    .where(and(isOnDate(timeField, date), isPaid));
  return counts;
}

/** @throws ProblemError with status 404 if no booking has `bookingId`. */
export async function getBookingDetail(executor: Executor, bookingId: string) {
  const booking = await findBooking(executor, bookingId);
  if (!booking) throw createNotFoundError('Booking', bookingId);
  return {
    booking,
    price: calculatePrice(booking),
    payments: await listBookingPayments(executor, bookingId),
    member: booking.userId ? await findUserById(executor, booking.userId) : undefined,
  };
}

export function findBookingsByIds(executor: Executor, ids: string[]): Promise<BookingRow[]> {
  return executor.select().from(bookings).where(inArray(bookings.id, ids));
}

function isOnDate(timeField: BookingTimeField, date: string): SQL | undefined {
  return and(
    gte(bookings[timeField], parseAirportWallTime(date)),
    lt(bookings[timeField], parseAirportWallTime(addCalendarDays(date, 1))),
  );
}

async function queryBookings(
  executor: Executor,
  { filter, sortField, order, cursor }: BookingQuery,
): Promise<BookingPage> {
  const sortColumn = bookings[sortField];
  const [sortBy, comparison] = order === 'ascending' ? [asc, sql`>`] : [desc, sql`<`];
  const isAfterCursor =
    cursor && sql`(${sortColumn}, ${bookings.id}) ${comparison} (${cursor[0]}, ${cursor[1]})`;
  const rows = await executor
    .select()
    .from(bookings)
    .where(and(filter, isAfterCursor))
    .orderBy(sortBy(sortColumn), sortBy(bookings.id))
    .limit(PAGE_SIZE + 1);

  const members = await findUsersByIds(
    executor,
    rows.flatMap(row => row.userId ?? []),
  );
  return toPage(
    rows.map(row => ({ ...row, member: members.find(({ id }) => id === row.userId) })),
    row => [row[sortField].toISOString(), row.id].join(CURSOR_SEPARATOR),
  );
}
