import { selectFlightById } from '../flights/flightsSelectors';
import type { RootState } from '../types';

export const selectFollows = (state: RootState) => state.trips.follows;
export const selectItineraries = (state: RootState) => state.trips.itineraries;
export const selectCodeshares = (state: RootState) => state.trips.codeshares;
export const selectRememberedSettings = (state: RootState) => state.trips.rememberedSettings;
export const selectRecentStartPoints = (state: RootState) => state.trips.recentStartPoints;

export const selectFollow = (state: RootState, flightId: string) => state.trips.follows[flightId];

export const selectIsFollowing = (state: RootState, flightId: string) =>
  selectFollow(state, flightId) !== undefined;

export const selectItinerary = (state: RootState, flightId: string) =>
  state.trips.itineraries[flightId];

/** Returns the codeshare number that the user searched for, if the flight is still sold under it. */
export function selectCodeshare(state: RootState, flightId: string): string | undefined {
  const chosenIata = selectCodeshares(state)[flightId];
  return selectFlightById(state, flightId)?.codeshareIatas.find(iata => iata === chosenIata);
}
