import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { isTravelPending, type Journey } from '../../domain/journey';
import { selectIsOnline, selectIsStarted } from '../device/deviceSelectors';
import { selectJourneyInputs, selectJourneys } from '../trips/journeySelectors';
import type { AppStartListening, RootState } from '../types';
import { getRouteKey, selectTravelTimeEntries } from './travelTimesSelectors';
import { findTravelTimeEntry } from './travelTimesSlice';
import { refreshTravelTime } from './travelTimesThunks';

const MAX_ARRIVAL_DRIFT_MINUTES = 10;
const JOURNEY_INPUT_SLICES = ['trips', 'flights', 'parking', 'airport'] as const;

/** Returns whether the journey has no travel minutes, or has them for another time of day. */
function isTravelTimeOutdated(state: RootState, journey: Journey): boolean {
  const flightId = journey.flight.id;
  const inputs = selectJourneyInputs(state, flightId);
  if (!inputs || journey.state !== 'active' || !isTravelPending(journey)) return false;

  const routeKey = getRouteKey(journey.itinerary, inputs.terminal);
  const entry = findTravelTimeEntry(selectTravelTimeEntries(state), { flightId, routeKey });
  if (!entry) return true;

  const driftMinutes = differenceInMinutes(journey.airportArrivalTime, entry.arriveAt);
  return Math.abs(driftMinutes) >= MAX_ARRIVAL_DRIFT_MINUTES;
}

export function registerTravelTimesListeners(startListening: AppStartListening): void {
  // A delay or an edit can move the trip into different traffic.
  startListening({
    predicate: (_action, state, previousState) =>
      selectIsStarted(state) &&
      selectIsOnline(state) &&
      JOURNEY_INPUT_SLICES.some(name => state[name] !== previousState[name]),
    effect: async (_action, { dispatch, getState, extra }) => {
      const state = getState();
      const outdatedJourneys = selectJourneys(state, extra.clock.now()).filter(journey =>
        isTravelTimeOutdated(state, journey),
      );
      await Promise.all(
        outdatedJourneys.map(journey => dispatch(refreshTravelTime(journey.itinerary))),
      );
    },
  });
}
