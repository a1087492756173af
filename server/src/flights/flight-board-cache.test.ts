import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { buildLiveRecord, createFeedTestContext } from '../../test/feed-fixtures.js';
import { insertFlight } from '../../test/insert-flight.js';
import { createTestContext } from '../../test/test-context.js';
import { disconnectDatabase } from '../../test/test-database.js';

const BOARD_PATH = '/flights?direction=departure';

describe('the board response', () => {
  it.each([
    ['gzip', 'gzip'],
    ['identity', undefined],
  ])('is encoded for Accept-Encoding: %s', async (acceptEncoding, expected) => {
    const { api } = await createTestContext();

    const response = await api.get(BOARD_PATH).set('Accept-Encoding', acceptEncoding);

    expect(response.headers['content-encoding']).toBe(expected);
    expect(response.body.date).toBe('2027-01-12');
  });

  it('is 304 for the current ETag', async () => {
    const { api } = await createTestContext();
    const { headers } = await api.get(BOARD_PATH);

    const response = await api.get(BOARD_PATH).set('If-None-Match', headers.etag);

    expect(response.status).toBe(304);
  });

  it('is 200 for the ETag from before a change', async () => {
    const { api, poll } = await createFeedTestContext();
    const { headers } = await api.get(BOARD_PATH);
    await poll(buildLiveRecord());

    const response = await api.get(BOARD_PATH).set('If-None-Match', headers.etag);

    expect(response.status).toBe(200);
  });
});

describe('FlightBoardCache', () => {
  it('builds one snapshot for concurrent requests', async () => {
    const { context } = await createTestContext();

    const snapshots = await Promise.all(
      Array.from({ length: 20 }, () => context.flightBoardCache.getSnapshot('departure')),
    );

    expect(new Set(snapshots).size).toBe(1);
  });

  it('does not give a request a rebuild that started before the latest change', async () => {
    const { context } = await createTestContext();
    const earlierRequest = context.flightBoardCache.getSnapshot('departure');

    context.flightBoardCache.invalidate();
    const laterRequest = context.flightBoardCache.getSnapshot('departure');

    expect(await laterRequest).not.toBe(await earlierRequest);
  });

  it('does not keep the snapshot of a date outside the schedule', async () => {
    const { context } = await createTestContext();
    const getSnapshot = () => context.flightBoardCache.getSnapshot('departure', '2031-01-01');

    expect(await getSnapshot()).not.toBe(await getSnapshot());
  });

  it("shows another process's poll", async () => {
    const { context, poll } = await createFeedTestContext();
    const second = await createTestContext({
      environment: { DATABASE_URL: context.config.DATABASE_URL },
    });
    await second.api.get(BOARD_PATH);

    await poll(buildLiveRecord());

    await expect.poll(async () => (await second.api.get(BOARD_PATH)).body.flights).toHaveLength(1);
  });

  it('shows a change that was made while the listener was disconnected', async () => {
    const { api, context } = await createTestContext();
    await api.get(BOARD_PATH);
    await insertFlight(context);

    const reconnection = once(context.notifications, 'reconnect');
    await context.database.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);
    await reconnection;

    await expect.poll(async () => (await api.get(BOARD_PATH)).body.flights).toHaveLength(1);
  });

  it('serves the next date after midnight', async () => {
    const { api, clock } = await createTestContext({ now: '2027-01-12T23:59:50+13:00' });
    await api.get(BOARD_PATH);

    clock.set('2027-01-13T00:00:00+13:00');

    expect((await api.get(BOARD_PATH)).body.date).toBe('2027-01-13');
  });

  it('serves the last snapshot while PostgreSQL is down', async () => {
    const { api, context, clock } = await createTestContext();
    await insertFlight(context);
    await api.get(BOARD_PATH);

    await disconnectDatabase(context.config.DATABASE_URL);
    clock.advanceMinutes(10);

    expect((await api.get(BOARD_PATH)).body.flights).toMatchObject([{ flightIata: 'NZ101' }]);
  });

  it('serves the last snapshot while the query is blocked', async () => {
    const { api, context } = await createTestContext();
    await insertFlight(context);
    await api.get(BOARD_PATH);
    context.flightBoardCache.invalidate();

    const response = await context.database.transaction(async transaction => {
      await transaction.execute(sql`lock table flights`);
      return api.get(BOARD_PATH);
    });

    expect(response.body.flights).toMatchObject([{ flightIata: 'NZ101' }]);
  });
});
