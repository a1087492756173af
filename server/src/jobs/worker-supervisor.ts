import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { run, type RunnerOptions, type WorkerEvents } from 'graphile-worker';
import type { ServerContext } from '../context.js';

const JOB_CONCURRENCY = 4;
const RESTART_DELAY_MS = 1000;

/**
 * Runs queue workers until `stopSignal` aborts. graphile-worker shuts its pool down when it cannot
 * store a job's result, as during a database restart, and leaves that job locked for four hours.
 * This unlocks the job and starts a new pool.
 */
export async function superviseWorkers(
  { database, logger }: ServerContext,
  options: RunnerOptions,
  stopSignal: AbortSignal,
): Promise<void> {
  const stopRequest = once(stopSignal, 'abort');
  let lastPoolId: string | undefined;
  const events = new EventEmitter() as WorkerEvents;
  events.on('pool:create', ({ workerPool }) => (lastPoolId = workerPool.id));

  while (!stopSignal.aborted) {
    try {
      if (lastPoolId) {
        await database.execute(
          sql`select graphile_worker.force_unlock_workers(array[${lastPoolId}])`,
        );
      }
      const runner = await run({
        ...options,
        events,
        concurrency: JOB_CONCURRENCY,
        // Without batching, a failure to store a result is an unhandled rejection.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      });
      await Promise.race([runner.promise, stopRequest]);
      if (stopSignal.aborted) return await runner.stop();
    } catch (err) {
      logger.warn({ err }, 'Job workers failed');
    }
    await Promise.race([delay(RESTART_DELAY_MS), stopRequest]);
  }
}
