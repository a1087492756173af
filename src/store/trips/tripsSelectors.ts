import type { RootState } from '../types';

export const selectFollows = (state: RootState) => state.trips.follows;
export const selectItineraries = (state: RootState) => state.trips.itineraries;
export const selectRememberedSettings = (state: RootState) => state.trips.rememberedSettings;
export const selectRecentStartPoints = (state: RootState) => state.trips.recentStartPoints;

export const selectFollow = (state: RootState, flightId: string) => state.trips.follows[flightId];

export const selectIsFollowing = (state: RootState, flightId: string) =>
  selectFollow(state, flightId) !== undefined;

export const selectItinerary = (state: RootState, flightId: string) =>
  state.trips.itineraries[flightId];
