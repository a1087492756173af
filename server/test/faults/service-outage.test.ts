import { describe, expect, it, vi } from 'vitest';
import { disconnectDatabase, reconnectDatabase } from '../test-database.js';
import { enqueueMail } from '../../src/mail/mail.service.js';
import { publishScreeningTime } from '../../src/screening/screening.service.js';
import { interruptDatabaseUnderLoad } from './database-outage.js';
import { createReleaseCluster, openEventStream } from './release-cluster.js';

async function disconnectDatabaseUnderLoad() {
  const cluster = await createReleaseCluster();
  return interruptDatabaseUnderLoad(cluster, {
    stop: () => disconnectDatabase(cluster.databaseUrl),
    start: () => reconnectDatabase(cluster.databaseUrl),
  });
}

describe('when PostgreSQL refuses connections under load', () => {
  it('the board is served throughout and only writes fail, with 503', async () => {
    const { statuses } = await disconnectDatabaseUnderLoad();

    expect(statuses).toEqual({ board: new Set([200]), write: new Set([204, 503]) });
  });

  it('events resume', async () => {
    const { context, serverProcess } = await disconnectDatabaseUnderLoad();
    const stream = await openEventStream(serverProcess);

    await publishScreeningTime(context.database, {
      terminal: 'I',
      waitMin: 37,
      updatedAt: context.clock.now(),
    });

    await expect.poll(() => stream.text).toContain('"waitMin":37');
  });

  it('polling resumes', async () => {
    const { countFeedPolls } = await disconnectDatabaseUnderLoad();
    const initialPollCount = countFeedPolls();

    await expect.poll(countFeedPolls).toBeGreaterThan(initialPollCount + 1);
  });
});

describe('when PostgreSQL refuses connections while a job fails', () => {
  it('the job is retried', async () => {
    const { context, databaseUrl, smtpInbox, startProcess } = await createReleaseCluster();
    const { logLines } = await startProcess();
    smtpInbox.isAvailable = false;
    smtpInbox.beforeGreeting = vi
      .fn()
      .mockImplementationOnce(() => disconnectDatabase(databaseUrl));

    const mail = { to: 'sam@example.com', subject: 'Hi', heading: 'Hi', paragraphs: [] };
    await enqueueMail(context.database, mail);
    await expect.poll(() => logLines.join()).toContain('Failed to fail jobs');
    smtpInbox.isAvailable = true;
    await reconnectDatabase(databaseUrl);

    await expect.poll(() => smtpInbox.recipients).toEqual(['sam@example.com']);
  });
});

describe('when SMTP is down', () => {
  it('sign-up succeeds and its email is delivered later', async () => {
    const { smtpInbox, startProcess } = await createReleaseCluster();
    const { api } = await startProcess();
    smtpInbox.isAvailable = false;

    await api
      .post('/auth/signup')
      .send({ email: 'sam@example.com', password: 'correct horse battery', name: 'Sam' })
      .expect(202);
    await expect.poll(() => smtpInbox.refusedConnectionCount).toBeGreaterThan(0);
    smtpInbox.isAvailable = true;

    await expect.poll(() => smtpInbox.recipients).toEqual(['sam@example.com']);
  });
});

describe('when the routing server is down', () => {
  it('a travel time is still returned, as an estimate', async () => {
    const cluster = await createReleaseCluster({ ROUTING_URL: 'http://127.0.0.1:1' });
    const { api } = await cluster.startProcess();

    const response = await api.post('/travel-times').send({
      lat: -36.85,
      lng: 174.76,
      mode: 'drive',
      terminal: 'I',
      arriveAt: cluster.context.clock.now().toISOString(),
    });

    expect(response.body).toMatchObject({ source: 'estimate' });
  });
});
