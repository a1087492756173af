import { createSlice } from '@reduxjs/toolkit';

import { hasErrorCode } from '../../api/apiError';
import { api } from '../../api/generated';
import { appBackgrounded } from '../device/deviceSlice';

/** `notFound` means that the server has no such flight, so a retry cannot help. */
export type FlightFailure = 'notFound' | 'failed';

export interface TripRefreshState {
  /** True from launch, or a return to the foreground, until the first refresh of follows settles. */
  isFirstRefreshPending: boolean;
  /** Holds a flight only while its latest request has failed. */
  failuresByFlightId: Record<string, FlightFailure>;
}

const initialState: TripRefreshState = { isFirstRefreshPending: true, failuresByFlightId: {} };

const tripRefreshSlice = createSlice({
  name: 'tripRefresh',
  initialState,
  reducers: {
    followedFlightsRefreshed(state) {
      state.isFirstRefreshPending = false;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(appBackgrounded, state => {
        state.isFirstRefreshPending = true;
      })
      .addMatcher(api.endpoints.getFlight.matchFulfilled, (state, { meta }) => {
        delete state.failuresByFlightId[meta.arg.originalArgs.id];
      })
      .addMatcher(api.endpoints.getFlight.matchRejected, (state, { meta, payload }) => {
        // RTK Query also rejects, without a payload, a duplicate of a request that is in flight.
        if (!payload) return;
        const failure = hasErrorCode(payload, 'flight_not_found') ? 'notFound' : 'failed';
        state.failuresByFlightId[meta.arg.originalArgs.id] = failure;
      });
  },
});

export const { followedFlightsRefreshed } = tripRefreshSlice.actions;
export const tripRefreshReducer = tripRefreshSlice.reducer;
