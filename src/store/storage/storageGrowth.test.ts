import { buildFlight, buildFlightBoard, buildFlightDetail } from '../../../test/builders/flight';
import { buildItinerary } from '../../../test/builders/journey';
import { buildBooking, buildLateReturnFlight } from '../../../test/builders/parking';
import { buildSignedInState } from '../../../test/builders/user';
import { createJourneyServices } from '../../../test/createJourneyServices';
import { startTestRuntime } from '../../../test/startTestRuntime';
import { addDaysToDateKey } from '../../lib';
import { refreshBoard, refreshFlight } from '../flights/flightsThunks';
import { activateItinerary } from '../trips/tripsThunks';

const FIRST_DATE = '2027-01-12';
const TRIP_INTERVAL_DAYS = 7;
const SIMULATION_TIMEOUT_MS = 240_000;
const BOARD_ROW_COUNT = 250;
/** Android reads a stored value through a cursor window of this size. */
const ANDROID_VALUE_LIMIT_BYTES = 2 * 1024 * 1024;

function buildBoard({ date, direction }, rowCount) {
  const flights = Array.from({ length: rowCount }, (_, index) =>
    buildFlight({
      direction,
      flightIata: `NZ${1000 + index}`,
      codeshareIatas: [`UA${6000 + index}`, `SQ${4000 + index}`],
      scheduled: `${date}T14:00:00+13:00`,
    }),
  );
  return buildFlightBoard({ date, direction, flights });
}

/** A member's phone. The server echoes its trips, so only the app's own pruning removes them. */
function createPhone() {
  const services = createJourneyServices([]);
  const bookings = [];
  services.http.on('GET /bookings', { bookings });

  /** Launches the app, browses four days of boards, and plans and parks for a flight in two days. */
  async function planTrip(tripIndex, rowCount) {
    const today = addDaysToDateKey(FIRST_DATE, tripIndex * TRIP_INTERVAL_DAYS);
    const flight = buildFlightDetail({ scheduled: `${addDaysToDateKey(today, 2)}T14:00:00+13:00` });
    const exitAt = `${addDaysToDateKey(today, 4)}T10:00:00+13:00`;
    bookings.push(
      buildBooking({ id: `booking-${today}`, exitAt, returnFlight: buildLateReturnFlight() }),
    );
    services.clock.set(`${today}T09:00:00+13:00`);
    services.http
      .on('GET /flights', ({ params }) => buildBoard(params, rowCount))
      .on(`GET /flights/${flight.id}`, flight);

    const runtime = await startTestRuntime({ services, preloadedState: buildSignedInState() });
    const { dispatch, getState } = runtime.store;
    const listTrips = () => ({
      follows: Object.values(getState().trips.follows),
      itineraries: Object.values(getState().trips.itineraries),
    });
    services.http
      .on('POST /follows/merge', listTrips)
      .on('GET /follows', listTrips)
      .on('GET /itineraries', listTrips)
      .on(`PUT /follows/${flight.id}`, null)
      .on(`PUT /itineraries/${flight.id}`, null);
    for (const dayOffset of [0, 1, 2, 3]) {
      for (const direction of ['departure', 'arrival']) {
        await dispatch(refreshBoard({ direction, date: addDaysToDateKey(today, dayOffset) }));
      }
    }
    await dispatch(refreshFlight(flight.id));
    dispatch(activateItinerary(buildItinerary({ flight, startLat: -36.8 - tripIndex / 1000 })));
    await runtime.refreshInBackground();
    runtime.stop();
    services.notifications.deliverDueNotifications();
    return getState();
  }

  function measureBytes() {
    const entries = [...services.storage.items];
    return Object.fromEntries(entries.map(([key, value]) => [key, Buffer.byteLength(value)]));
  }

  return { planTrip, measureBytes };
}

describe('after a year of weekly trips', () => {
  let state;
  let monthBytes;
  let yearBytes;

  beforeAll(async () => {
    const phone = createPhone();
    for (let tripIndex = 0; tripIndex <= 52; tripIndex += 1) {
      const isMeasured = tripIndex === 4 || tripIndex === 52;
      // Short boards between the two measurements keep the test fast.
      state = await phone.planTrip(tripIndex, isMeasured ? BOARD_ROW_COUNT : 3);
      if (tripIndex === 4) monthBytes = phone.measureBytes();
    }
    yearBytes = phone.measureBytes();
  }, SIMULATION_TIMEOUT_MS);

  const sumBytes = bytesByKey => Object.values(bytesByKey).reduce((sum, bytes) => sum + bytes, 0);

  it('storage is within 10% of its size after a month', () => {
    expect(sumBytes(yearBytes)).toBeLessThan(sumBytes(monthBytes) * 1.1);
  });

  it('the largest value is under 60% of what Android can read', () => {
    expect(Math.max(...Object.values(yearBytes))).toBeLessThan(ANDROID_VALUE_LIMIT_BYTES * 0.6);
  });

  it('only the boards of today, tomorrow and the last two opened remain', () => {
    expect(Object.values(state.flights.boardsByKey).map(({ date }) => date)).toEqual([
      ...['2028-01-11', '2028-01-11', '2028-01-12', '2028-01-12'],
      ...['2028-01-14', '2028-01-14'],
    ]);
  });

  it('only the flights of those boards and of the last three trips remain', () => {
    expect(Object.keys(state.flights.flightsById)).toHaveLength(1503);
  });

  it('only the current follow remains', () => {
    expect(Object.keys(state.trips.follows)).toEqual(['NZ101-2028-01-13-departure']);
  });

  it('only the itineraries of the last week remain', () => {
    expect(Object.keys(state.trips.itineraries)).toEqual([
      'NZ101-2028-01-06-departure',
      'NZ101-2028-01-13-departure',
    ]);
  });

  it('no uploaded edit remains', () => {
    expect(state.sync.queue).toEqual([]);
  });

  it('40 travel times remain', () => {
    expect(state.travelTimes.entries).toHaveLength(40);
  });

  it('only the current follow has an alert baseline', () => {
    expect(Object.keys(state.notifications.history.baselinesByFlightId)).toEqual([
      'NZ101-2028-01-13-departure',
    ]);
  });

  it('only the unexpired alert id remains', () => {
    expect(Object.values(state.notifications.history.expiryByAlertId)).toEqual([
      '2028-01-15T10:00:00+13:00',
    ]);
  });
});

it('forgets a booking that the server no longer lists', async () => {
  const services = createJourneyServices([]);
  services.http.on('GET /bookings', { bookings: [buildBooking({ id: 'older' })] });
  const runtime = await startTestRuntime({ services, preloadedState: buildSignedInState() });
  await runtime.refreshInBackground();
  services.http.on('GET /bookings', { bookings: [buildBooking({ id: 'newer' })] });

  await runtime.refreshInBackground();

  expect(Object.keys(runtime.store.getState().parking.bookingsById)).toEqual(['newer']);
});
