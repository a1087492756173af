import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ServerContext } from '../context.js';
import { getFeedHealth, type FeedHealth } from './feed/feed-health.js';

/** The app shows its "Last updated" banner for older flight data. */
const STALE_AFTER_SECONDS = 5 * 60;

export interface FeedStatus extends FeedHealth {
  /** `retrying` means that the latest poll failed while the data is still current. */
  state: 'healthy' | 'retrying' | 'stale';
}

export async function getFeedStatus({ database, clock }: ServerContext): Promise<FeedStatus> {
  const health = await getFeedHealth(database);
  const { lastSuccessAt, consecutiveFailureCount } = health;
  if (!lastSuccessAt || differenceInSeconds(clock.now(), lastSuccessAt) > STALE_AFTER_SECONDS) {
    return { ...health, state: 'stale' };
  }
  return { ...health, state: consecutiveFailureCount > 0 ? 'retrying' : 'healthy' };
}
