import supertest from 'supertest';
import { describe, expect, it, onTestFinished } from 'vitest';
import { parseLiveRecords } from '../../src/flights/feed/feed-parser.js';
import { createTestClock } from '../../test/test-clock.js';
import { createTestContext } from '../../test/test-context.js';
import { createDevApp } from '../dev-app.js';
import { seedFlights } from '../seed/flights.seed.js';
import { startFeedSimulator } from './feed-simulator.js';
import { SimulatedAirport } from './simulated-airport.js';
import { TIMETABLE } from './timetable.js';

function listDepartures(now) {
  const records = new SimulatedAirport(createTestClock(now)).listLiveRecords('departure');
  return parseLiveRecords(records, 'departure').reports;
}

async function createDevApi() {
  const clock = createTestClock('2027-01-12T09:41:00+13:00');
  const feedSimulator = await startFeedSimulator(clock);
  onTestFinished(() => feedSimulator.close());
  const { context } = await createTestContext({
    clock,
    environment: {
      FLIGHT_FEED_URL: feedSimulator.url,
      FLIGHT_FEED_ACCESS_KEY: feedSimulator.accessKey,
      FLIGHT_SCHEDULE_DAYS: '2',
    },
  });
  await seedFlights(context);
  return supertest(createDevApp(context, { clock, feedSimulator }));
}

describe('SimulatedAirport', () => {
  it('uses each flight number once', () => {
    const numbers = TIMETABLE.flatMap(entry => [entry.flightIata, ...entry.codeshareIatas]);

    expect(numbers.filter((number, index) => numbers.indexOf(number) !== index)).toEqual([]);
  });

  it.each([
    ['13:59', 'scheduled'],
    ['14:00', 'active'],
    ['17:40', 'landed'],
  ])('reports NZ101 at %s as %s', (time, status) => {
    const reports = listDepartures(`2027-01-12T${time}:00+13:00`);

    expect(reports.find(report => report.id === 'NZ101-2027-01-12-departure')).toMatchObject({
      status,
      gate: '12',
      estimated: null,
      codeshareIatas: ['SQ4281'],
    });
  });

  it('delays and cancels other flights', () => {
    const reports = listDepartures('2027-01-12T22:00:00+13:00');

    expect(reports.some(report => report.estimated)).toBe(true);
    expect(reports.some(report => report.status === 'cancelled')).toBe(true);
  });
});

describe('PATCH /dev/flights/{id}', () => {
  it.each(['2027-01-12', '2027-01-14'])(
    'has changed the board of %s when it answers',
    async date => {
      const api = await createDevApi();

      await api
        .patch(`/dev/flights/NZ101-${date}-departure`)
        .send({ delayMinutes: 30, gate: '15' });

      const { body } = await api
        .get('/flights')
        .query({ direction: 'departure', date, q: 'SQ4281' });
      expect(body.flights).toMatchObject([{ flightIata: 'NZ101', status: 'delayed', gate: '15' }]);
    },
  );

  it('answers 404 for a flight that is not in the timetable', async () => {
    const api = await createDevApi();

    const response = await api.patch('/dev/flights/ZZ1-2027-01-12-departure').send({ gate: '1' });

    expect(response.status).toBe(404);
  });
});
