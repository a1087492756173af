import { and, asc, eq, inArray, sql } from 'drizzle-orm';
import { getOnlyRow, type Executor, type Transaction } from '../database/database.js';
import { payments } from './payments.table.js';

const BATCH_SIZE = 200;

export type PaymentRow = typeof payments.$inferSelect;
export type PaymentState = PaymentRow['state'];

export async function openPayment(
  executor: Executor,
  values: Pick<PaymentRow, 'bookingId' | 'userId' | 'amountCents' | 'createdAt'>,
): Promise<PaymentRow> {
  return getOnlyRow(await executor.insert(payments).values(values).returning());
}

export async function getPayment(executor: Executor, paymentId: string): Promise<PaymentRow> {
  return getOnlyRow(await executor.select().from(payments).where(eq(payments.id, paymentId)));
}

export async function lockPayment(
  transaction: Transaction,
  paymentId: string,
): Promise<PaymentRow> {
  return getOnlyRow(
    await transaction.select().from(payments).where(eq(payments.id, paymentId)).for('update'),
  );
}

/** Returns the oldest payment first. */
export async function listBookingPayments(
  executor: Executor,
  bookingId: string,
): Promise<PaymentRow[]> {
  return executor
    .select()
    .from(payments)
    .where(eq(payments.bookingId, bookingId))
    .orderBy(asc(payments.sequenceNumber));
}

/** Returns a batch, least recently checked first, so that a stuck payment blocks no other. */
export async function listPaymentsInState(
  executor: Executor,
  state: 'open' | 'abandoned' | 'refund_pending',
): Promise<PaymentRow[]> {
  return executor
    .select()
    .from(payments)
    .where(eq(payments.state, state))
    .orderBy(sql`${payments.checkedAt} nulls first`)
    .limit(BATCH_SIZE);
}

/** Applies `changes` only if the payment is in one of `fromStates`, and returns whether it was. */
export async function transitionPayment(
  executor: Executor,
  paymentId: string,
  fromStates: PaymentState[],
  changes: Partial<Omit<PaymentRow, 'id' | 'sequenceNumber'>>,
): Promise<boolean> {
  const { rowCount } = await executor
    .update(payments)
    .set(changes)
    .where(and(eq(payments.id, paymentId), inArray(payments.state, fromStates)));
  return rowCount === 1;
}

/** Marks every captured payment of a cancelled booking for a refund. */
export async function requestBookingRefunds(executor: Executor, bookingId: string): Promise<void> {
  await executor
    .update(payments)
    .set({ state: 'refund_pending', refundReason: 'cancellation' })
    .where(and(eq(payments.bookingId, bookingId), eq(payments.state, 'captured')));
}
