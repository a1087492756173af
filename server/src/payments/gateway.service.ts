import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context.js';
import { ProblemError } from '../http/problem.js';
import { describeError } from '../lib/errors.js';
import type { IntentStatus, PaymentGateway } from './payment-gateway.js';
import { transitionPayment, type PaymentRow } from './payments.service.js';
import { payments } from './payments.table.js';

const GATEWAY_RETRY_AFTER_SECONDS = 5;

/** @throws ProblemError with status 503 if the entry point supplied no gateway. */
export function requireGateway({ paymentGateway }: ServerContext): PaymentGateway {
  if (paymentGateway) return paymentGateway;
  throw new ProblemError(503, 'payment_unavailable', 'No payment gateway is configured');
}

/**
 * Returns the id of the payment's one intent, or null if the payment is no longer open. The id is
 * stored before it is returned, so nobody can pay an intent that the server does not reconcile.
 */
export async function ensureIntent(
  context: ServerContext,
  payment: PaymentRow,
): Promise<string | null> {
  requireGateway(context);
  const intentId =
    payment.intentId ??
    (await callGateway(context, payment, async gateway => {
      const { amountCents, id: idempotencyKey } = payment;
      return (await gateway.createIntent({ idempotencyKey, amountCents, currency: 'NZD' })).id;
    }));
  if (intentId === null) {
    throw new ProblemError(503, 'gateway_unreachable', 'The payment gateway did not answer', {
      retryAfterSeconds: GATEWAY_RETRY_AFTER_SECONDS,
    });
  }
  const isOpen = await transitionPayment(context.database, payment.id, ['open'], { intentId });
  return isOpen ? intentId : null;
}

/** Returns null if the gateway did not answer. */
export async function fetchIntentStatus(
  context: ServerContext,
  payment: PaymentRow,
): Promise<IntentStatus | null> {
  const { intentId } = payment;
  if (intentId === null) {
    // Without a new `checkedAt`, such payments could fill every batch of `listPaymentsInState`.
    await recordCheck(context, payment, payment.lastError);
    return 'awaiting_payment';
  }
  return callGateway(context, payment, gateway => gateway.getIntentStatus(intentId));
}

/** Returns the status after the attempt to cancel, or null if the gateway did not answer. */
export async function cancelIntent(
  context: ServerContext,
  payment: PaymentRow,
): Promise<IntentStatus | null> {
  const { intentId } = payment;
  if (intentId === null) return 'cancelled';
  return callGateway(context, payment, async gateway => {
    await gateway.cancelIntent(intentId);
    return gateway.getIntentStatus(intentId);
  });
}

/** Returns whether the gateway accepted the refund. Repeating it refunds nothing more. */
export async function sendRefund(context: ServerContext, payment: PaymentRow): Promise<boolean> {
  const { id, intentId, amountCents } = payment;
  if (intentId === null) throw new Error(`Payment ${id} has no intentId to refund`);
  const isAccepted = await callGateway(context, payment, async gateway => {
    await gateway.refundPayment({ idempotencyKey: `refund-${id}`, intentId, amountCents });
    return true;
  });
  return isAccepted ?? false;
}

/** Records the attempt on the payment, and returns null if `operation` fails. */
async function callGateway<Result>(
  context: ServerContext,
  payment: PaymentRow,
  operation: (gateway: PaymentGateway) => Promise<Result>,
): Promise<Result | null> {
  let result: Result | null = null;
  let lastError: string | null = null;
  try {
    result = await operation(requireGateway(context));
  } catch (error) {
    lastError = describeError(error);
    context.logger.warn({ err: error, paymentId: payment.id }, 'Payment gateway call failed');
  }
  await recordCheck(context, payment, lastError);
  return result;
}

async function recordCheck(
  { database, clock }: ServerContext,
  { id }: PaymentRow,
  lastError: string | null,
): Promise<void> {
  await database
    .update(payments)
    .set({ lastError, checkedAt: clock.now() })
    .where(eq(payments.id, id));
}
