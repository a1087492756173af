import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '../database/database.js';
import { createNotFoundError } from '../http/problem.js';
import { users } from './users.table.js';

export type PointsAccount = Pick<
  typeof users.$inferSelect,
  'tier' | 'pointsBalance' | 'tierPoints'
>;

function selectPointsAccount(executor: Executor, userId: string) {
  const { tier, pointsBalance, tierPoints } = users;
  return executor
    .select({ tier, pointsBalance, tierPoints })
    .from(users)
    .where(eq(users.id, userId));
}

export async function getPointsAccount(executor: Executor, userId: string): Promise<PointsAccount> {
  const [account] = await selectPointsAccount(executor, userId);
  if (!account) throw createNotFoundError('Member', userId);
  return account;
}

/**
 * Serialises the member's rewards changes until `transaction` ends. `for update` would deadlock with
 * the key-share lock that another transaction takes when it inserts a row that references the member.
 */
export async function lockPointsAccount(
  transaction: Transaction,
  userId: string,
): Promise<PointsAccount> {
  const [account] = await selectPointsAccount(transaction, userId).for('no key update');
  if (!account) throw createNotFoundError('Member', userId);
  return account;
}

/** Only `recordPointsTransaction` calls this, so that the totals stay equal to the ledger. */
export async function updatePointsAccount(
  transaction: Transaction,
  userId: string,
  account: PointsAccount,
): Promise<void> {
  await transaction.update(users).set(account).where(eq(users.id, userId));
}
