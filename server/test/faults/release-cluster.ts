import { once } from 'node:events';
import { get } from 'node:http';
import { onTestFinished, vi } from 'vitest';
import { startFeedSimulator } from '../../dev/feed-simulator/feed-simulator.js';
import { systemClock } from '../../src/lib/clock.js';
import { createTestContext } from '../test-context.js';
import { startServerProcess } from './server-process.js';
import { startSmtpInbox } from './smtp-inbox.js';

export const POLL_INTERVAL_SECONDS = 2;

/** One database, feed and SMTP server, for any number of processes of the release entry. */
export async function createReleaseCluster(environment = {}) {
  const { context } = await createTestContext({ clock: systemClock, environment });
  const databaseUrl = context.config.DATABASE_URL;
  const smtpInbox = await startSmtpInbox();
  const feed = await startFeedSimulator(systemClock);
  onTestFinished(() => feed.close());
  const listLiveRecords = vi.spyOn(feed.airport, 'listLiveRecords');

  return {
    context,
    databaseUrl,
    smtpInbox,
    countFeedPolls: () =>
      listLiveRecords.mock.calls.filter(([direction]) => direction === 'departure').length,
    startProcess: () =>
      startServerProcess('src/main.ts', {
        DATABASE_URL: databaseUrl,
        SMTP_URL: smtpInbox.url,
        FLIGHT_FEED_URL: feed.url,
        FLIGHT_FEED_ACCESS_KEY: feed.accessKey,
        FLIGHT_FEED_POLL_SECONDS: String(POLL_INTERVAL_SECONDS),
        ...environment,
      }),
  };
}

export async function countBoardFlights({ api }) {
  const response = await api.get('/flights?direction=departure').expect(200);
  return response.body.flights.length;
}

/** Collects the raw text of the process's event stream. */
export async function openEventStream({ baseUrl }) {
  const request = get(`${baseUrl}/events`);
  onTestFinished(() => request.destroy());
  const [response] = await once(request, 'response');
  const stream = { text: '', isClosed: false };
  response
    .on('data', chunk => (stream.text += chunk))
    .on('error', () => undefined)
    .on('close', () => (stream.isClosed = true));
  return stream;
}
