import { waitFor } from '@testing-library/react-native';

import { buildFlight, buildFlightsState } from '../../../test/builders/flight';
import { buildItinerary } from '../../../test/builders/journey';
import {
  BOOKING_ID,
  buildBooking,
  buildLateReturnFlight,
  buildPendingBooking,
  buildPendingPayment,
  PARKING_CATALOGUE,
} from '../../../test/builders/parking';
import { buildSignedInState } from '../../../test/builders/user';
import { createTestServices } from '../../../test/createTestServices';
import { buildProblem, NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { startTestRuntime } from '../../../test/startTestRuntime';
import { signOut } from '../session/sessionThunks';
import { selectIsFollowing } from '../trips/tripsSelectors';
import {
  selectBookings,
  selectConfirmedBookingForItinerary,
  selectParkingCatalogue,
} from './parkingSelectors';
import { refreshBookings } from './parkingThunks';
import { checkPayment } from './paymentThunks';

const CONFIRM_ROUTE = `POST /bookings/${BOOKING_ID}/confirm`;
const EXTENSION_PAYMENT = buildPendingPayment({ extendedExitAt: '2027-01-24T01:00:00+13:00' });

async function startWithBookings(...bookings) {
  const services = createTestServices();
  services.http.on('GET /bookings', { bookings });
  const runtime = await startTestRuntime({ services, preloadedState: buildSignedInState() });
  await runtime.store.dispatch(refreshBookings());
  return { ...runtime, http: services.http };
}

it('loads the catalogue at start-up, before Parking is opened', async () => {
  const services = createTestServices();
  services.http.on('GET /parking/products', PARKING_CATALOGUE);

  const { store } = await startTestRuntime({ services });

  await waitFor(() => expect(selectParkingCatalogue(store.getState())).toEqual(PARKING_CATALOGUE));
});

describe('checkPayment', () => {
  const processingPayment = buildPendingPayment({ isProcessing: true });

  it.each([
    ['paid', buildBooking()],
    ['unpaid', buildPendingBooking()],
    ['processing', buildPendingBooking({ pendingPayment: processingPayment })],
    ['declined', buildProblem(402, 'payment_declined')],
    ['expired', buildProblem(404, 'not_found')],
    ['unknown', NETWORK_ERROR],
  ])('reports %s', async (expectedStatus, response) => {
    const { store, http } = await startWithBookings(buildPendingBooking());
    http.on(CONFIRM_ROUTE, response);

    expect(await store.dispatch(checkPayment(BOOKING_ID, buildPendingPayment()))).toBe(
      expectedStatus,
    );
  });

  it('reports an extension that was dropped as expired', async () => {
    const { store, http } = await startWithBookings(buildBooking());
    http.on(CONFIRM_ROUTE, buildBooking());

    expect(await store.dispatch(checkPayment(BOOKING_ID, EXTENSION_PAYMENT))).toBe('expired');
  });

  it('removes a declined booking', async () => {
    const { store, http } = await startWithBookings(buildPendingBooking());
    http.on(CONFIRM_ROUTE, buildProblem(402, 'payment_declined'));

    await store.dispatch(checkPayment(BOOKING_ID, buildPendingPayment()));

    expect(selectBookings(store.getState())).toEqual([]);
  });

  it('keeps a booking whose extension was declined', async () => {
    const { store, http } = await startWithBookings(
      buildBooking({ pendingPayment: EXTENSION_PAYMENT }),
    );
    http.on(CONFIRM_ROUTE, buildProblem(402, 'payment_declined'));

    await store.dispatch(checkPayment(BOOKING_ID, EXTENSION_PAYMENT));

    expect(selectBookings(store.getState())).toEqual([buildBooking()]);
  });
});

describe('the booking cache', () => {
  it('ignores a list that was requested before a booking changed', async () => {
    const { store, http } = await startWithBookings(buildPendingBooking());
    let sendStaleList;
    http.on('GET /bookings', () => new Promise(resolve => (sendStaleList = resolve)));
    http.on(CONFIRM_ROUTE, buildBooking());
    const refresh = store.dispatch(refreshBookings());
    await waitFor(() => expect(sendStaleList).toBeDefined());

    await store.dispatch(checkPayment(BOOKING_ID, buildPendingPayment()));
    sendStaleList({ bookings: [buildPendingBooking()] });
    await refresh;

    expect(selectBookings(store.getState())).toMatchObject([{ state: 'confirmed' }]);
  });

  it('keeps the same objects after a refresh that changes nothing', async () => {
    const { store } = await startWithBookings(buildBooking());
    const bookings = selectBookings(store.getState());

    await store.dispatch(refreshBookings());

    expect(selectBookings(store.getState())).toBe(bookings);
  });

  it('survives an offline restart', async () => {
    const { services, flushStorage, stop } = await startWithBookings(buildBooking());
    await flushStorage();
    stop();
    services.connectivity.isOnline.set(false);

    const { store } = await startTestRuntime({ services });

    expect(selectBookings(store.getState())).toMatchObject([{ code: 'K7M2-9QXD' }]);
  });

  it('is cleared on sign-out', async () => {
    const { store } = await startWithBookings(buildBooking());

    await store.dispatch(signOut());

    expect(selectBookings(store.getState())).toEqual([]);
  });
});

describe('selectConfirmedBookingForItinerary', () => {
  const flight = buildFlight();

  async function selectBookingOfFlight(booking) {
    const { store } = await startWithBookings({ ...booking, flightId: flight.id });
    const state = { ...store.getState(), flights: buildFlightsState([flight]) };
    return selectConfirmedBookingForItinerary(state, buildItinerary({ flight }));
  }

  it('finds a booking that was made for the flight before the itinerary existed', async () => {
    expect(await selectBookingOfFlight(buildBooking())).toMatchObject({ id: BOOKING_ID });
  });

  it.each(['pending', 'refunded'])('ignores a %s booking', async state => {
    expect(await selectBookingOfFlight(buildBooking({ state }))).toBeUndefined();
  });
});

describe('a return flight', () => {
  const returnFlight = buildLateReturnFlight();

  it('is followed once its booking is paid', async () => {
    const { store, http } = await startWithBookings(buildPendingBooking({ returnFlight }));
    http.on(CONFIRM_ROUTE, buildBooking({ returnFlight }));

    await store.dispatch(checkPayment(BOOKING_ID, buildPendingPayment()));

    expect(selectIsFollowing(store.getState(), returnFlight.id)).toBe(true);
  });

  it('is not followed again when another device loads the booking', async () => {
    const { store } = await startWithBookings(buildBooking({ returnFlight }));

    expect(selectIsFollowing(store.getState(), returnFlight.id)).toBe(false);
  });
});
