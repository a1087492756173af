import { screen } from '@testing-library/react-native';

import { buildFlight, buildFlightDetail, buildFlightsState } from '../../../test/builders/flight';
import { buildItinerary } from '../../../test/builders/journey';
import { createTestServices } from '../../../test/createTestServices';
import { buildProblem } from '../../../test/FakeHttpServer';
import { renderApp } from '../../../test/renderApp';
import { selectIsFollowing, selectItinerary } from '../../store/trips/tripsSelectors';

const FLIGHT_ID = 'NZ101-2027-01-12-departure';
const PLANNED_TRIPS = {
  follows: {
    [FLIGHT_ID]: { flightId: FLIGHT_ID, notify: true, createdAt: '2027-01-11T20:00:00Z' },
  },
  itineraries: { [FLIGHT_ID]: buildItinerary() },
  rememberedSettings: {},
  recentStartPoints: [],
  codeshares: {},
};

const GATE_CHANGE = {
  id: 1,
  occurredAt: '2027-01-12T08:05:00+13:00',
  field: 'gate',
  previousValue: '8',
  value: '12',
};

async function renderDetail(overrides, preloadedState) {
  const detail = buildFlightDetail(overrides);
  const services = createTestServices();
  services.http.on(`GET /flights/${detail.id}`, detail);
  const result = await renderApp({
    services,
    preloadedState,
    route: 'FlightDetail',
    params: { flightId: detail.id },
  });
  await screen.findByRole('heading', { name: 'Status history' });
  return result;
}

it('follows the flight', async () => {
  const { store, user } = await renderDetail();

  await user.press(screen.getByRole('switch', { name: 'Follow this flight' }));

  expect(selectIsFollowing(store.getState(), FLIGHT_ID)).toBe(true);
});

it('keeps a planned journey when the unfollow is not confirmed', async () => {
  const { store, user } = await renderDetail({}, { trips: PLANNED_TRIPS });

  await user.press(screen.getByRole('switch', { name: 'Follow this flight' }));
  await user.press(await screen.findByRole('button', { name: 'Keep following' }));

  expect(selectItinerary(store.getState(), FLIGHT_ID)).toBeDefined();
});

it('unfollows a planned flight once confirmed', async () => {
  const { store, user } = await renderDetail({}, { trips: PLANNED_TRIPS });

  await user.press(screen.getByRole('switch', { name: 'Follow this flight' }));
  await user.press(await screen.findByRole('button', { name: 'Unfollow and delete plan' }));

  expect(selectIsFollowing(store.getState(), FLIGHT_ID)).toBe(false);
});

it.each([
  ['Plan journey', {}],
  ['Plan pick-up', { direction: 'arrival' }],
  ['Plan pick-up', { direction: 'arrival', status: 'landed', actual: '2027-01-12T09:35:00+13:00' }],
  ['Find another flight', { status: 'cancelled' }],
])('offers "%s" for %j', async (name, overrides) => {
  await renderDetail(overrides);

  expect(screen.getByRole('button', { name })).toBeVisible();
});

it('offers no plan for a flight that has departed', async () => {
  await renderDetail({ status: 'active', actual: '2027-01-12T14:05:00+13:00' });

  expect(screen.queryByRole('button', { name: 'Plan journey' })).toBeNull();
});

it('lists the status history', async () => {
  await renderDetail({ statusHistory: [GATE_CHANGE] });

  expect(screen.getByText('Gate changed to 12')).toBeVisible();
});

it('ends the status history with the original schedule', async () => {
  await renderDetail({ statusHistory: [GATE_CHANGE] });

  expect(screen.getByText('Scheduled for 14:00')).toBeVisible();
});

it('gives the age of a stale cached flight while its refresh is pending', async () => {
  const services = createTestServices();
  services.clock.set('2027-01-12T09:51:00+13:00');
  services.http.on(`GET /flights/${FLIGHT_ID}`, () => new Promise(() => {}));

  await renderApp({
    services,
    preloadedState: { flights: buildFlightsState([buildFlight()]) },
    route: 'FlightDetail',
    params: { flightId: FLIGHT_ID },
  });

  // The tag, and the line that ends the screen.
  expect(await screen.findAllByText('Last updated 09:41')).toHaveLength(2);
});

it('shares the flight through the system sheet', async () => {
  const { services, user } = await renderDetail();
  const share = jest.spyOn(services.share, 'share');

  await user.press(screen.getByRole('button', { name: 'Share flight' }));

  expect(share).toHaveBeenCalledWith(expect.objectContaining({ title: 'NZ101 to Sydney' }));
});

it.each([400, 404])('explains a link to a flight that the server answers with %i', async status => {
  const services = createTestServices();
  services.http.on('GET /flights/XX1', buildProblem(status, 'flight_not_found'));

  await renderApp({ services, route: 'FlightDetail', params: { flightId: 'XX1' } });

  expect(await screen.findByRole('heading', { name: 'We can’t find that flight' })).toBeVisible();
});

it('stops loading when the device is offline with nothing saved', async () => {
  const services = createTestServices();
  services.connectivity.isOnline.set(false);

  await renderApp({ services, route: 'FlightDetail', params: { flightId: FLIGHT_ID } });

  expect(await screen.findByText('We couldn’t load this flight')).toBeOnTheScreen();
});
