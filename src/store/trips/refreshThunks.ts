import { hasFollowEnded, isPastRetention, isTravelPending } from '../../domain/journey';
import { refreshAirport } from '../airport/airportThunks';
import { selectIsForeground } from '../device/deviceSelectors';
import { selectFlightById } from '../flights/flightsSelectors';
import { refreshFlight } from '../flights/flightsThunks';
import { refreshTravelTime } from '../travelTimes/travelTimesThunks';
import type { AppThunk } from '../types';
import { selectJourneys } from './journeySelectors';
import { followedFlightsRefreshed } from './tripRefreshSlice';
import { selectCodeshares, selectFollows, selectItineraries } from './tripsSelectors';
import { tripsPruned } from './tripsSlice';

function pruneTrips(): AppThunk {
  return (dispatch, getState, { clock }) => {
    const state = getState();
    const now = clock.now();
    const follows = Object.keys(selectFollows(state)).filter(flightId =>
      hasFollowEnded(flightId, selectFlightById(state, flightId), now),
    );
    const isPrunable = (flightId: string) =>
      isPastRetention(flightId, selectFlightById(state, flightId), now);
    const itineraries = Object.keys(selectItineraries(state)).filter(isPrunable);
    const codeshares = Object.keys(selectCodeshares(state)).filter(isPrunable);
    if (follows.length + itineraries.length + codeshares.length > 0) {
      dispatch(tripsPruned({ follows, itineraries, codeshares }));
    }
  };
}

/** Prunes afterwards, so that a long delay that the cache has not seen cannot end a follow. */
export function refreshFollowedFlights(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const flightIds = Object.keys(selectFollows(getState()));
    await Promise.all(flightIds.map(flightId => dispatch(refreshFlight(flightId))));
    dispatch(pruneTrips());
    if (selectIsForeground(getState())) dispatch(followedFlightsRefreshed());
  };
}

export function refreshTravelTimes(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const journeys = selectJourneys(getState(), clock.now()).filter(isTravelPending);
    await Promise.all(journeys.map(journey => dispatch(refreshTravelTime(journey.itinerary))));
  };
}

/**
 * Reloads followed flights, terminals and screening, and then travel minutes, whose hour depends on
 * them. Never rejects: whatever fails keeps its cached value.
 */
export function refreshTrips(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([dispatch(refreshFollowedFlights()), dispatch(refreshAirport())]);
    await dispatch(refreshTravelTimes());
  };
}
