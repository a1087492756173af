import { and, asc, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import type { PaymentRow } from './payments.service.js';
import { payments } from './payments.table.js';

const MAX_LISTED_REFUND_COUNT = 10;

/** Returns the oldest refunds that the gateway refused at the latest attempt, and their total count. */
export async function listFailedRefunds(
  executor: Executor,
): Promise<{ payments: PaymentRow[]; totalCount: number }> {
  const rows = await executor
    .select({ ...getTableColumns(payments), totalCount: sql`count(*) over ()`.mapWith(Number) })
    .from(payments)
    .where(and(eq(payments.state, 'refund_pending'), isNotNull(payments.lastError)))
    .orderBy(asc(payments.sequenceNumber))
    .limit(MAX_LISTED_REFUND_COUNT);
  return { payments: rows, totalCount: rows[0]?.totalCount ?? 0 };
}
