import { describe, expect, it } from 'vitest';
import {
  buildLiveRecord,
  buildScheduleRecord,
  startTestFeed,
} from '../../../test/feed-fixtures.js';
import { fetchLiveRecords, fetchScheduleRecords } from './feed-client.js';

describe('fetchLiveRecords', () => {
  it('requests pages of 100 until it has the total', async () => {
    const feed = await startTestFeed();
    feed.records = Array.from({ length: 250 }, (_, index) =>
      buildLiveRecord({ flightIata: `NZ${index + 1}` }),
    );

    const records = await fetchLiveRecords(feed.environment, 'departure');

    expect(records).toEqual(feed.records);
    expect(feed.requestCount).toBe(3);
  });

  it.each([
    ['down', '/flights answered HTTP 500 (internal_error)'],
    ['malformed', '/flights answered with a malformed body'],
  ])('names the cause when the feed is %s', async (mode, message) => {
    const feed = await startTestFeed();
    feed.mode = mode;

    await expect(fetchLiveRecords(feed.environment, 'departure')).rejects.toThrow(message);
  });

  it('times out when a response starts and never ends', async () => {
    const feed = await startTestFeed();
    feed.mode = 'slow';

    await expect(
      fetchLiveRecords({ ...feed.environment, requestTimeoutMs: 100 }, 'departure'),
    ).rejects.toThrow('/flights timed out after 100 ms');
  });

  it('reports a rejected access key', async () => {
    const feed = await startTestFeed();

    await expect(
      fetchLiveRecords({ ...feed.environment, FLIGHT_FEED_ACCESS_KEY: 'wrong' }, 'departure'),
    ).rejects.toThrow('/flights answered HTTP 401 (invalid_access_key)');
  });
});

describe('fetchScheduleRecords', () => {
  it('reads records that are nested in a second array', async () => {
    const feed = await startTestFeed();
    feed.schedules['2027-01-20'] = [[buildScheduleRecord()]];

    const records = await fetchScheduleRecords(feed.environment, 'departure', '2027-01-20');

    expect(records).toEqual([buildScheduleRecord()]);
  });
});
