import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import { users } from '../users/users.table.js';

export const paymentStateEnum = pgEnum('payment_state', [
  'open',
  // No booking waits for it any more, but the gateway can still capture it.
  'abandoned',
  'declined',
  'cancelled',
  'captured',
  'refund_pending',
  'refunded',
]);

export const refundReasonEnum = pgEnum('refund_reason', ['cancellation', 'late_capture']);

/** Rows are never deleted. `bookingId` has no foreign key, since an unpaid booking is deleted. */
export const payments = pgTable(
  'payments',
  {
    id: uuid().primaryKey().defaultRandom(),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    bookingId: uuid().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    amountCents: integer().notNull(),
    intentId: text().unique('payments_intent_id_unique'),
    state: paymentStateEnum().notNull().default('open'),
    refundReason: refundReasonEnum(),
    /** The failure of the latest gateway call, or null if it succeeded. */
    lastError: text(),
    createdAt: instant().notNull(),
    checkedAt: instant(),
    capturedAt: instant(),
    refundedAt: instant(),
  },
  table => [
    check('payments_amount_check', sql`${table.amountCents} > 0`),
    index('payments_booking_index').on(table.bookingId, table.sequenceNumber),
    index('payments_user_index').on(table.userId),
    index('payments_unsettled_index')
      .on(table.state, table.checkedAt)
      .where(sql`${table.state} in ('open', 'abandoned', 'refund_pending')`),
  ],
);
