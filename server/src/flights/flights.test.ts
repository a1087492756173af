import { describe, expect, it } from 'vitest';
import {
  buildCodeshareRecord,
  buildLiveRecord,
  createFeedTestContext,
  NZ101_ID,
} from '../../test/feed-fixtures.js';
import { deleteOldFlights } from './flights.service.js';

const listNumbers = board => board.flights.map(flight => flight.flightIata);

describe('GET /flights', () => {
  it("lists one direction of today's flights by scheduled time", async () => {
    const { poll, getBoard } = await createFeedTestContext();
    await poll(
      buildLiveRecord(),
      buildLiveRecord({ flightIata: 'QF140', scheduled: '2027-01-12T06:10:00+00:00' }),
      buildLiveRecord({ flightIata: 'NZ103', scheduled: '2027-01-13T00:00:00+00:00' }),
      buildLiveRecord({ flightIata: 'NZ102', direction: 'arrival' }),
    );

    expect(listNumbers(await getBoard())).toEqual(['QF140', 'NZ101']);
  });

  it('returns every field of a flight', async () => {
    const { poll, getBoard } = await createFeedTestContext();
    await poll(buildLiveRecord({ delay: 25 }), buildCodeshareRecord());

    expect((await getBoard()).flights).toEqual([
      {
        id: 'NZ101-2027-01-12-departure',
        direction: 'departure',
        flightIata: 'NZ101',
        codeshareIatas: ['SQ4281'],
        airlineName: 'Air New Zealand',
        otherAirportIata: 'SYD',
        otherAirportName: 'Sydney International Airport',
        otherAirportCity: 'Sydney',
        otherAirportCountryCode: 'AU',
        isInternational: true,
        scheduled: '2027-01-12T01:00:00.000Z',
        estimated: '2027-01-12T01:25:00.000Z',
        actual: null,
        terminal: 'I',
        gate: '12',
        baggageBelt: null,
        status: 'delayed',
        searchTerms: expect.arrayContaining(['nz101', 'sq4281', 'sydney', 'australia']),
        updatedAt: '2027-01-11T20:41:00.000Z',
      },
    ]);
  });

  it.each([
    ['03:19', ['NZ101']],
    ['03:21', []],
  ])("lists yesterday's 23:50, delayed to 01:20, at %s as %j", async (time, expected) => {
    const { poll, getBoard } = await createFeedTestContext({ now: `2027-01-13T${time}:00+13:00` });
    await poll(buildLiveRecord({ scheduled: '2027-01-12T23:50:00+00:00', delay: 90 }));

    expect(listNumbers(await getBoard())).toEqual(expected);
  });

  it('filters by q', async () => {
    const { poll, getBoard } = await createFeedTestContext();
    await poll(buildCodeshareRecord(), buildLiveRecord({ flightIata: 'NZ103' }));

    expect(listNumbers(await getBoard({ q: 'sq 4281' }))).toEqual(['NZ101']);
  });

  it('reports no schedule for a date beyond its reach', async () => {
    const { getBoard } = await createFeedTestContext();

    expect(await getBoard({ date: '2028-01-01' })).toEqual({
      direction: 'departure',
      date: '2028-01-01',
      flights: [],
      feedUpdatedAt: null,
      isScheduleAvailable: false,
      lastScheduleDate: '2027-01-12',
    });
  });

  it.each([
    ['direction', { direction: 'sideways' }],
    ['date', { date: '2027-02-30' }],
    ['q', { q: 'a'.repeat(101) }],
  ])('rejects an invalid %s by name', async (field, query) => {
    const { getBoard } = await createFeedTestContext();

    expect(await getBoard(query)).toMatchObject({ status: 400, errors: [{ field }] });
  });
});

describe('GET /flights/{id}', () => {
  it('includes the time of the last successful poll', async () => {
    const { poll, getFlight } = await createFeedTestContext();
    await poll(buildLiveRecord());

    expect(await getFlight()).toMatchObject({
      id: NZ101_ID,
      statusHistory: [],
      feedUpdatedAt: '2027-01-11T20:41:00.000Z',
    });
  });

  it('answers 404 for an unknown flight', async () => {
    const { getFlight } = await createFeedTestContext();

    expect(await getFlight()).toMatchObject({ status: 404, code: 'flight_not_found' });
  });

  it('answers 400 for a malformed id', async () => {
    const { getFlight } = await createFeedTestContext();

    expect(await getFlight('NZ101')).toMatchObject({ status: 400, errors: [{ field: 'id' }] });
  });
});

describe('deleteOldFlights', () => {
  it.each([
    ['2027-02-11T23:00:00+13:00', 200],
    ['2027-02-12T01:00:00+13:00', 404],
  ])('at %s leaves a flight of 12 January answering %i', async (now, expectedStatus) => {
    const { poll, api, clock, context } = await createFeedTestContext();
    await poll(buildLiveRecord());
    await poll(buildLiveRecord({ gate: '15' }));

    clock.set(now);
    await deleteOldFlights(context);

    expect((await api.get(`/flights/${NZ101_ID}`)).status).toBe(expectedStatus);
  });
});
