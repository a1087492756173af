import type { ServerContext } from '../context.js';
import type { Transaction } from '../database/database.js';
import { createValidationError, ProblemError } from '../http/problem.js';
import { requireGateway } from '../payments/gateway.service.js';
import { toBooking } from './booking-responses.js';
import { getMemberBooking, lockMemberBooking, type MemberBookingKey } from './booking-rows.js';
import type { Booking, ExtendBookingRequest, ExtensionQuote } from './bookings.dto.js';
import { requireActiveBooking } from './bookings.service.js';
import { applyExtension, startHold } from './holds.js';
import type { BookingRow } from './parking.table.js';
import { calculateExtension } from './pricing.js';
import { findExtensionErrors } from './stay-rules.js';

export async function quoteExtension(
  context: ServerContext,
  key: MemberBookingKey,
  exitAt: Date,
): Promise<ExtensionQuote> {
  const booking = await getMemberBooking(context.database, key);
  return priceExtension(booking, exitAt, context.clock.now());
}

/** Applies a free extension at once. Any other leaves the booking unchanged until it is paid. */
export async function extendBooking(
  context: ServerContext,
  transaction: Transaction,
  key: MemberBookingKey,
  request: ExtendBookingRequest,
): Promise<Booking> {
  const now = context.clock.now();
  const exitAt = new Date(request.exitAt);
  const booking = await lockMemberBooking(transaction, key);
  const { amountCents } = priceExtension(booking, exitAt, now);

  if (booking.openPaymentId) {
    throw new ProblemError(409, 'payment_in_progress', `Booking ${booking.id} has an open payment`);
  }
  if (amountCents !== request.expectedAmountCents) {
    const detail = `amountCents is ${amountCents}, not expectedAmountCents (${request.expectedAmountCents})`;
    throw new ProblemError(409, 'price_changed', detail);
  }
  if (amountCents === 0) {
    return toBooking(transaction, await applyExtension(transaction, booking, exitAt));
  }

  requireGateway(context);
  const hold = { amountCents, extendedExitAt: exitAt, now };
  return toBooking(transaction, await startHold(transaction, booking, hold));
}

function priceExtension(booking: BookingRow, exitAt: Date, now: Date): ExtensionQuote {
  requireActiveBooking(booking, now);
  const errors = findExtensionErrors(booking, exitAt);
  if (errors.length > 0) throw createValidationError(errors);
  return calculateExtension(booking, exitAt);
}
