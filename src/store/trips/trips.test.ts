import { buildFlightDetail } from '../../../test/builders/flight';
import { buildItinerary, buildOutletVisit, parseTime } from '../../../test/builders/journey';
import { buildTravelTime, createJourneyServices } from '../../../test/createJourneyServices';
import { NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { startTestRuntime } from '../../../test/startTestRuntime';
import { readStoredSlice, writeStoredSlice } from '../../../test/storedState';
import { createItinerary, getStartPoint } from '../../domain/journey';
import { flightEventReceived } from '../events/eventActions';
import { refreshFlight } from '../flights/flightsThunks';
import { signedOut } from '../session/sessionActions';
import { selectJourney } from './journeySelectors';
import { refreshTrips } from './refreshThunks';
import { codeshareChosen } from './tripsSlice';
import {
  activateItinerary,
  addOutletToJourney,
  editItinerary,
  unfollowFlight,
} from './tripsThunks';

const FLIGHT_ID = 'NZ101-2027-01-12-departure';
const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** `itinerary` null starts without a journey. */
async function startJourney({ itinerary = buildItinerary(), clockTime = '09:41' } = {}) {
  const services = createJourneyServices();
  services.clock.set(parseTime(clockTime));
  const runtime = await startTestRuntime({ services });
  await runtime.store.dispatch(refreshFlight(FLIGHT_ID));
  if (itinerary) runtime.store.dispatch(activateItinerary(itinerary));
  await runtime.store.dispatch(refreshTrips());

  return {
    ...runtime,
    getTrips: () => runtime.store.getState().trips,
    getJourney: () => selectJourney(runtime.store.getState(), FLIGHT_ID, services.clock.now()),
    countRequests: route => services.http.getRequests(route).length,
  };
}

describe('saving a journey', () => {
  it('follows its flight', async () => {
    const { getTrips } = await startJourney();

    expect(Object.keys(getTrips().follows)).toEqual([FLIGHT_ID]);
  });

  it('remembers the start point, mode and buffer', async () => {
    const itinerary = buildItinerary({ mode: 'transit', bufferMin: 25 });

    const { getTrips } = await startJourney({ itinerary });

    expect(getTrips().rememberedSettings).toMatchObject({
      startLabel: '12 Queen Street, Auckland Central, Auckland',
      mode: 'transit',
      bufferMin: 25,
    });
  });

  it('does not remember the coordinates of a device position', async () => {
    const itinerary = buildItinerary({ startPrecision: 'position' });

    const { getTrips } = await startJourney({ itinerary });

    expect(getTrips()).toMatchObject({
      rememberedSettings: { startLat: null, startPrecision: 'position' },
      recentStartPoints: [],
    });
  });

  it('advances updatedAt with each edit, even on a stopped clock', async () => {
    const { store, getTrips } = await startJourney();

    store.dispatch(editItinerary(FLIGHT_ID, itinerary => ({ ...itinerary, bufferMin: 30 })));

    expect(getTrips().itineraries[FLIGHT_ID].updatedAt).toBe('2027-01-11T20:41:00.001Z');
  });

  it('survives a restart without a network', async () => {
    const { services, flushStorage, stop } = await startJourney();
    await flushStorage();
    stop();
    services.connectivity.isOnline.set(false);

    const { store } = await startTestRuntime({ services });

    expect(selectJourney(store.getState(), FLIGHT_ID, parseTime('09:45'))?.leaveBy).toEqual(
      parseTime('11:20'),
    );
  });
});

describe('travel minutes', () => {
  it('are requested for the time of arrival at the airport', async () => {
    const { services } = await startJourney();

    expect(services.http.getRequests('POST /travel-times').at(-1)?.body).toEqual({
      lat: -36.8446,
      lng: 174.7668,
      mode: 'drive',
      terminal: 'I',
      arriveAt: '2027-01-11T23:00:00.000Z',
    });
  });

  it('are requested again when a delay moves the trip', async () => {
    const { store, services, getJourney } = await startJourney();
    services.http.on('POST /travel-times', buildTravelTime({ durationMinutes: 70 }));
    const estimated = parseTime('18:00').toISOString();

    store.dispatch(
      flightEventReceived(
        buildFlightDetail({ estimated, updatedAt: parseTime('09:42').toISOString() }),
      ),
    );
    await jest.advanceTimersByTimeAsync(1);

    expect(getJourney()?.timeline[0].minutes).toBe(70);
  });

  it.each([
    ['the server is unreachable', NETWORK_ERROR],
    [
      'routing fails',
      buildTravelTime({ durationMinutes: 25, source: 'estimate', isFallback: true }),
    ],
  ])('keep the last known value as an estimate when %s', async (_, response) => {
    const { store, services, getJourney } = await startJourney();
    services.http.on('POST /travel-times', response);

    await store.dispatch(refreshTrips());

    expect(getJourney()?.timeline[0]).toMatchObject({ minutes: 40, basis: 'lastKnown' });
  });

  it('use the typical duration when routing fails and none is known', async () => {
    const { store, services, getJourney } = await startJourney({ itinerary: null });
    const fallback = buildTravelTime({ durationMinutes: 25, source: 'estimate', isFallback: true });
    services.http.on('POST /travel-times', fallback);

    store.dispatch(activateItinerary(buildItinerary()));
    await store.dispatch(refreshTrips());

    expect(getJourney()?.timeline[0]).toMatchObject({ minutes: 25, basis: 'typical' });
  });

  it("reuse another flight's value for the same route while offline", async () => {
    const { store, services } = await startJourney();
    const laterFlight = buildFlightDetail({ flightIata: 'NZ105' });
    services.http.on(`GET /flights/${laterFlight.id}`, laterFlight);
    await store.dispatch(refreshFlight(laterFlight.id));
    services.connectivity.isOnline.set(false);
    const now = services.clock.now();

    store.dispatch(
      activateItinerary(createItinerary('id', laterFlight, getStartPoint(buildItinerary()), now)),
    );

    expect(selectJourney(store.getState(), laterFlight.id, now)?.timeline[0]).toMatchObject({
      minutes: 40,
      source: 'estimate',
    });
  });
});

describe('polling', () => {
  async function countRequestsIn(minutes, route, options) {
    const { services, countRequests } = await startJourney(options);
    if (options?.isBackground) services.appState.isInForeground.set(false);
    const initialCount = countRequests(route);
    await jest.advanceTimersByTimeAsync(minutes * MINUTE_MS + 100);
    return countRequests(route) - initialCount;
  }

  it('refetches a followed flight every minute', async () => {
    expect(await countRequestsIn(3, `GET /flights/${FLIGHT_ID}`)).toBe(3);
  });

  it.each(['POST /travel-times', 'GET /screening'])(
    'repeats %s every five minutes from three hours before leave-by',
    async route => {
      expect(await countRequestsIn(10, route, { clockTime: '08:20' })).toBe(2);
    },
  );

  it('does not refetch traffic earlier than that', async () => {
    expect(await countRequestsIn(10, 'POST /travel-times', { clockTime: '08:19' })).toBe(0);
  });

  it('stops in the background', async () => {
    expect(await countRequestsIn(10, `GET /flights/${FLIGHT_ID}`, { isBackground: true })).toBe(0);
  });
});

describe('ending a trip', () => {
  async function refreshJourneyAt(instant) {
    const app = await startJourney();
    app.store.dispatch(codeshareChosen({ flightId: FLIGHT_ID, codeshareIata: 'SQ4281' }));
    app.services.clock.set(instant);
    await app.store.dispatch(refreshTrips());
    return app;
  }

  it('removes the follow 24 hours after the flight', async () => {
    const { getTrips } = await refreshJourneyAt('2027-01-13T14:00:00+13:00');

    expect(getTrips().follows).toEqual({});
  });

  it('keeps the journey as expired 24 hours after the flight', async () => {
    const { getJourney } = await refreshJourneyAt('2027-01-13T14:00:00+13:00');

    expect(getJourney()?.state).toBe('expired');
  });

  it.each(['itineraries', 'codeshares'])('empties %s a week after the flight', async key => {
    const { getTrips } = await refreshJourneyAt('2027-01-19T14:00:00+13:00');

    expect(getTrips()[key]).toEqual({});
  });

  it('deletes the journey when its flight is unfollowed', async () => {
    const { store, getTrips } = await startJourney();

    store.dispatch(unfollowFlight(FLIGHT_ID));

    expect(getTrips().itineraries).toEqual({});
  });

  it('leaves no address or position on the device after sign-out', async () => {
    const { store } = await startJourney();

    store.dispatch(signedOut());

    const { trips, travelTimes } = store.getState();
    expect(JSON.stringify([trips, travelTimes])).not.toMatch(/Queen Street|174\.7668/);
  });
});

it('starts a draft when an outlet is added without a journey', async () => {
  const { store, getJourney } = await startJourney({ itinerary: null });

  store.dispatch(addOutletToJourney(FLIGHT_ID, buildOutletVisit()));

  expect(getJourney()).toMatchObject({
    state: 'draft',
    timeline: expect.arrayContaining([expect.objectContaining({ label: 'Harbour Roast' })]),
  });
});

it('opens trips that version 1 of the slice stored', async () => {
  const { services, flushStorage, stop } = await startJourney();
  stop();
  await flushStorage();
  const { follows, itineraries, rememberedSettings, recentStartPoints } = readStoredSlice(
    services.storage,
    'godwit:trips',
  );
  const storedTrips = { follows, itineraries, rememberedSettings, recentStartPoints };
  writeStoredSlice(services.storage, 'godwit:trips', { ...storedTrips, _persist: { version: 1 } });

  const { store } = await startTestRuntime({ services });

  expect(store.getState().trips).toEqual({
    ...storedTrips,
    codeshares: {},
    _persist: { version: 2, rehydrated: true },
  });
});
