import { act, screen } from '@testing-library/react-native';

import { buildFlightDetail } from '../../../test/builders/flight';
import { buildArrival, buildItinerary, parseTime } from '../../../test/builders/journey';
import { buildSignedInState } from '../../../test/builders/user';
import { createDeferred } from '../../../test/createDeferred';
import { createJourneyServices } from '../../../test/createJourneyServices';
import { buildProblem, NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { renderApp } from '../../../test/renderApp';
import { renderJourney } from '../../../test/renderJourney';
import { markStepDone, resetStepMinutes } from '../../domain/journey';
import { codeshareChosen } from '../../store/trips/tripsSlice';
import { followFlight, saveItinerary } from '../../store/trips/tripsThunks';
import * as journeyText from '../journey/journeyText';

const FLIGHT_ID = 'NZ101-2027-01-12-departure';

afterEach(() => jest.restoreAllMocks());

it('opens Flights from the empty state', async () => {
  const { user, navigation } = await renderApp({ services: createJourneyServices() });

  await user.press(screen.getByRole('button', { name: 'Find my flight' }));

  expect(navigation.getCurrentRoute()?.name).toBe('Flights');
});

it('shows the current screening waits', async () => {
  await renderApp({ services: createJourneyServices() });

  expect(await screen.findByText('8 min')).toBeOnTheScreen();
});

it('greets a member by first name', async () => {
  await renderApp({ preloadedState: buildSignedInState({ name: 'Aroha Ngata' }) });

  expect(screen.getByRole('heading', { name: 'Kia ora, Aroha' })).toBeOnTheScreen();
});

it('offers to plan a followed departure', async () => {
  const { user, navigation } = await renderJourney({ itinerary: null, route: null });

  await user.press(screen.getByText('Plan journey'));

  expect(navigation.getCurrentRoute()?.name).toBe('JourneySetup');
});

it('shows leave-by and its countdown on the main card', async () => {
  await renderJourney({ route: null });

  expect(screen.getByRole('button', { name: /NZ101 to Sydney/ })).toHaveTextContent(
    /leave home by11:20in 1 h 39 min/,
  );
});

it('replaces the screening wait once the user is through security', async () => {
  const itinerary = markStepDone(buildItinerary(), 'screening', parseTime('12:20'));

  await renderJourney({ itinerary, route: null, clockTime: '12:25' });

  expect(screen.getByRole('button', { name: /NZ101 to Sydney/ })).toHaveTextContent(/securityDone/);
});

it('does not show "On time" beside the user’s own progress', async () => {
  const itinerary = markStepDone(buildItinerary(), 'screening', parseTime('12:55'));

  await renderJourney({ itinerary, route: null, clockTime: '13:15' });

  expect(screen.queryByText('On time')).toBeNull();
});

it('says that bag drop sets leave-by for a delayed flight', async () => {
  const flight = buildFlightDetail({ estimated: parseTime('16:00').toISOString() });

  await renderJourney({ flight, itinerary: buildItinerary({ hasCheckedBag: true }), route: null });

  expect(screen.getByText('To drop your bag by 12:30')).toBeOnTheScreen();
});

it('lists a followed arrival under the main card', async () => {
  const arrival = buildFlightDetail(buildArrival());
  const services = createJourneyServices([buildFlightDetail(), arrival]);
  const { store } = await renderJourney({ services, route: null });

  await act(async () => store.dispatch(followFlight(arrival.id)));

  expect(await screen.findByRole('button', { name: /^FJ413 from Nadi/ })).toBeOnTheScreen();
});

it('re-renders only the countdown when a minute passes', async () => {
  const { services } = await renderJourney({ route: null });
  // The countdown's parent calls this on each render, and so does a re-render of any ancestor.
  const parentRenderSpy = jest.spyOn(journeyText, 'getLeaveByLabel');

  services.clock.set(parseTime('09:42'));
  await screen.findByText('in 1 h 38 min', {}, { timeout: 30_000 });

  expect(parentRenderSpy).not.toHaveBeenCalled();
});

it('says "Leave now" at leave-by', async () => {
  await renderJourney({ route: null, clockTime: '11:20' });

  expect(screen.getByText('Leave now')).toBeOnTheScreen();
});

it('shows no leave-by time for another follow whose travel time is unknown', async () => {
  const arrival = buildFlightDetail(buildArrival());
  const services = createJourneyServices([buildFlightDetail(), arrival]);
  const { store } = await renderJourney({ services, route: null });
  const pickup = buildItinerary({ flight: arrival, startLat: null, startLng: null });

  await act(async () => store.dispatch(saveItinerary(resetStepMinutes(pickup, 'travel'))));

  expect(await screen.findByRole('button', { name: 'View journey' })).toBeOnTheScreen();
});

describe('the codeshare number that the user searched for', () => {
  async function renderWithCodeshare(overrides) {
    const flight = buildFlightDetail({ codeshareIatas: ['AC6094', 'SQ4281'], ...overrides });
    const { store } = await renderJourney({ flight, route: null });
    await act(async () =>
      store.dispatch(codeshareChosen({ flightId: flight.id, codeshareIata: 'SQ4281' })),
    );
  }

  it('shows on the main card', async () => {
    await renderWithCodeshare({});

    expect(screen.getByRole('button', { name: /NZ101 to Sydney/ })).toHaveTextContent(
      /Also sold as SQ4281/,
    );
  });

  it('shows in the list of follows', async () => {
    await renderWithCodeshare({ status: 'active' });

    expect(screen.getByLabelText(/^NZ101 to Sydney.*Also sold as SQ4281/)).toBeOnTheScreen();
  });

  it('is omitted once the flight is no longer sold under it', async () => {
    await renderWithCodeshare({ codeshareIatas: ['AC6094'] });

    expect(screen.queryByText(/Also sold as/)).toBeNull();
  });
});

describe('a follow whose flight is not cached', () => {
  async function followUncachedFlight(response) {
    const services = createJourneyServices();
    services.http.on(`GET /flights/${FLIGHT_ID}`, response);
    const app = await renderApp({ services });
    await screen.findByText('8 min');
    await act(async () => app.store.dispatch(followFlight(FLIGHT_ID)));
    return app;
  }

  it('shows a placeholder while the flight loads', async () => {
    await followUncachedFlight(() => createDeferred().promise);

    expect(screen.getByRole('progressbar', { name: 'Loading your flight' })).toBeOnTheScreen();
  });

  it('loads on Retry after a network failure', async () => {
    const { user, services } = await followUncachedFlight(NETWORK_ERROR);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    services.http.on(`GET /flights/${FLIGHT_ID}`, buildFlightDetail());

    await user.press(retryButton);

    expect(await screen.findByText('NZ101 to Sydney')).toBeOnTheScreen();
  });

  it('offers no Retry when the server has no such flight', async () => {
    await followUncachedFlight(buildProblem(404, 'flight_not_found'));

    await screen.findByText('We can’t find NZ101 on Tue 12 Jan. Check it with your airline.');

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('can be removed when the server has no such flight', async () => {
    const { user, store } = await followUncachedFlight(buildProblem(404, 'flight_not_found'));

    await user.press(await screen.findByRole('button', { name: 'Remove' }));

    expect(store.getState().trips.follows).toEqual({});
  });
});

describe('on return to the foreground with a stale flight', () => {
  async function returnToForeground(response) {
    const { services } = await renderJourney({ route: null });
    await act(async () => services.appState.isInForeground.set(false));
    services.clock.set(parseTime('10:00'));
    services.http.on(`GET /flights/${FLIGHT_ID}`, response);
    await act(async () => services.appState.isInForeground.set(true));
  }

  it('gives the age without a banner while the refresh is in flight', async () => {
    await returnToForeground(() => createDeferred().promise);

    expect(await screen.findByText(/Last updated/)).toHaveTextContent('Last updated 09:41');
  });

  it('shows the banner once the refresh has failed', async () => {
    await returnToForeground(NETWORK_ERROR);

    expect(await screen.findByText('Times may have changed. Last updated 09:41')).toBeOnTheScreen();
  });
});
