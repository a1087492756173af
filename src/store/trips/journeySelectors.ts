import { createSelector } from '@reduxjs/toolkit';

import type { Itinerary } from '../../api/generated';
import {
  calculateJourney,
  createItinerary,
  findFlightTerminal,
  getMovementTime,
  hasFlightExpired,
  type Journey,
  type JourneyInputs,
  type Trip,
} from '../../domain/journey';
import { selectScreeningByTerminal, selectTerminals } from '../airport/airportSelectors';
import { selectFlightById } from '../flights/flightsSelectors';
import { selectConfirmedBookingForItinerary } from '../parking/parkingSelectors';
import { findTravelEstimate, selectTravelTimeEntries } from '../travelTimes/travelTimesSelectors';
import type { RootState } from '../types';
import {
  selectFollows,
  selectItineraries,
  selectItinerary,
  selectRememberedSettings,
} from './tripsSelectors';

/** Returns undefined until the flight and the terminals are cached. `itinerary` need not be saved. */
export const selectInputsForItinerary = createSelector(
  [
    (_state: RootState, itinerary: Itinerary) => itinerary,
    (state: RootState, itinerary: Itinerary) => selectFlightById(state, itinerary.flightId),
    selectConfirmedBookingForItinerary,
    selectTerminals,
    selectScreeningByTerminal,
    selectTravelTimeEntries,
  ],
  (itinerary, flight, booking, terminals, screeningByTerminal, travelTimeEntries) => {
    const terminal = flight && findFlightTerminal(terminals, flight);
    if (!flight || !terminal) return undefined;

    const inputs: JourneyInputs = {
      itinerary,
      flight,
      terminal,
      booking,
      screening: screeningByTerminal[terminal.code],
      travelEstimate: findTravelEstimate(travelTimeEntries, itinerary, terminal),
    };
    return inputs;
  },
);

export function selectJourneyInputs(state: RootState, flightId: string): JourneyInputs | undefined {
  const itinerary = selectItinerary(state, flightId);
  return itinerary && selectInputsForItinerary(state, itinerary);
}

/** Returns the inputs of the saved journey whose parking step is `bookingId`. */
export function selectInputsForBooking(
  state: RootState,
  bookingId: string,
): JourneyInputs | undefined {
  return Object.values(selectItineraries(state))
    .map(itinerary => selectInputsForItinerary(state, itinerary))
    .find(inputs => inputs?.booking?.id === bookingId);
}

/** An unsaved draft with the remembered settings. Its id is a placeholder. */
const selectTypicalItinerary = createSelector(
  [selectFlightById, selectRememberedSettings],
  (flight, settings) => flight && createItinerary('unsaved', flight, settings, new Date(0)),
);

/** Returns the saved journey's inputs or, without one, inputs with the terminal's typical steps. */
export function selectSavedOrTypicalInputs(
  state: RootState,
  flightId: string,
): JourneyInputs | undefined {
  const itinerary = selectItinerary(state, flightId) ?? selectTypicalItinerary(state, flightId);
  return itinerary && selectInputsForItinerary(state, itinerary);
}

/** The result is referentially stable for the same data and the same `now` object. */
export const selectJourney = createSelector(
  [selectJourneyInputs, (_state: RootState, _flightId: string, now: Date) => now],
  (inputs, now) => inputs && calculateJourney(inputs, now),
);

/** Returns a new array on each call; in a component, use it through useClockSelector. */
export function selectJourneys(state: RootState, now: Date): Journey[] {
  return Object.keys(selectItineraries(state)).flatMap(
    flightId => selectJourney(state, flightId, now) ?? [],
  );
}

/** Returns the current follows by flight time, as a new array on each call. */
export function selectTrips(state: RootState, now: Date): Trip[] {
  return Object.keys(selectFollows(state))
    .flatMap(flightId => selectFlightById(state, flightId) ?? [])
    .filter(flight => !hasFlightExpired(flight, now))
    .sort((a, b) => getMovementTime(a).getTime() - getMovementTime(b).getTime())
    .map(flight => ({ flight, journey: selectJourney(state, flight.id, now) }));
}
