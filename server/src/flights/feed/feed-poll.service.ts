import { addSeconds } from 'date-fns/addSeconds';
import type { ServerContext } from '../../context.js';
import type { Transaction } from '../../database/database.js';
import { flightDirectionSchema } from '../flights.dto.js';
import { FeedError, fetchLiveRecords } from './feed-client.js';
import { getFeedHealth, updateFeedHealth } from './feed-health.js';
import { acquireFeedLock, tryAcquireFeedLock } from './feed-locks.js';
import { parseLiveRecords, type FlightReport } from './feed-parser.js';
import { hasUpcomingLiveFlight, storeFlightReports } from './flight-store.js';

const MAX_BACKOFF_SECONDS = 15 * 60;

/** Does nothing while another poll runs in any process, or during the back-off after failures. */
export async function pollFeedIfDue(context: ServerContext): Promise<void> {
  await context.database.transaction(async transaction => {
    if (!(await tryAcquireFeedLock(transaction, 'poll'))) return;
    const { retryAt } = await getFeedHealth(transaction);
    if (retryAt && context.clock.now() < retryAt) return;
    await runPoll(context, transaction);
  });
}

/** Waits for a running poll and ignores the back-off. This process's next board has the result. */
export async function pollFeedNow(context: ServerContext): Promise<void> {
  await context.database.transaction(async transaction => {
    await acquireFeedLock(transaction, 'poll');
    await runPoll(context, transaction);
  });
  context.flightBoardCache.invalidate();
}

async function runPoll(context: ServerContext, transaction: Transaction): Promise<void> {
  const startedAt = context.clock.now();
  try {
    const { reports, ...recordCounts } = await fetchLiveReports(context);
    await storeFlightReports(transaction, reports, context.clock.now());
    await assertDirectionsReported(transaction, reports, startedAt);
    await updateFeedHealth(transaction, {
      ...recordCounts,
      lastSuccessAt: startedAt,
      consecutiveFailureCount: 0,
      retryAt: null,
    });
  } catch (error) {
    if (!(error instanceof FeedError)) throw error;
    await recordFailure(context, transaction, error);
  }
}

async function fetchLiveReports({ config }: ServerContext) {
  const results = await Promise.all(
    flightDirectionSchema.options.map(async direction => {
      const records = await fetchLiveRecords(config, direction);
      return { recordCount: records.length, ...parseLiveRecords(records, direction) };
    }),
  );
  const reports = results.flatMap(result => result.reports);
  const recordCount = results.reduce((sum, result) => sum + result.recordCount, 0);
  const skippedRecordCount = results.reduce((sum, result) => sum + result.skippedRecordCount, 0);
  // Counting this as a success would present old flights as current.
  if (reports.length === 0) {
    throw new FeedError(`/flights returned no usable flight in ${recordCount} records`);
  }
  return { reports, recordCount, skippedRecordCount };
}

/**
 * Each direction is a separate request, so one can be empty while the other works.
 *
 * @throws FeedError if `reports` lacks a direction whose live flights are still to move at `now`.
 */
async function assertDirectionsReported(
  transaction: Transaction,
  reports: FlightReport[],
  now: Date,
): Promise<void> {
  for (const direction of flightDirectionSchema.options) {
    const isReported = reports.some(report => report.direction === direction);
    if (!isReported && (await hasUpcomingLiveFlight(transaction, direction, now))) {
      throw new FeedError(`/flights returned no usable ${direction}`);
    }
  }
}

/** Skips 0, 1, 3, 7… intervals after consecutive failures, because requests are metered. */
async function recordFailure(
  { clock, config, logger }: ServerContext,
  transaction: Transaction,
  error: FeedError,
): Promise<void> {
  const { consecutiveFailureCount: previousFailureCount } = await getFeedHealth(transaction);
  const backoffSeconds = Math.min(
    config.FLIGHT_FEED_POLL_SECONDS * (2 ** previousFailureCount - 1),
    MAX_BACKOFF_SECONDS,
  );
  await updateFeedHealth(transaction, {
    lastErrorAt: clock.now(),
    lastErrorMessage: error.message,
    consecutiveFailureCount: previousFailureCount + 1,
    retryAt: addSeconds(clock.now(), backoffSeconds),
  });
  logger.warn({ err: error, backoffSeconds }, 'Flight feed poll failed');
}
