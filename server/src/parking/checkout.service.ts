import type { ServerContext } from '../context.js';
import { ProblemError } from '../http/problem.js';
import { cancelIntent, ensureIntent, fetchIntentStatus } from '../payments/gateway.service.js';
import { getPayment, listBookingPayments } from '../payments/payments.service.js';
import { toBooking } from './booking-responses.js';
import { getMemberBooking, type MemberBookingKey } from './booking-rows.js';
import type { Booking } from './bookings.dto.js';
import { applyIntentStatus } from './reconciliation.service.js';

/** Returns the id of the booking's one open intent, creating it on the first call. */
export async function getPaymentIntentId(
  context: ServerContext,
  key: MemberBookingKey,
): Promise<string> {
  const { openPaymentId, holdExpiresAt } = await getMemberBooking(context.database, key);
  if (openPaymentId && holdExpiresAt && context.clock.now() < holdExpiresAt) {
    const intentId = await ensureIntent(context, await getPayment(context.database, openPaymentId));
    if (intentId) return intentId;
  }
  throw new ProblemError(409, 'no_payment_due', `Booking ${key.bookingId} has no open payment`);
}

/**
 * Asks the gateway about the booking's latest payment, and returns the booking as it then stands.
 * The payment outlives a deleted booking, so a repeat after a decline is 402 too.
 */
export async function confirmPayment(
  context: ServerContext,
  key: MemberBookingKey,
): Promise<Booking> {
  const { database } = context;
  const payment = (await listBookingPayments(database, key.bookingId)).at(-1);
  if (payment?.userId === key.userId) {
    if (payment.state === 'open') {
      await applyIntentStatus(context, payment, await fetchIntentStatus(context, payment));
    }
    if ((await getPayment(database, payment.id)).state === 'declined') {
      throw new ProblemError(402, 'payment_declined', `Payment ${payment.id} was declined`);
    }
  }
  return toBooking(database, await getMemberBooking(database, key));
}

/**
 * Gives up the booking's latest payment, which deletes a pending booking or drops an extension.
 *
 * @throws ProblemError with status 409 if the payment was, or may have been, captured. That includes
 * a capture that a job has already applied, since the caller would otherwise offer a second charge.
 */
export async function abandonPayment(context: ServerContext, key: MemberBookingKey): Promise<void> {
  const { database } = context;
  const booking = await getMemberBooking(database, key);
  const payment = (await listBookingPayments(database, booking.id)).at(-1);
  if (!payment) return;

  if (payment.state === 'open') {
    await applyIntentStatus(context, payment, await cancelIntent(context, payment));
  }
  const { state } = await getPayment(database, payment.id);
  if (state === 'open' || state === 'captured') {
    const detail = `Payment ${payment.id} cannot be abandoned in state ${state}`;
    throw new ProblemError(409, 'payment_in_progress', detail);
  }
}
