import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { enqueueMail } from '../../src/mail/mail.service.js';
import { publishScreeningTime } from '../../src/screening/screening.service.js';
import { createReleaseCluster, openEventStream, POLL_INTERVAL_SECONDS } from './release-cluster.js';

async function startTwoProcesses() {
  const cluster = await createReleaseCluster();
  const processes = await Promise.all([cluster.startProcess(), cluster.startProcess()]);
  return { ...cluster, processes };
}

async function countQueuedMails({ database }) {
  const { rowCount } = await database.execute(
    sql`select from graphile_worker.jobs where task_identifier = 'send-mail'`,
  );
  return rowCount;
}

describe('two server processes on one database', () => {
  it('poll the feed at most once per interval', async () => {
    const { countFeedPolls } = await startTwoProcesses();
    const initialPollCount = countFeedPolls();
    const startMs = Date.now();

    await expect.poll(countFeedPolls, { timeout: 60_000 }).toBeGreaterThan(initialPollCount + 7);

    // One run may be overdue at the start, and the window need not start on an interval boundary.
    const intervalCount = Math.floor((Date.now() - startMs) / (POLL_INTERVAL_SECONDS * 1000)) + 3;
    expect(countFeedPolls() - initialPollCount).toBeLessThanOrEqual(intervalCount);
  });

  it('send each email once', async () => {
    const { context, smtpInbox } = await startTwoProcesses();
    const recipients = Array.from({ length: 20 }, (_, index) => `member${index}@example.com`);

    for (const to of recipients) {
      await enqueueMail(context.database, { to, subject: 'Hi', heading: 'Hi', paragraphs: [] });
    }

    await expect.poll(() => countQueuedMails(context)).toBe(0);
    expect(smtpInbox.recipients.toSorted()).toEqual(recipients.toSorted());
  });

  it('both send an event to their clients', async () => {
    const { context, processes } = await startTwoProcesses();
    const streams = await Promise.all(processes.map(openEventStream));

    await publishScreeningTime(context.database, {
      terminal: 'I',
      waitMin: 37,
      updatedAt: context.clock.now(),
    });

    await expect
      .poll(() => streams.map(stream => stream.text.includes('"waitMin":37')))
      .toEqual([true, true]);
  });
});
