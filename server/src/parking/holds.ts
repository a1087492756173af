import { eq } from 'drizzle-orm';
import type { Transaction } from '../database/database.js';
import { openPayment, transitionPayment, type PaymentRow } from '../payments/payments.service.js';
import { enqueueConfirmationMail, enqueueExtensionMail } from './booking-mails.js';
import { saveBooking } from './booking-rows.js';
import { bookings, type BookingRow } from './parking.table.js';
import { calculateExtension } from './pricing.js';
import { calculateHoldExpiry } from './stay-rules.js';

// A hold ties a booking to the one payment that it waits for: its first, or an extension's. A
// payment is `open` exactly while a hold names it. Callers must hold the booking's lock.

const NO_HOLD = {
  openPaymentId: null,
  holdExpiresAt: null,
  isPaymentProcessing: false,
  extendedExitAt: null,
};

export async function startHold(
  transaction: Transaction,
  booking: BookingRow,
  hold: { amountCents: number; extendedExitAt: Date | null; now: Date },
): Promise<BookingRow> {
  const payment = await openPayment(transaction, {
    bookingId: booking.id,
    userId: booking.userId,
    amountCents: hold.amountCents,
    createdAt: hold.now,
  });
  return saveBooking(transaction, booking.id, {
    openPaymentId: payment.id,
    holdExpiresAt: calculateHoldExpiry(hold.now),
    extendedExitAt: hold.extendedExitAt,
  });
}

/** Deletes an unpaid booking, or drops an unpaid extension. A later capture is refunded. */
export async function releaseHold(transaction: Transaction, booking: BookingRow): Promise<void> {
  if (booking.openPaymentId === null) return;
  await transitionPayment(transaction, booking.openPaymentId, ['open'], { state: 'abandoned' });
  if (booking.state === 'pending') {
    await transaction.delete(bookings).where(eq(bookings.id, booking.id));
  } else {
    await saveBooking(transaction, booking.id, NO_HOLD);
  }
}

/** Confirms or extends the booking with the captured `payment` that its hold names. */
export async function fulfillHold(
  transaction: Transaction,
  booking: BookingRow,
  payment: PaymentRow,
  now: Date,
): Promise<void> {
  await transitionPayment(transaction, payment.id, ['open'], {
    state: 'captured',
    capturedAt: now,
  });
  if (booking.extendedExitAt) {
    await applyExtension(transaction, booking, booking.extendedExitAt);
    return;
  }
  const confirmedBooking = await saveBooking(transaction, booking.id, {
    ...NO_HOLD,
    state: 'confirmed',
    paymentRef: payment.intentId,
  });
  await enqueueConfirmationMail(transaction, confirmedBooking, now);
}

export async function applyExtension(
  transaction: Transaction,
  booking: BookingRow,
  exitAt: Date,
): Promise<BookingRow> {
  const extension = calculateExtension(booking, exitAt);
  const extendedBooking = await saveBooking(transaction, booking.id, {
    ...NO_HOLD,
    exitAt,
    billableDayCount: booking.billableDayCount + extension.addedDayCount,
    totalCents: extension.totalCents,
    isLateReturnNotified: false,
  });
  await enqueueExtensionMail(transaction, extendedBooking, extension.amountCents);
  return extendedBooking;
}
