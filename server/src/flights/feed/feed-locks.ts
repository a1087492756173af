import { sql } from 'drizzle-orm';
import type { Transaction } from '../../database/database.js';

/** Advisory locks. PostgreSQL releases each when its transaction ends or its process dies. */
type FeedLockName = 'poll' | 'schedule' | 'write';

function buildLockKey(name: FeedLockName) {
  return sql`hashtext(${`flight-feed-${name}`})`;
}

export async function acquireFeedLock(transaction: Transaction, name: FeedLockName): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(${buildLockKey(name)})`);
}

/** Returns false at once if another transaction holds the lock. */
export async function tryAcquireFeedLock(
  transaction: Transaction,
  name: FeedLockName,
): Promise<boolean> {
  const { rows } = await transaction.execute<{ acquired: boolean }>(
    sql`select pg_try_advisory_xact_lock(${buildLockKey(name)}) as acquired`,
  );
  return rows[0]?.acquired === true;
}
