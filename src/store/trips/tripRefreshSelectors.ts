import type { RootState } from '../types';

export const selectIsFirstRefreshPending = (state: RootState) =>
  state.tripRefresh.isFirstRefreshPending;

export const selectFlightFailure = (state: RootState, flightId: string) =>
  state.tripRefresh.failuresByFlightId[flightId];
