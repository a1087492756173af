import { desc, eq } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/database.js';
import { recordPointsTransaction } from './points.service.js';
import { issueRewardCode, toRewardCode } from './reward-codes.js';
import { VOUCHER_VALUES_CENTS, type Voucher, type VoucherDenomination } from './rewards.dto.js';
import { vouchers } from './rewards.table.js';

const POINTS_PER_VOUCHER_CENT = 1;

interface Conversion {
  userId: string;
  valueCents: number;
  validityMonths: number;
  now: Date;
}

function calculatePointsCost(valueCents: number): number {
  return valueCents * POINTS_PER_VOUCHER_CENT;
}

export function listDenominations(pointsBalance: number): VoucherDenomination[] {
  return VOUCHER_VALUES_CENTS.map(valueCents => {
    const pointsCost = calculatePointsCost(valueCents);
    return { valueCents, pointsCost, pointsShortfall: Math.max(0, pointsCost - pointsBalance) };
  });
}

/** Debits the points and issues the voucher in one transaction. */
export function convertPoints(
  executor: Executor,
  { userId, valueCents, validityMonths, now }: Conversion,
): Promise<Voucher> {
  const pointsCost = calculatePointsCost(valueCents);
  return executor.transaction(async transaction => {
    await recordPointsTransaction(transaction, {
      userId,
      delta: -pointsCost,
      tierPointsDelta: 0,
      reason: 'convert',
      description: `$${valueCents / 100} voucher`,
      now,
    });
    const rows = await transaction
      .insert(vouchers)
      .values({ userId, valueCents, pointsCost, ...issueRewardCode(now, validityMonths) })
      .returning();
    return toVoucher(getOnlyRow(rows), now);
  });
}

/** Returns the member's vouchers in every state, newest first. */
export async function listVouchers(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<Voucher[]> {
  const rows = await executor
    .select()
    .from(vouchers)
    .where(eq(vouchers.userId, userId))
    .orderBy(desc(vouchers.createdAt), vouchers.id);
  return rows.map(row => toVoucher(row, now));
}

export function toVoucher(row: typeof vouchers.$inferSelect, now: Date): Voucher {
  return { ...toRewardCode(row, now), valueCents: row.valueCents, pointsCost: row.pointsCost };
}
