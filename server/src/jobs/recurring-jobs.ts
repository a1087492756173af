import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context.js';
import type { Executor } from '../database/database.js';
import type { Job } from './job.js';

const MAX_CHECK_INTERVAL_SECONDS = 60;
// Lower runs first, and queued jobs have 0. A backlog of emails must not delay the feed poll.
const RECURRING_JOB_PRIORITY = -1;

/**
 * Keeps the next run of a recurring job queued. Every process does this at least twice per
 * interval, so the schedule survives the crash of any process, including the one running the job.
 */
export function startRecurringJob(context: ServerContext, job: Job): NodeJS.Timeout | undefined {
  if (!job.getIntervalSeconds) return undefined;
  const intervalSeconds = job.getIntervalSeconds(context.config);

  const checkSchedule = () => {
    scheduleNextRun(context.database, job.name, intervalSeconds).catch((err: unknown) =>
      context.logger.warn({ err, jobName: job.name }, 'Failed to schedule recurring job'),
    );
  };
  checkSchedule();
  return setInterval(
    checkSchedule,
    Math.min(intervalSeconds / 2, MAX_CHECK_INTERVAL_SECONDS) * 1000,
  );
}

/**
 * Queues a run at the next multiple of `intervalSeconds` on the database's clock. The job key
 * makes repeated calls update one row, and `preserve_run_at` leaves a run that is due in place.
 */
export async function scheduleNextRun(
  executor: Executor,
  jobName: string,
  intervalSeconds: number,
): Promise<void> {
  const interval = sql`make_interval(secs => ${intervalSeconds})`;
  await executor.execute(sql`
    select graphile_worker.add_job(
      ${jobName},
      run_at => date_bin(${interval}, now(), 'epoch') + ${interval},
      max_attempts => 1,
      priority => ${RECURRING_JOB_PRIORITY},
      job_key => ${jobName},
      job_key_mode => 'preserve_run_at'
    )`);
}
