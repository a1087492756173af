import { eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Executor, type Transaction } from '../database/database.js';
import { createNotFoundError } from '../http/problem.js';
import { bookings, type BookingRow } from './parking.table.js';

export interface MemberBookingKey {
  userId: string;
  bookingId: string;
}

/**
 * Every change to a booking or its payments takes this lock first. That serialises captures,
 * cancellations, expiry and completion. The lock order is member, booking, payment.
 */
export async function lockBooking(
  transaction: Transaction,
  bookingId: string,
): Promise<BookingRow | undefined> {
  // A later foreign key check takes this lock anyway, and could then deadlock with account deletion.
  await transaction.execute(sql`
    select from users where id = (select user_id from bookings where id = ${bookingId})
    for key share`);
  const [booking] = await selectBooking(transaction, bookingId).for('update');
  return booking;
}

/** @throws ProblemError with status 404 if the booking is missing or another member's. */
export async function lockMemberBooking(
  transaction: Transaction,
  key: MemberBookingKey,
): Promise<BookingRow> {
  return requireOwner(await lockBooking(transaction, key.bookingId), key);
}

export async function findBooking(
  executor: Executor,
  bookingId: string,
): Promise<BookingRow | undefined> {
  const [booking] = await selectBooking(executor, bookingId);
  return booking;
}

/** @throws ProblemError with status 404 if the booking is missing or another member's. */
export async function getMemberBooking(
  executor: Executor,
  key: MemberBookingKey,
): Promise<BookingRow> {
  return requireOwner(await findBooking(executor, key.bookingId), key);
}

export async function saveBooking(
  transaction: Transaction,
  bookingId: string,
  changes: Partial<BookingRow>,
): Promise<BookingRow> {
  return getOnlyRow(
    await transaction.update(bookings).set(changes).where(eq(bookings.id, bookingId)).returning(),
  );
}

function selectBooking(executor: Executor, bookingId: string) {
  return executor.select().from(bookings).where(eq(bookings.id, bookingId));
}

function requireOwner(booking: BookingRow | undefined, key: MemberBookingKey): BookingRow {
  if (booking?.userId !== key.userId) throw createNotFoundError('Booking', key.bookingId);
  return booking;
}
