import fc from 'fast-check';

import { buildFlight, buildFlightBoard, buildFlightDetail } from '../../../test/builders/flight';
import { NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { startTestRuntime } from '../../../test/startTestRuntime';
import { addDaysToDateKey } from '../../lib';
import { appForegrounded } from '../device/deviceSlice';
import { flightEventReceived } from '../events/eventActions';
import { followFlight } from '../trips/tripsThunks';
import { mergeBoard, mergeFlightDetail, mergeFlightEvent } from './flightCache';
import {
  selectBoardFlights,
  selectFeedUpdatedAt,
  selectFlightById,
  selectFlightHistory,
} from './flightsSelectors';
import { refreshBoard, refreshFlight } from './flightsThunks';

const FLIGHT_ID = 'NZ101-2027-01-12-departure';
const TODAY_DEPARTURES = { direction: 'departure', date: '2027-01-12' };
const REGATED = { gate: '15', updatedAt: '2027-01-12T09:42:00+13:00' };

async function startWithBoard() {
  const runtime = await startTestRuntime();
  await receiveBoard(runtime, buildFlightBoard());
  return runtime;
}

function receiveBoard({ services, store }, board) {
  services.http.on('GET /flights', board);
  return store.dispatch(refreshBoard({ direction: board.direction, date: board.date }));
}

function receiveDetail({ services, store }, detail) {
  services.http.on(`GET /flights/${detail.id}`, detail);
  return store.dispatch(refreshFlight(detail.id));
}

function listBoardNumbers(store) {
  return selectBoardFlights(store.getState(), TODAY_DEPARTURES).map(flight => flight.flightIata);
}

describe('merging', () => {
  it('keeps the object of an unchanged flight', async () => {
    const runtime = await startWithBoard();
    const cachedFlight = selectFlightById(runtime.store.getState(), FLIGHT_ID);

    await receiveBoard(runtime, buildFlightBoard({ feedUpdatedAt: '2027-01-12T09:42:00+13:00' }));

    expect(selectFlightById(runtime.store.getState(), FLIGHT_ID)).toBe(cachedFlight);
  });

  it('ignores a board response that is older than an event', async () => {
    const runtime = await startWithBoard();
    runtime.store.dispatch(flightEventReceived(buildFlightDetail(REGATED)));

    await receiveBoard(runtime, buildFlightBoard());

    expect(selectFlightById(runtime.store.getState(), FLIGHT_ID).gate).toBe('15');
  });

  it('ignores the rows of a board from an earlier poll', async () => {
    const runtime = await startWithBoard();

    await receiveBoard(
      runtime,
      buildFlightBoard({ flights: [], feedUpdatedAt: '2027-01-12T09:40:00+13:00' }),
    );

    expect(listBoardNumbers(runtime.store)).toEqual(['NZ101']);
  });

  it('keeps the board when a refresh fails', async () => {
    const { services, store } = await startWithBoard();
    services.http.on('GET /flights', NETWORK_ERROR);

    await store.dispatch(refreshBoard(TODAY_DEPARTURES));

    expect(listBoardNumbers(store)).toEqual(['NZ101']);
  });

  it('inserts a new flight from an event in time order', async () => {
    const { store } = await startWithBoard();
    const event = buildFlightDetail({
      flightIata: 'QF140',
      scheduled: '2027-01-12T11:00:00+13:00',
    });

    store.dispatch(flightEventReceived(event));

    expect(listBoardNumbers(store)).toEqual(['QF140', 'NZ101']);
  });

  it('adds no second row for an event under a codeshare number', async () => {
    const { store } = await startWithBoard();
    const event = buildFlightDetail({ flightIata: 'SQ4281', codeshareIatas: ['NZ101'] });

    store.dispatch(flightEventReceived(event));

    expect(listBoardNumbers(store)).toEqual(['NZ101']);
  });

  it('does not store an event for a board that is not cached', async () => {
    const { store } = await startTestRuntime();

    store.dispatch(flightEventReceived(buildFlightDetail()));

    expect(selectFlightById(store.getState(), FLIGHT_ID)).toBeUndefined();
  });

  it('takes the history of an opened flight from an event', async () => {
    const runtime = await startTestRuntime();
    await receiveDetail(runtime, buildFlightDetail());
    const statusHistory = [{ id: 7, field: 'gate', previousValue: '12', value: '15' }];

    runtime.store.dispatch(flightEventReceived(buildFlightDetail({ ...REGATED, statusHistory })));

    expect(selectFlightHistory(runtime.store.getState(), FLIGHT_ID)).toEqual(statusHistory);
  });

  it('dates a flight by the later of its board and its detail', async () => {
    const runtime = await startWithBoard();

    await receiveDetail(runtime, buildFlightDetail({ feedUpdatedAt: '2027-01-11T20:00:00Z' }));

    expect(selectFeedUpdatedAt(runtime.store.getState(), FLIGHT_ID)).toBe(
      '2027-01-12T09:41:00+13:00',
    );
  });

  it('holds the newest version after any order of boards, details and events', () => {
    const merges = [
      (cache, fields) => mergeBoard(cache, buildFlightBoard({ flights: [buildFlight(fields)] })),
      (cache, fields) => mergeFlightDetail(cache, buildFlightDetail(fields)),
      (cache, fields) => mergeFlightEvent(cache, buildFlightDetail(fields)),
    ];
    const deliveriesArbitrary = fc.array(fc.tuple(fc.constantFrom(...merges), fc.nat(20)), {
      minLength: 1,
    });

    fc.assert(
      fc.property(deliveriesArbitrary, deliveries => {
        const cache = { flightsById: {}, boardsByKey: {}, detailsById: {} };
        mergeBoard(cache, buildFlightBoard({ flights: [] }));
        for (const [merge, version] of deliveries) {
          merge(cache, { gate: String(version), updatedAt: new Date(version).toJSON() });
        }
        const newestVersion = Math.max(...deliveries.map(([, version]) => version));
        expect(cache.flightsById[FLIGHT_ID].gate).toBe(String(newestVersion));
      }),
      { seed: 2027 },
    );
  });
});

describe('storage', () => {
  it('restores a board after a restart', async () => {
    const firstRuntime = await startWithBoard();
    await firstRuntime.flushStorage();
    firstRuntime.stop();

    const { store } = await startTestRuntime({ services: firstRuntime.services });

    expect(listBoardNumbers(store)).toEqual(['NZ101']);
  });

  it('deletes yesterday’s flights', async () => {
    const { services, store } = await startWithBoard();
    services.clock.set('2027-01-13T00:01:00+13:00');

    store.dispatch(appForegrounded());

    expect(store.getState().flights.flightsById).toEqual({});
  });

  it('keeps a followed flight after its board is deleted', async () => {
    const { services, store } = await startWithBoard();
    store.dispatch(followFlight(FLIGHT_ID));
    services.clock.set('2027-01-13T00:01:00+13:00');

    store.dispatch(appForegrounded());

    expect(Object.keys(store.getState().flights.flightsById)).toEqual([FLIGHT_ID]);
  });

  it('keeps today’s board and the two later boards fetched last', async () => {
    const runtime = await startWithBoard();

    for (const date of ['2027-01-20', '2027-01-16', '2027-01-18']) {
      await receiveBoard(runtime, buildFlightBoard({ date, flights: [] }));
    }

    expect(Object.keys(runtime.store.getState().flights.boardsByKey)).toEqual([
      '2027-01-12-departure',
      '2027-01-16-departure',
      '2027-01-18-departure',
    ]);
  });

  it('holds two days of opened flights after a year of daily use', async () => {
    const runtime = await startTestRuntime();

    for (let dayIndex = 0; dayIndex < 365; dayIndex += 1) {
      const date = addDaysToDateKey('2027-01-12', dayIndex);
      const flight = buildFlight({ scheduled: `${date}T14:00:00+12:00` });
      runtime.services.clock.set(flight.scheduled);
      await receiveBoard(runtime, buildFlightBoard({ date, flights: [flight] }));
      await receiveDetail(runtime, buildFlightDetail(flight));
    }

    expect(Object.keys(runtime.store.getState().flights.flightsById)).toEqual([
      'NZ101-2028-01-10-departure',
      'NZ101-2028-01-11-departure',
    ]);
  });
});
