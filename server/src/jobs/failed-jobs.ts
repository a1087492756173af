import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database.js';

export type FailedJobGroup = {
  jobName: string;
  jobCount: number;
  /** Jobs that have no attempt left. */
  exhaustedCount: number;
  lastError: string;
};

/** Groups the queued jobs whose latest attempt failed. Omits payloads, which are personal data. */
export async function listFailedJobs(executor: Executor): Promise<FailedJobGroup[]> {
  const { rows } = await executor.execute<FailedJobGroup>(sql`
    select
      task_identifier as "jobName",
      count(*)::int as "jobCount",
      (count(*) filter (where attempts >= max_attempts))::int as "exhaustedCount",
      (array_agg(last_error order by run_at desc))[1] as "lastError"
    from graphile_worker.jobs
    where last_error is not null
    group by task_identifier
    order by task_identifier`);
  return rows;
}

/** Makes the failed jobs named `jobName` due, with all their attempts, and returns their count. */
export async function retryFailedJobs(executor: Executor, jobName: string): Promise<number> {
  const { rows } = await executor.execute(sql`
    select id from graphile_worker.reschedule_jobs(
      array(
        select id from graphile_worker.jobs
        where task_identifier = ${jobName} and last_error is not null
      ),
      run_at => now(),
      attempts => 0
    )`);
  return rows.length;
}

/** Deletes the jobs named `jobName` that have no attempt left, and returns their count. */
export async function discardExhaustedJobs(executor: Executor, jobName: string): Promise<number> {
  const { rows } = await executor.execute(sql`
    select id from graphile_worker.complete_jobs(
      array(
        select id from graphile_worker.jobs
        where task_identifier = ${jobName} and last_error is not null and attempts >= max_attempts
      )
    )`);
  return rows.length;
}
