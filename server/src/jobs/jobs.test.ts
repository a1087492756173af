import { sql } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { z } from 'zod';
import { createTestContext } from '../../test/test-context.js';
import { defineJob, enqueueJob } from './job.js';
import { runDueJobs } from './job-runner.js';
import { scheduleNextRun } from './recurring-jobs.js';

const SECONDS_PER_YEAR = 365 * 24 * 3600;

function createJob(run = vi.fn()) {
  return defineJob({ name: 'example', payloadSchema: z.object({ id: z.number() }), run });
}

async function listQueuedJobs({ database }) {
  const { rows } = await database.execute(sql`select * from graphile_worker.jobs order by id`);
  return rows;
}

describe('enqueueJob', () => {
  it('passes the payload to the job', async () => {
    const { context } = await createTestContext();
    const run = vi.fn();
    const job = createJob(run);
    await enqueueJob(context.database, job, { id: 7 });

    await runDueJobs(context, [job]);

    expect(run.mock.calls.map(([, payload]) => payload)).toEqual([{ id: 7 }]);
  });

  it('queues nothing when its transaction rolls back', async () => {
    const { context } = await createTestContext();

    await context.database
      .transaction(async transaction => {
        await enqueueJob(transaction, createJob(), { id: 7 });
        transaction.rollback();
      })
      .catch(() => undefined);

    expect(await listQueuedJobs(context)).toEqual([]);
  });

  it('keeps a failed job for a retry', async () => {
    const { context } = await createTestContext();
    const job = createJob(vi.fn().mockRejectedValue(new Error('SMTP timeout')));
    await enqueueJob(context.database, job, { id: 7 });

    await runDueJobs(context, [job]);

    await expect
      .poll(() => listQueuedJobs(context))
      .toMatchObject([{ max_attempts: 16, last_error: 'SMTP timeout' }]);
  });
});

describe('scheduleNextRun', () => {
  it('queues one run however many processes call it', async () => {
    const { context } = await createTestContext();

    await Promise.all(
      [1, 2, 3].map(() => scheduleNextRun(context.database, 'example', SECONDS_PER_YEAR)),
    );

    expect(await listQueuedJobs(context)).toHaveLength(1);
  });

  it('puts a due run ahead of older queued jobs', async () => {
    const { context } = await createTestContext();
    const startedNames = [];
    const queuedJob = createJob(async () => startedNames.push('example'));
    const recurringJob = { name: 'poll', run: async () => void startedNames.push('poll') };
    await enqueueJob(context.database, queuedJob, { id: 7 });
    await scheduleNextRun(context.database, 'poll', SECONDS_PER_YEAR);
    await context.database.execute(sql`
      update graphile_worker._private_jobs set run_at = now() where key = 'poll'`);

    await runDueJobs(context, [queuedJob, recurringJob]);

    expect(startedNames).toEqual(['poll', 'example']);
  });

  it('queues a new run when a crashed process still holds the previous one', async () => {
    const { context } = await createTestContext();
    await scheduleNextRun(context.database, 'example', SECONDS_PER_YEAR);
    await context.database.execute(sql`
      update graphile_worker._private_jobs set locked_at = now(), locked_by = 'crashed'`);

    await scheduleNextRun(context.database, 'example', SECONDS_PER_YEAR);

    expect(await listQueuedJobs(context)).toMatchObject([
      { locked_by: 'crashed' },
      { locked_by: null, attempts: 0 },
    ]);
  });
});
