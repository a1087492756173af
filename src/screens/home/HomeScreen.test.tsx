import { act, screen } from '@testing-library/react-native';

import { buildFlightDetail } from '../../../test/builders/flight';
import { buildArrival, buildItinerary, parseTime } from '../../../test/builders/journey';
import { buildSignedInState } from '../../../test/builders/user';
import { createJourneyServices } from '../../../test/createJourneyServices';
import { renderApp } from '../../../test/renderApp';
import { renderJourney } from '../../../test/renderJourney';
import { markStepDone, resetStepMinutes } from '../../domain/journey';
import { followFlight, saveItinerary } from '../../store/trips/tripsThunks';
import * as journeyText from '../journey/journeyText';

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
