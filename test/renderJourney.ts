import { act } from '@testing-library/react-native';

import { refreshTrips } from '../src/store/trips/refreshThunks';
import { followFlight, saveItinerary } from '../src/store/trips/tripsThunks';
import { buildFlightDetail } from './builders/flight';
import { buildItinerary, parseTime } from './builders/journey';
import { createJourneyServices } from './createJourneyServices';
import { renderApp } from './renderApp';

/**
 * Renders the app with `flight` followed and `itinerary` saved (null for none), then opens `route`
 * for that flight (null stays on Home).
 */
export async function renderJourney({
  flight = buildFlightDetail(),
  itinerary = buildItinerary({ flight }),
  route = 'Journey',
  clockTime = '09:41',
  services = createJourneyServices([flight]),
  preloadedState = undefined,
} = {}) {
  services.clock.set(parseTime(clockTime));
  const app = await renderApp({ services, preloadedState });

  await act(async () => {
    app.store.dispatch(followFlight(flight.id));
    await app.store.dispatch(refreshTrips());
    if (itinerary) app.store.dispatch(saveItinerary(itinerary));
    await app.store.dispatch(refreshTrips());
    if (route) app.navigation.navigate(route, { flightId: flight.id });
  });
  return { ...app, getItinerary: () => app.store.getState().trips.itineraries[flight.id] };
}
