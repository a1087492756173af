import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  buildCodeshareRecord,
  buildLiveRecord,
  createFeedTestContext,
} from '../../../test/feed-fixtures.js';
import { getFeedHealth } from '../flights.service.js';
import { acquireFeedLock } from './feed-locks.js';
import { pollFeedIfDue, pollFeedNow } from './feed-poll.service.js';

describe('a successful poll', () => {
  it('records one change event for the gates 12, 12, null, 12, 15', async () => {
    const { poll, getFlight } = await createFeedTestContext();

    for (const gate of ['12', '12', null, '12', '15']) await poll(buildLiveRecord({ gate }));

    expect((await getFlight()).statusHistory).toMatchObject([
      { field: 'gate', previousValue: '12', value: '15' },
    ]);
  });

  it('records a delay and its withdrawal in order', async () => {
    const { poll, getFlight } = await createFeedTestContext();

    for (const delay of [null, 30, null]) await poll(buildLiveRecord({ delay }));

    expect((await getFlight()).statusHistory).toMatchObject([
      { field: 'estimated', previousValue: null, value: '2027-01-12T01:30:00.000Z' },
      { field: 'status', previousValue: 'scheduled', value: 'delayed' },
      { field: 'estimated', previousValue: '2027-01-12T01:30:00.000Z', value: null },
      { field: 'status', previousValue: 'delayed', value: 'scheduled' },
    ]);
  });

  it('keeps a flight whose record disappears', async () => {
    const { poll, getBoard } = await createFeedTestContext();
    await poll(buildLiveRecord(), buildLiveRecord({ flightIata: 'NZ103' }));

    await poll(buildLiveRecord());

    expect((await getBoard()).flights).toHaveLength(2);
  });

  it('rewrites no row when nothing changed', async () => {
    const { poll, context, clock } = await createFeedTestContext();
    const records = [buildLiveRecord({ delay: 20 }), buildCodeshareRecord()];
    const listRowVersions = async () =>
      (await context.database.execute(sql`select xmin::text from flights`)).rows;
    await poll(...records);
    const previousVersions = await listRowVersions();

    clock.advanceMinutes(1);
    await poll(...records);

    expect(await listRowVersions()).toEqual(previousVersions);
  });

  it('advances feedUpdatedAt when nothing changed', async () => {
    const { poll, getBoard, clock } = await createFeedTestContext();
    await poll(buildLiveRecord());
    await getBoard();

    clock.set('2027-01-12T09:41:30+13:00');
    await poll(buildLiveRecord());

    expect((await getBoard()).feedUpdatedAt).toBe('2027-01-11T20:41:30.000Z');
  });

  it('counts the records that it skips', async () => {
    const { poll, context } = await createFeedTestContext();

    await poll(buildLiveRecord(), buildLiveRecord({ flightIata: null }));

    expect(await getFeedHealth(context.database)).toMatchObject({
      recordCount: 2,
      skippedRecordCount: 1,
      lastErrorAt: null,
    });
  });
});

describe('a failed poll', () => {
  it.each(['down', 'empty', 'malformed'])(
    'keeps the flights and their age when the feed is %s',
    async mode => {
      const { poll, feed, clock, getBoard } = await createFeedTestContext();
      await poll(buildLiveRecord());

      feed.mode = mode;
      clock.advanceMinutes(10);
      await poll(buildLiveRecord({ gate: '15' }));

      expect(await getBoard()).toMatchObject({
        flights: [{ flightIata: 'NZ101', gate: '12' }],
        feedUpdatedAt: '2027-01-11T20:41:00.000Z',
      });
    },
  );

  it('keeps the flights and their age when the feed is slow', async () => {
    const { poll, context, feed, clock, getBoard } = await createFeedTestContext();
    await poll(buildLiveRecord());

    feed.mode = 'slow';
    clock.advanceMinutes(10);
    await pollFeedNow({ ...context, config: { ...context.config, requestTimeoutMs: 100 } });

    expect(await getBoard()).toMatchObject({
      flights: [{ flightIata: 'NZ101' }],
      feedUpdatedAt: '2027-01-11T20:41:00.000Z',
    });
  });

  it('keeps the age of departures when the feed returns only arrivals', async () => {
    const { poll, clock, getBoard } = await createFeedTestContext();
    const arrival = buildLiveRecord({ direction: 'arrival', flightIata: 'NZ102' });
    await poll(buildLiveRecord(), arrival);

    clock.advanceMinutes(10);
    await poll(arrival);

    expect((await getBoard()).feedUpdatedAt).toBe('2027-01-11T20:41:00.000Z');
  });

  it('records the cause for operators', async () => {
    const { poll, context } = await createFeedTestContext();

    await poll(buildLiveRecord({ flightIata: null }));

    expect(await getFeedHealth(context.database)).toMatchObject({
      lastSuccessAt: null,
      lastErrorMessage: '/flights returned no usable flight in 1 records',
    });
  });

  it('does not log the access key', async () => {
    const { poll, feed, logLines } = await createFeedTestContext();
    feed.mode = 'down';

    await poll();

    expect(logLines.join()).toContain('Flight feed poll failed');
    expect(logLines.join()).not.toContain(feed.accessKey);
  });

  it('stores no flight change when its change event cannot be stored', async () => {
    const { poll, context, getFlight } = await createFeedTestContext();
    await poll(buildLiveRecord());
    await context.database.execute(sql`alter table flight_change_events add check (false)`);

    await expect(poll(buildLiveRecord({ gate: '15' }))).rejects.toThrow();

    expect((await getFlight()).gate).toBe('12');
  });
});

describe('pollFeedIfDue', () => {
  it('backs off exponentially, up to 15 minutes, while the feed fails', async () => {
    const { context, clock, feed } = await createFeedTestContext();
    feed.mode = 'down';
    const attemptMinutes = [];

    for (let minute = 0; minute < 45; minute += 1) {
      await pollFeedIfDue(context);
      const { consecutiveFailureCount } = await getFeedHealth(context.database);
      if (consecutiveFailureCount > attemptMinutes.length) attemptMinutes.push(minute);
      clock.advanceMinutes(1);
    }

    expect(attemptMinutes).toEqual([0, 1, 2, 5, 12, 27, 42]);
  });

  it('ends the back-off after a success', async () => {
    const { poll, context, feed } = await createFeedTestContext();
    await pollFeedNow(context);
    await pollFeedNow(context);
    await poll(buildLiveRecord());
    feed.requestCount = 0;

    await pollFeedIfDue(context);

    expect(feed.requestCount).toBe(2);
  });

  it('sends no request while another process is polling', async () => {
    const { context, feed } = await createFeedTestContext();

    await context.database.transaction(async otherPoll => {
      await acquireFeedLock(otherPoll, 'poll');
      await pollFeedIfDue(context);
    });

    expect(feed.requestCount).toBe(0);
  });
});
