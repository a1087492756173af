import { and, asc, eq, gt } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database.js';
import { enqueueParkedCarMail } from './booking-mails.js';
import { toBookings } from './booking-responses.js';
import { saveBooking } from './booking-rows.js';
import type { Booking } from './bookings.dto.js';
import { markCancelled } from './cancellation.service.js';
import { releaseHold } from './holds.js';
import { bookings, type BookingRow } from './parking.table.js';

export interface AccountDeletionImpact {
  /** Not started, so deletion cancels them and refunds each `totalCents`. */
  refundedBookings: Booking[];
  /** In progress, so they stay valid until their exit. */
  parkedBookings: Booking[];
}

export async function getAccountDeletionImpact(
  executor: Executor,
  { userId, now }: { userId: string; now: Date },
): Promise<AccountDeletionImpact> {
  const rows = await executor
    .select()
    .from(bookings)
    .where(and(eq(bookings.userId, userId), gt(bookings.exitAt, now)))
    .orderBy(asc(bookings.entryAt));
  const upcomingRows = rows.filter(row => isUpcoming(row, now));
  const parkedRows = rows.filter(row => isParked(row, now));
  return {
    refundedBookings: await toBookings(executor, upcomingRows),
    parkedBookings: await toBookings(executor, parkedRows),
  };
}

/**
 * Refunds the member's future bookings and removes personal data from all of them. Call it in the
 * transaction that deletes the member, after `lockUser`. The refund job sends the refunds.
 */
export async function releaseBookingsForAccountDeletion(
  transaction: Transaction,
  { userId, now }: { userId: string; now: Date },
): Promise<void> {
  const rows = await transaction
    .select()
    .from(bookings)
    .where(eq(bookings.userId, userId))
    .for('update');

  for (const booking of rows) {
    await releaseHold(transaction, booking);
    if (booking.state === 'pending') continue;

    if (isUpcoming(booking, now)) await markCancelled(transaction, booking);
    if (isParked(booking, now)) await enqueueParkedCarMail(transaction, booking);
    await saveBooking(transaction, booking.id, {
      userId: null,
      itineraryId: null,
      flightId: null,
      returnFlightId: null,
      plate: isParked(booking, now) ? booking.plate : null,
    });
  }
}

function isUpcoming({ state, entryAt }: BookingRow, now: Date): boolean {
  return state === 'confirmed' && now < entryAt;
}

function isParked({ state, entryAt, exitAt }: BookingRow, now: Date): boolean {
  return state === 'confirmed' && now >= entryAt && now < exitAt;
}
