import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createMember } from '../create-member.js';
import { disconnectDatabase, reconnectDatabase } from '../test-database.js';
import { enqueueMail } from '../../src/mail/mail.service.js';
import { publishScreeningTime } from '../../src/screening/screening.service.js';
import { countBoardFlights, createReleaseCluster, openEventStream } from './release-cluster.js';

const LOAD_CLIENT_COUNT = 10;
const MAX_REQUESTS_PER_CLIENT = 5000;

/** Repeats a board read and a transactional write, and collects the statuses of each. */
function startLoad({ api }, member, flightId) {
  const statuses = { board: new Set(), write: new Set() };
  let isRunning = true;
  const runClient = async () => {
    for (let index = 0; isRunning && index < MAX_REQUESTS_PER_CLIENT; index += 1) {
      statuses.board.add((await api.get('/flights?direction=departure')).status);
      const write = api.put(`/follows/${flightId}`).set(member.headers).send({});
      statuses.write.add((await write).status);
    }
  };
  const clients = Promise.all(Array.from({ length: LOAD_CLIENT_COUNT }, runClient));
  const stop = () => {
    isRunning = false;
    return clients;
  };
  onTestFinished(stop);
  return { statuses, stop };
}

/** Disconnects the database from a loaded server, and reconnects it once a write has failed. */
async function restartDatabaseUnderLoad() {
  const cluster = await createReleaseCluster();
  const serverProcess = await cluster.startProcess();
  const member = await createMember(cluster.context);
  await expect.poll(() => countBoardFlights(serverProcess)).toBeGreaterThan(0);
  const { flights } = (await serverProcess.api.get('/flights?direction=departure')).body;
  const stream = await openEventStream(serverProcess);
  const load = startLoad(serverProcess, member, flights.at(-1).id);
  await expect.poll(() => load.statuses.write.size).toBe(1);

  await disconnectDatabase(cluster.databaseUrl);
  await expect.poll(() => load.statuses.write.size).toBeGreaterThan(1);
  await reconnectDatabase(cluster.databaseUrl);
  await expect.poll(() => stream.isClosed).toBe(true);
  await load.stop();
  return { ...cluster, serverProcess, statuses: load.statuses };
}

describe('when PostgreSQL restarts under load', () => {
  it('the board is served throughout and only writes fail, with 503', async () => {
    const { statuses } = await restartDatabaseUnderLoad();

    expect(statuses).toEqual({ board: new Set([200]), write: new Set([204, 503]) });
  });

  it('events resume', async () => {
    const { context, serverProcess } = await restartDatabaseUnderLoad();
    const stream = await openEventStream(serverProcess);

    await publishScreeningTime(context.database, {
      terminal: 'I',
      waitMin: 37,
      updatedAt: context.clock.now(),
    });

    await expect.poll(() => stream.text).toContain('"waitMin":37');
  });

  it('polling resumes', async () => {
    const { countFeedPolls } = await restartDatabaseUnderLoad();
    const initialPollCount = countFeedPolls();

    await expect.poll(countFeedPolls).toBeGreaterThan(initialPollCount + 1);
  });
});

describe('when PostgreSQL restarts while a job fails', () => {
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
