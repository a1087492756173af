import type { Executor } from '../../database/database.js';
import { flightFeedHealth } from '../flights.table.js';

export type FeedHealth = Omit<typeof flightFeedHealth.$inferSelect, 'id'>;

const INITIAL_FEED_HEALTH: FeedHealth = {
  lastSuccessAt: null,
  recordCount: 0,
  skippedRecordCount: 0,
  lastErrorAt: null,
  lastErrorMessage: null,
  consecutiveFailureCount: 0,
  retryAt: null,
};

export async function getFeedHealth(executor: Executor): Promise<FeedHealth> {
  const [row] = await executor.select().from(flightFeedHealth);
  return row ?? INITIAL_FEED_HEALTH;
}

export async function getFeedUpdatedAt(executor: Executor): Promise<string | null> {
  const { lastSuccessAt } = await getFeedHealth(executor);
  return lastSuccessAt?.toISOString() ?? null;
}

export async function updateFeedHealth(
  executor: Executor,
  changes: Partial<FeedHealth>,
): Promise<void> {
  await executor
    .insert(flightFeedHealth)
    .values(changes)
    .onConflictDoUpdate({ target: flightFeedHealth.id, set: changes });
}
