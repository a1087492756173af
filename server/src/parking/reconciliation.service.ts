import type { ServerContext } from '../context.js';
import type { Transaction } from '../database/database.js';
import { cancelIntent, fetchIntentStatus } from '../payments/gateway.service.js';
import type { IntentStatus } from '../payments/payment-gateway.js';
import {
  listPaymentsInState,
  lockPayment,
  transitionPayment,
  type PaymentRow,
} from '../payments/payments.service.js';
import { enqueueFailedPaymentMail } from './booking-mails.js';
import { lockBooking, saveBooking } from './booking-rows.js';
import { fulfillHold, releaseHold } from './holds.js';
import type { BookingRow } from './parking.table.js';
import { processEach } from './process-each.js';

/** Asks the gateway about every unsettled payment, and releases the holds that have expired. */
export async function reconcilePayments(context: ServerContext): Promise<void> {
  await processEach(context, await listPaymentsInState(context.database, 'open'), async payment =>
    applyIntentStatus(context, payment, await fetchIntentStatus(context, payment)),
  );
  await processEach(
    context,
    await listPaymentsInState(context.database, 'abandoned'),
    async payment => applyIntentStatus(context, payment, await cancelIntent(context, payment)),
  );
}

/**
 * Brings a payment and its booking in line with the gateway, in one transaction. It is safe to
 * repeat, and to call with a `status` that another process has already superseded.
 *
 * @param status Null if the gateway did not answer.
 */
export async function applyIntentStatus(
  context: ServerContext,
  checkedPayment: PaymentRow,
  status: IntentStatus | null,
): Promise<void> {
  await context.database.transaction(async transaction => {
    const now = context.clock.now();
    const booking = await lockBooking(transaction, checkedPayment.bookingId);
    const payment = await lockPayment(transaction, checkedPayment.id);
    // `status` says nothing about an intent that was created after the check.
    const currentStatus = payment.intentId === checkedPayment.intentId ? status : null;

    if (booking?.openPaymentId === payment.id) {
      await updateHold(transaction, { booking, payment, status: currentStatus, now });
    }
    await closeAbandonedPayment(transaction, payment.id, currentStatus, now);
  });
}

interface HoldUpdate {
  booking: BookingRow;
  payment: PaymentRow;
  status: IntentStatus | null;
  now: Date;
}

async function updateHold(
  transaction: Transaction,
  { booking, payment, status, now }: HoldUpdate,
): Promise<void> {
  // After a long outage, a capture may be found when the member can no longer use what it bought.
  const isUsable = now < (booking.extendedExitAt ?? booking.entryAt);
  const isExpired = booking.holdExpiresAt !== null && now >= booking.holdExpiresAt;

  if (status === 'captured' && isUsable) {
    await fulfillHold(transaction, booking, payment, now);
  } else if (isExpired || isFinalStatus(status)) {
    await releaseHold(transaction, booking);
    // The member was told not to pay again, and may have closed the app.
    if (booking.isPaymentProcessing) await enqueueFailedPaymentMail(transaction, booking);
  } else if (status === 'processing') {
    await saveBooking(transaction, booking.id, { isPaymentProcessing: true });
  }
}

async function closeAbandonedPayment(
  transaction: Transaction,
  paymentId: string,
  status: IntentStatus | null,
  now: Date,
): Promise<void> {
  if (status === 'captured') {
    await transitionPayment(transaction, paymentId, ['abandoned'], {
      state: 'refund_pending',
      refundReason: 'late_capture',
      capturedAt: now,
    });
  } else if (status === 'declined' || status === 'cancelled') {
    await transitionPayment(transaction, paymentId, ['abandoned'], { state: status });
  }
}

function isFinalStatus(status: IntentStatus | null): boolean {
  return status === 'captured' || status === 'declined' || status === 'cancelled';
}
