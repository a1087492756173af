import { once } from 'node:events';
import { get } from 'node:http';
import { createInterface } from 'node:readline';
import { sql } from 'drizzle-orm';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildLiveRecord, createFeedTestContext, NZ101_ID } from '../../test/feed-fixtures.js';
import { insertFlight } from '../../test/insert-flight.js';
import { createTestContext } from '../../test/test-context.js';
import { notifyFlightsChanged } from '../flights/flight-notifications.js';
import { publishScreeningTime } from '../screening/screening.service.js';

async function requestStream(baseUrl) {
  const request = get(`${baseUrl}/events`);
  onTestFinished(() => request.destroy());
  const [response] = await once(request, 'response');
  return response;
}

/** Collects the data of each event under its name. */
async function openStream(baseUrl) {
  const response = await requestStream(baseUrl);
  const stream = { flight: [], screening: [], heartbeat: [], isClosed: false };
  let eventName;
  createInterface(response)
    .on('line', line => {
      if (line.startsWith('event: ')) eventName = line.slice('event: '.length);
      if (line.startsWith('data: '))
        stream[eventName].push(JSON.parse(line.slice('data: '.length)));
    })
    .on('error', () => (stream.isClosed = true))
    .on('close', () => (stream.isClosed = true));
  return stream;
}

describe('GET /events', () => {
  it('sends only the changed flight, with its history', async () => {
    const { baseUrl, poll } = await createFeedTestContext();
    const unchangedRecord = buildLiveRecord({ flightIata: 'NZ103' });
    await poll(buildLiveRecord(), unchangedRecord);
    const stream = await openStream(baseUrl);

    await poll(buildLiveRecord({ gate: '15' }), unchangedRecord);

    await expect
      .poll(() => stream.flight)
      .toMatchObject([{ id: NZ101_ID, gate: '15', statusHistory: [{ field: 'gate' }] }]);
  });

  it('reaches the clients of two server processes', async () => {
    const { baseUrl, context, poll } = await createFeedTestContext();
    const second = await createTestContext({
      environment: { DATABASE_URL: context.config.DATABASE_URL },
    });
    await poll(buildLiveRecord());
    const streams = [await openStream(baseUrl), await openStream(second.baseUrl)];

    await poll(buildLiveRecord({ status: 'cancelled' }));

    await expect
      .poll(() => streams.map(stream => stream.flight[0]?.status))
      .toEqual(['cancelled', 'cancelled']);
  });

  it('sends every flight of a change that exceeds one NOTIFY payload', async () => {
    const { baseUrl, poll } = await createFeedTestContext();
    const buildRecords = status =>
      Array.from({ length: 450 }, (_, index) =>
        buildLiveRecord({ flightIata: `NZ${5000 + index}`, status }),
      );
    await poll(...buildRecords('scheduled'));
    const stream = await openStream(baseUrl);

    await poll(...buildRecords('cancelled'));

    await expect.poll(() => new Set(stream.flight.map(flight => flight.id)).size).toBe(450);
  });

  it('sends a published screening wait', async () => {
    const { baseUrl, context, clock } = await createTestContext();
    const stream = await openStream(baseUrl);

    const screeningTime = { terminal: 'I', waitMin: 35, updatedAt: clock.now() };
    await publishScreeningTime(context.database, screeningTime);

    await expect
      .poll(() => stream.screening)
      .toEqual([{ terminal: 'I', waitMin: 35, updatedAt: '2027-01-11T20:41:00.000Z' }]);
  });

  it('sends a heartbeat on connection and another after 25 seconds', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const { baseUrl } = await createTestContext();
    const stream = await openStream(baseUrl);

    vi.advanceTimersByTime(25_000);
    vi.useRealTimers();

    await expect.poll(() => stream.heartbeat).toEqual([{}, {}]);
  });

  it('removes the stream of a client that disconnects', async () => {
    const { baseUrl, context } = await createTestContext();
    const response = await requestStream(baseUrl);

    response.destroy();

    await expect.poll(() => context.eventBroadcaster.streamCount).toBe(0);
  });

  it('disconnects a client that stops reading', async () => {
    const { baseUrl, context } = await createTestContext();
    await insertFlight(context, { airlineName: 'A'.repeat(1_000_000) });
    await requestStream(baseUrl);

    await expect
      .poll(async () => {
        await notifyFlightsChanged(context.database, [NZ101_ID]);
        return context.eventBroadcaster.streamCount;
      })
      .toBe(0);
  });

  it('ends streams after the database listener reconnects, so that clients refetch', async () => {
    const { baseUrl, context } = await createTestContext();
    const stream = await openStream(baseUrl);

    await context.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);

    await expect.poll(() => stream.isClosed).toBe(true);
  });

  it('ends streams when a changed flight cannot be loaded', async () => {
    const { baseUrl, context } = await createTestContext();
    const stream = await openStream(baseUrl);
    await context.database.execute(sql`drop table flight_change_events`);

    await notifyFlightsChanged(context.database, [NZ101_ID]);

    await expect.poll(() => stream.isClosed).toBe(true);
  });

  it('ends streams on shutdown', async () => {
    const { baseUrl, context } = await createTestContext();
    const stream = await openStream(baseUrl);

    context.eventBroadcaster.close();

    await expect.poll(() => stream.isClosed).toBe(true);
  });

  it('refuses a stream during shutdown', async () => {
    const { api, context } = await createTestContext();

    context.eventBroadcaster.close();

    expect((await api.get('/events')).body).toMatchObject({
      status: 503,
      code: 'events_unavailable',
    });
  });
});
