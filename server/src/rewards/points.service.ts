import { and, desc, eq, lt } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { ProblemError } from '../http/problem.js';
import {
  lockPointsAccount,
  updatePointsAccount,
  type PointsAccount,
} from '../users/points-account.service.js';
import type { PointsReason, PointsTransactionPage } from './rewards.dto.js';
import { pointsTransactions } from './rewards.table.js';
import { calculateTier } from './tiers.js';

const CENTS_PER_EARNED_POINT = 100;

interface PointsEntry {
  userId: string;
  delta: number;
  tierPointsDelta: number;
  reason: PointsReason;
  /** Shown to the member in their history. */
  description: string;
  reference?: string;
  now: Date;
}

interface Spend {
  userId: string;
  amountCents: number;
  description: string;
  now: Date;
}

/**
 * The only writer of a member's `pointsBalance`, `tierPoints` and `tier`, which keeps them equal to
 * the sum of the ledger. Returns the new totals, or null if `reference` was already recorded.
 */
export function recordPointsTransaction(
  executor: Executor,
  { now, ...entry }: PointsEntry,
): Promise<PointsAccount | null> {
  return executor.transaction(async transaction => {
    const previous = await lockPointsAccount(transaction, entry.userId);
    const pointsBalance = previous.pointsBalance + entry.delta;
    const tierPoints = previous.tierPoints + entry.tierPointsDelta;
    if (pointsBalance < 0) {
      const detail = `pointsBalance (${previous.pointsBalance}) is less than ${-entry.delta}`;
      throw new ProblemError(409, 'insufficient_points', detail);
    }
    if (tierPoints < 0) {
      const detail = `tierPoints (${previous.tierPoints}) is less than ${-entry.tierPointsDelta}`;
      throw new ProblemError(409, 'insufficient_tier_points', detail);
    }

    const { rowCount } = await transaction
      .insert(pointsTransactions)
      .values({ ...entry, createdAt: now })
      .onConflictDoNothing({ target: pointsTransactions.reference });
    if (rowCount === 0) return null;

    const account = { pointsBalance, tierPoints, tier: calculateTier(tierPoints) };
    await updatePointsAccount(transaction, entry.userId, account);
    return account;
  });
}

/**
 * Awards one point and one tier point per whole NZD of `amountCents`, once per `reference`.
 * Returns the points awarded: 0 for a repeated `reference` or an amount under NZD 1.
 */
export async function awardPoints(
  executor: Executor,
  { amountCents, ...spend }: Spend & { reference: string },
): Promise<number> {
  const points = Math.floor(amountCents / CENTS_PER_EARNED_POINT);
  if (points <= 0) return 0;

  const entry = { ...spend, delta: points, tierPointsDelta: points, reason: 'earn' } as const;
  return (await recordPointsTransaction(executor, entry)) ? points : 0;
}

/**
 * Awards points for a purchase that staff record, and returns them. `receiptReference` ignores case,
 * spaces and punctuation, and is unique across all members and outlets.
 */
export async function recordPurchase(
  executor: Executor,
  { receiptReference, ...spend }: Spend & { receiptReference: string },
): Promise<number> {
  if (spend.amountCents < CENTS_PER_EARNED_POINT) {
    const detail = `amountCents (${spend.amountCents}) must be at least ${CENTS_PER_EARNED_POINT}`;
    throw new ProblemError(400, 'purchase_too_small', detail);
  }
  const receiptKey = receiptReference.toUpperCase().replace(/[^A-Z0-9]/g, '');
  if (!receiptKey) {
    const detail = `receiptReference (${receiptReference}) must contain a letter or digit`;
    throw new ProblemError(400, 'receipt_reference_invalid', detail);
  }

  const points = await awardPoints(executor, { ...spend, reference: `receipt:${receiptKey}` });
  if (points === 0) {
    const detail = `receiptReference (${receiptReference}) was already recorded`;
    throw new ProblemError(409, 'receipt_already_recorded', detail);
  }
  return points;
}

/**
 * Corrects the balance by `delta` and the tier points by `tierPointsDelta`; either may be negative.
 * Pass `reference` to make a repeated submission change nothing, in which case the result is null.
 */
export function adjustPoints(
  executor: Executor,
  adjustment: Omit<PointsEntry, 'reason' | 'tierPointsDelta'> & { tierPointsDelta?: number },
): Promise<PointsAccount | null> {
  const { tierPointsDelta = 0 } = adjustment;
  return recordPointsTransaction(executor, { ...adjustment, tierPointsDelta, reason: 'adjust' });
}

/** Returns up to `limit` transactions, newest first, that precede `cursor`. */
export async function listPointsTransactions(
  executor: Executor,
  userId: string,
  { cursor, limit }: { cursor?: number; limit: number },
): Promise<PointsTransactionPage> {
  const { sequenceNumber } = pointsTransactions;
  const rows = await executor
    .select()
    .from(pointsTransactions)
    .where(
      and(eq(pointsTransactions.userId, userId), cursor ? lt(sequenceNumber, cursor) : undefined),
    )
    .orderBy(desc(sequenceNumber))
    .limit(limit + 1);

  const pageRows = rows.slice(0, limit);
  return {
    transactions: pageRows.map(({ id, delta, reason, description, createdAt }) => ({
      id,
      delta,
      reason,
      description,
      createdAt: createdAt.toISOString(),
    })),
    nextCursor: rows.length > limit ? (pageRows.at(-1)?.sequenceNumber ?? null) : null,
  };
}
