import { describe, expect, it } from 'vitest';
import {
  buildCodeshareRecord,
  buildLiveRecord,
  buildScheduleRecord,
  createFeedTestContext,
} from '../../../test/feed-fixtures.js';
import { refreshSchedule } from './schedule.service.js';

const TOMORROW = '2027-01-13';
const TOMORROW_AT_1400 = '2027-01-13T14:00:00+00:00';

async function createContextWithSchedule(schedules) {
  const testContext = await createFeedTestContext();
  testContext.feed.schedules = schedules;
  await refreshSchedule(testContext.context);
  return testContext;
}

describe('refreshSchedule', () => {
  it('puts the flights of a later date on its board', async () => {
    const { getBoard } = await createContextWithSchedule({ [TOMORROW]: [buildScheduleRecord()] });

    expect(await getBoard({ date: TOMORROW })).toMatchObject({
      flights: [{ id: 'NZ101-2027-01-13-departure', airlineName: 'Air New Zealand' }],
      isScheduleAvailable: true,
      lastScheduleDate: '2027-01-13',
    });
  });

  it('continues after a refused date', async () => {
    const { getBoard } = await createContextWithSchedule({ '2027-01-14': [buildScheduleRecord()] });

    expect((await getBoard({ date: TOMORROW })).lastScheduleDate).toBe('2027-01-14');
  });

  it('marks a refused date as unavailable', async () => {
    const { getBoard } = await createContextWithSchedule({ '2027-01-14': [buildScheduleRecord()] });

    expect((await getBoard({ date: TOMORROW })).isScheduleAvailable).toBe(false);
  });

  it('keeps a date that the provider later refuses', async () => {
    const date = '2027-01-14';
    const { context, clock, feed, getBoard } = await createContextWithSchedule({
      [date]: [buildScheduleRecord()],
    });

    feed.schedules = {};
    clock.advanceMinutes(24 * 60);
    await refreshSchedule(context);

    expect(await getBoard({ date })).toMatchObject({
      flights: [{ flightIata: 'NZ101' }],
      isScheduleAvailable: true,
    });
  });

  it('does not repeat a request that is not due', async () => {
    const { context, clock, feed } = await createContextWithSchedule({
      [TOMORROW]: [buildScheduleRecord()],
    });
    feed.requestCount = 0;

    clock.advanceMinutes(5);
    await refreshSchedule(context);

    expect(feed.requestCount).toBe(0);
  });

  it('records a retimed flight on the next day', async () => {
    const date = '2027-01-14';
    const { context, clock, feed, getFlight } = await createContextWithSchedule({
      [date]: [buildScheduleRecord()],
    });

    feed.schedules[date] = [buildScheduleRecord({ scheduledTime: '13:15' })];
    clock.advanceMinutes(24 * 60);
    await refreshSchedule(context);

    expect((await getFlight('NZ101-2027-01-14-departure')).statusHistory).toMatchObject([
      { field: 'scheduled', value: '2027-01-14T00:15:00.000Z' },
    ]);
  });

  it('stops at the first request when the access key is rejected', async () => {
    const { context, feed } = await createFeedTestContext({
      environment: { FLIGHT_FEED_ACCESS_KEY: 'wrong' },
    });

    await refreshSchedule(context);

    expect(feed.requestCount).toBe(1);
  });

  it('never overwrites live data', async () => {
    const { context, feed, poll, getFlight } = await createFeedTestContext();
    await poll(buildLiveRecord({ scheduled: TOMORROW_AT_1400, delay: 30 }));

    feed.schedules[TOMORROW] = [buildScheduleRecord({ gate: '3' })];
    await refreshSchedule(context);

    expect(await getFlight('NZ101-2027-01-13-departure')).toMatchObject({
      gate: '12',
      status: 'delayed',
    });
  });
});

describe('a codeshare that the schedule lists as a separate flight', () => {
  async function createContextAfterLivePoll() {
    const testContext = await createContextWithSchedule({
      [TOMORROW]: [buildScheduleRecord(), buildScheduleRecord({ flightIata: 'sq4281' })],
    });
    await testContext.poll(buildCodeshareRecord({ scheduled: TOMORROW_AT_1400, delay: 30 }));
    return testContext;
  }

  it('leaves the board once the live feed identifies it', async () => {
    const { getBoard } = await createContextAfterLivePoll();

    expect((await getBoard({ date: TOMORROW })).flights).toMatchObject([{ flightIata: 'NZ101' }]);
  });

  it('still receives the changes of the operating flight', async () => {
    const { getFlight } = await createContextAfterLivePoll();

    expect((await getFlight('SQ4281-2027-01-13-departure')).status).toBe('delayed');
  });
});
