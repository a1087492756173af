import { screen } from '@testing-library/react-native';

import { buildFlight, buildFlightBoard } from '../../../test/builders/flight';
import { buildArrival, buildItinerary, parseTime } from '../../../test/builders/journey';
import { buildOutlet } from '../../../test/builders/outlet';
import { buildBooking, PARKING_CATALOGUE } from '../../../test/builders/parking';
import { buildOffer, buildRewards } from '../../../test/builders/rewards';
import { signInTestUser } from '../../../test/builders/user';
import { createJourneyServices } from '../../../test/createJourneyServices';
import { createTestServices } from '../../../test/createTestServices';
import { renderApp } from '../../../test/renderApp';
import { startTestRuntime } from '../../../test/startTestRuntime';
import { listPaths, readStoredSlice, replaceStoredValue } from '../../../test/storedState';
import { refreshBoard } from '../flights/flightsThunks';
import { reconcileNotifications } from '../notifications/reconcileNotifications';
import { refreshOutlets } from '../outlets/outletsThunks';
import { refreshParkingCatalogue } from '../parking/parkingThunks';
import { refreshOffers, refreshRewards } from '../rewards/rewardsThunks';
import { activateItinerary, followFlight } from '../trips/tripsThunks';

const DEPARTURE_ID = buildFlight().id;
const ARRIVAL_ID = buildArrival().id;
const TRIPS_KEY = 'godwit:trips';
const OTHER_KEYS = [
  ...['airport', 'flights', 'notifications', 'outlets', 'parking', 'rewards', 'session'],
  ...['settings', 'sync', 'travelTimes'],
].map(name => `godwit:${name}`);
const WRONG_VALUES = [null, 7, 'text', [null], {}];

let intactItems;

/** Stores a member's data in every slice: two follows, and a journey with leave-by 11:20. */
beforeAll(async () => {
  const services = createJourneyServices();
  services.http
    .on('GET /flights', buildFlightBoard())
    .on('GET /outlets', { outlets: [buildOutlet()] })
    .on('GET /parking/products', PARKING_CATALOGUE)
    .on('GET /bookings', { bookings: [buildBooking()] })
    .on('GET /rewards', buildRewards())
    .on('GET /offers', { offers: [buildOffer()] });
  const { store, refreshInBackground, stop } = await startTestRuntime({ services });
  await signInTestUser(store);
  await store.dispatch(refreshBoard({ direction: 'departure', date: '2027-01-12' }));
  store.dispatch(activateItinerary(buildItinerary()));
  store.dispatch(followFlight(ARRIVAL_ID));
  for (const refresh of [refreshOutlets, refreshParkingCatalogue, refreshRewards, refreshOffers]) {
    await store.dispatch(refresh());
  }
  await refreshInBackground();
  stop();
  intactItems = new Map(services.storage.items);
});

/** Offline, so that no response can repair the stored data. */
function createOfflineServices() {
  const services = createTestServices();
  services.connectivity.isOnline.set(false);
  intactItems.forEach((value, key) => services.storage.items.set(key, value));
  return services;
}

async function launchAndStop(services) {
  const { store, flushStorage, stop } = await startTestRuntime({ services });
  await store.dispatch(reconcileNotifications());
  await flushStorage();
  stop();
  const { trips, notifications } = store.getState();
  return {
    followIds: Object.keys(trips.follows),
    itineraryIds: Object.keys(trips.itineraries),
    hasReminderError: notifications.hasDeviceError,
  };
}

/** Launches once for each stored path of `key`, which holds the next of `WRONG_VALUES`. */
async function launchWithEachPathCorrupt(key) {
  const paths = listPaths(readStoredSlice(createOfflineServices().storage, key));
  const launches = [];
  for (const [index, path] of paths.entries()) {
    const services = createOfflineServices();
    const value = WRONG_VALUES[index % WRONG_VALUES.length];
    replaceStoredValue(services.storage, key, path, value);
    launches.push({ path: path.join('.'), value, ...(await launchAndStop(services)) });
  }
  return launches;
}

const INTACT_LAUNCH = {
  followIds: [DEPARTURE_ID, ARRIVAL_ID],
  itineraryIds: [DEPARTURE_ID],
  hasReminderError: false,
};

it('has a corruption test for every stored key', () => {
  expect([...intactItems.keys()].sort()).toEqual([...OTHER_KEYS, TRIPS_KEY].sort());
});

it('restores intact storage unchanged', async () => {
  const services = createOfflineServices();
  services.appState.isInForeground.set(false);
  const keys = [...intactItems.keys()];
  const intactSlices = keys.map(key => readStoredSlice(services.storage, key));

  const { store } = await startTestRuntime({ services });

  expect(keys.map(key => store.getState()[key.split(':')[1]])).toMatchObject(intactSlices);
});

it.each(['{"truncated', '', 'null', '[]', '7', '"text"'])(
  'keeps the trips when every other stored value is %j',
  async value => {
    const services = createOfflineServices();
    OTHER_KEYS.forEach(key => services.storage.items.set(key, value));

    expect(await launchAndStop(services)).toEqual(INTACT_LAUNCH);
  },
);

it.each(OTHER_KEYS)('keeps the trips when any part of %s has the wrong shape', async key => {
  for (const launch of await launchWithEachPathCorrupt(key)) {
    expect(launch).toEqual({ ...launch, ...INTACT_LAUNCH });
  }
});

it('starts and reconciles when any part of the trips has the wrong shape', async () => {
  const launches = await launchWithEachPathCorrupt(TRIPS_KEY);

  expect(launches.filter(launch => launch.hasReminderError)).toEqual([]);
});

it('drops only the corrupt follow', async () => {
  const services = createOfflineServices();
  replaceStoredValue(services.storage, TRIPS_KEY, ['follows', ARRIVAL_ID], 7);

  expect(await launchAndStop(services)).toEqual({ ...INTACT_LAUNCH, followIds: [DEPARTURE_ID] });
});

it('does not calculate leave-by from corrupt travel minutes', async () => {
  const services = createOfflineServices();
  const path = ['entries', '0', 'durationMinutes'];
  replaceStoredValue(services.storage, 'godwit:travelTimes', path, null);

  await launchAndStop(services);

  expect(services.notifications.scheduled.get()[1].triggerAt).toBe(
    parseTime('11:20').toISOString(),
  );
});

it('keeps the trips for the next launch when reading them fails once', async () => {
  const services = createOfflineServices();
  const getItem = jest.spyOn(services.storage, 'getItem').mockRejectedValue(new Error('I/O error'));
  await launchAndStop(services);
  getItem.mockRestore();

  expect(await launchAndStop(services)).toEqual(INTACT_LAUNCH);
});

it.each(WRONG_VALUES.map(value => [value]))(
  'opens Home when every top-level stored value is %j',
  async value => {
    const services = createOfflineServices();
    for (const key of intactItems.keys()) {
      for (const name of Object.keys(readStoredSlice(services.storage, key))) {
        replaceStoredValue(services.storage, key, [name], value);
      }
    }

    await renderApp({ services });

    expect(screen.getByText('Follow a flight to start planning')).toBeOnTheScreen();
  },
);
