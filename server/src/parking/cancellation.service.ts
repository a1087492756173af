import type { ServerContext } from '../context.js';
import type { Transaction } from '../database/database.js';
import { createNotFoundError, ProblemError } from '../http/problem.js';
import { sendRefund } from '../payments/gateway.service.js';
import {
  listBookingPayments,
  listPaymentsInState,
  requestBookingRefunds,
  transitionPayment,
  type PaymentRow,
} from '../payments/payments.service.js';
import {
  enqueueCancellationMail,
  enqueueLateCaptureMail,
  enqueueRefundMail,
} from './booking-mails.js';
import { toBooking } from './booking-responses.js';
import {
  getMemberBooking,
  lockBooking,
  lockMemberBooking,
  saveBooking,
  type MemberBookingKey,
} from './booking-rows.js';
import type { Booking } from './bookings.dto.js';
import { releaseHold } from './holds.js';
import type { BookingRow } from './parking.table.js';
import { processEach } from './process-each.js';
import { calculateCancellationDeadline } from './stay-rules.js';

/** Cancels and refunds a booking before its deadline. A repeat returns the booking unchanged. */
export async function cancelBooking(
  context: ServerContext,
  key: MemberBookingKey,
): Promise<Booking> {
  const wasCancelled = await context.database.transaction(async transaction => {
    const booking = await lockMemberBooking(transaction, key);
    if (isCancelled(booking)) return false;

    const deadline = calculateCancellationDeadline(booking.entryAt);
    if (context.clock.now() >= deadline) {
      const detail = `Booking ${booking.id} was cancellable until ${deadline.toISOString()}`;
      throw new ProblemError(409, 'cancellation_closed', detail);
    }
    await markCancelled(transaction, booking);
    return true;
  });

  if (wasCancelled) await sendBookingRefunds(context, key.bookingId);
  return toBooking(context.database, await getMemberBooking(context.database, key));
}

/**
 * Cancels and refunds a confirmed booking whatever its deadline. Returns false if it was already
 * cancelled. `onCancelled` runs in the same transaction, for an audit record.
 */
export async function refundBookingAsStaff(
  context: ServerContext,
  bookingId: string,
  onCancelled?: (transaction: Transaction) => Promise<void>,
): Promise<boolean> {
  const wasCancelled = await context.database.transaction(async transaction => {
    const booking = await lockBooking(transaction, bookingId);
    if (!booking) throw createNotFoundError('Booking', bookingId);
    if (isCancelled(booking)) return false;

    await markCancelled(transaction, booking);
    await onCancelled?.(transaction);
    return true;
  });

  await sendBookingRefunds(context, bookingId);
  return wasCancelled;
}

/** Cancels a locked booking, and marks its payments for `retryRefunds` to find. */
export async function markCancelled(transaction: Transaction, booking: BookingRow): Promise<void> {
  if (booking.state !== 'confirmed') {
    throw new ProblemError(409, 'booking_not_active', `Booking ${booking.id} is ${booking.state}`);
  }
  await releaseHold(transaction, booking);
  // A deleted account's plate was kept only for the exit.
  const plate = booking.userId === null ? null : booking.plate;
  await saveBooking(transaction, booking.id, { state: 'cancelled', plate });
  await requestBookingRefunds(transaction, booking.id);
  await enqueueCancellationMail(transaction, booking);
}

export async function retryRefunds(context: ServerContext): Promise<void> {
  const payments = await listPaymentsInState(context.database, 'refund_pending');
  await processEach(context, payments, payment => refundPayment(context, payment));
}

async function sendBookingRefunds(context: ServerContext, bookingId: string): Promise<void> {
  const payments = await listBookingPayments(context.database, bookingId);
  await Promise.all(payments.filter(isRefundPending).map(row => refundPayment(context, row)));
}

async function refundPayment(context: ServerContext, payment: PaymentRow): Promise<void> {
  if (!(await sendRefund(context, payment))) return;

  await context.database.transaction(async transaction => {
    const booking = await lockBooking(transaction, payment.bookingId);
    const isFirstResult = await transitionPayment(transaction, payment.id, ['refund_pending'], {
      state: 'refunded',
      refundedAt: context.clock.now(),
    });
    if (!isFirstResult) return;

    if (payment.refundReason === 'late_capture') await enqueueLateCaptureMail(transaction, payment);
    if (booking?.state === 'cancelled') await finishCancellation(transaction, booking);
  });
}

/** Sets `refunded` once no payment of the booking waits for a refund. */
async function finishCancellation(transaction: Transaction, booking: BookingRow): Promise<void> {
  const payments = await listBookingPayments(transaction, booking.id);
  if (payments.some(isRefundPending)) return;
  await saveBooking(transaction, booking.id, { state: 'refunded' });
  await enqueueRefundMail(transaction, booking);
}

function isCancelled({ state }: BookingRow): boolean {
  return state === 'cancelled' || state === 'refunded';
}

function isRefundPending({ state }: PaymentRow): boolean {
  return state === 'refund_pending';
}
