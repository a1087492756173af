import { Logger as WorkerLogger, runMigrations, runOnce } from 'graphile-worker';
import type { RunnerOptions, Task } from 'graphile-worker';
import type { Logger } from 'pino';
import type { ServerContext } from '../context.js';
import type { Database } from '../database/database.js';
import { describeError } from '../lib/errors.js';
import type { Job } from './job.js';
import { startRecurringJob } from './recurring-jobs.js';
import { superviseWorkers } from './worker-supervisor.js';

const QUEUE_POLL_INTERVAL_MS = 1000;

export interface JobRunner {
  stop: () => Promise<void>;
}

export async function migrateJobQueue(database: Database, logger: Logger): Promise<void> {
  await runMigrations({ pgPool: database.$client, logger: createWorkerLogger(logger) });
}

export function startJobRunner(context: ServerContext, jobs: Job[]): JobRunner {
  const stopController = new AbortController();
  const workers = superviseWorkers(
    context,
    createRunnerOptions(context, jobs),
    stopController.signal,
  );
  const timers = jobs.map(job => startRecurringJob(context, job));
  return {
    async stop() {
      timers.forEach(clearInterval);
      stopController.abort();
      await workers;
    },
  };
}

/** Runs queued jobs until none is due. */
export async function runDueJobs(context: ServerContext, jobs: Job[]): Promise<void> {
  await runOnce(createRunnerOptions(context, jobs));
}

function createRunnerOptions(context: ServerContext, jobs: Job[]): RunnerOptions {
  return {
    pgPool: context.database.$client,
    logger: createWorkerLogger(context.logger),
    taskList: Object.fromEntries(jobs.map(job => [job.name, createTask(context, job)])),
    parsedCronItems: [],
    pollInterval: QUEUE_POLL_INTERVAL_MS,
    noHandleSignals: true,
  };
}

function createTask(context: ServerContext, job: Job): Task {
  return async payload => {
    try {
      await job.run(context, payload);
    } catch (error) {
      // The queue stores and logs the message, which must not contain query parameters.
      throw new Error(describeError(error), { cause: error });
    }
  };
}

/** Forwards messages without their metadata, which contains job payloads. */
function createWorkerLogger(logger: Logger): WorkerLogger {
  const levels = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' } as const;
  return new WorkerLogger(() => (level, message) => logger[levels[level]](message));
}
