import { calculateJourney, type JourneyInputs } from '../../domain/journey';
import { isTripUpcoming } from '../../domain/outlets';
import { selectSavedOrTypicalInputs, selectTrips } from '../trips/journeySelectors';
import type { RootState } from '../types';

/** Returns the followed flights that can still take a visit. Compare results with `shallowEqual`. */
export function selectUpcomingTripInputs(state: RootState, now: Date): JourneyInputs[] {
  return selectTrips(state, now)
    .flatMap(({ flight }) => selectSavedOrTypicalInputs(state, flight.id) ?? [])
    .filter(inputs => isTripUpcoming(calculateJourney(inputs, now), now));
}
