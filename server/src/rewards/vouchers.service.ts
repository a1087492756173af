import { and, desc, eq, gte, inArray, isNull, not, or, sql } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/database.js';
import { recordPointsTransaction } from './points.service.js';
import { issueRewardCode, toRewardCode } from './reward-codes.js';
import { VOUCHER_VALUES_CENTS, type Voucher, type VoucherDenomination } from './rewards.dto.js';
import { vouchers } from './rewards.table.js';

const POINTS_PER_VOUCHER_CENT = 1;
const MAX_LISTED_INACTIVE_VOUCHER_COUNT = 50;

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

/** Returns every active voucher and those that were redeemed or expired last, newest first. */
export async function listVouchers(
  executor: Executor,
  userId: string,
  now: Date,
): Promise<Voucher[]> {
  const isOwned = eq(vouchers.userId, userId);
  const isActive = sql`(${isNull(vouchers.redeemedAt)} and ${gte(vouchers.expiresAt, now)})`;
  const recentInactiveIds = executor
    .select({ id: vouchers.id })
    .from(vouchers)
    .where(and(isOwned, not(isActive)))
    .orderBy(desc(sql`coalesce(${vouchers.redeemedAt}, ${vouchers.expiresAt})`), vouchers.id)
    .limit(MAX_LISTED_INACTIVE_VOUCHER_COUNT);
  const rows = await executor
    .select()
    .from(vouchers)
    .where(and(isOwned, or(isActive, inArray(vouchers.id, recentInactiveIds))))
    .orderBy(desc(vouchers.createdAt), vouchers.id);
  return rows.map(row => toVoucher(row, now));
}

export function toVoucher(row: typeof vouchers.$inferSelect, now: Date): Voucher {
  return { ...toRewardCode(row, now), valueCents: row.valueCents, pointsCost: row.pointsCost };
}
