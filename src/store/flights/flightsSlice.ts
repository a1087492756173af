import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { api } from '../../api/generated';
import type { DateKey } from '../../lib';
import { eventStreamConnected, flightEventReceived } from '../events/eventActions';
import { persistSlice } from '../persistSlice';
import {
  mergeBoard,
  mergeFlightDetail,
  mergeFlightEvent,
  pruneFlightCache,
  type FlightCache,
} from './flightCache';

export interface FlightsState extends FlightCache {
  /** Increases with each connection of the event stream, which makes visible screens refetch. */
  streamConnectionCount: number;
}

const initialState: FlightsState = {
  flightsById: {},
  boardsByKey: {},
  detailsById: {},
  streamConnectionCount: 0,
};

const flightsSlice = createSlice({
  name: 'flights',
  initialState,
  reducers: {
    flightCachePruned(
      state,
      { payload }: PayloadAction<{ today: DateKey; retainedFlightIds: string[] }>,
    ) {
      pruneFlightCache(state, payload.today, payload.retainedFlightIds);
    },
  },
  extraReducers: builder => {
    builder
      .addCase(eventStreamConnected, state => {
        state.streamConnectionCount += 1;
      })
      .addCase(flightEventReceived, (state, { payload }) => mergeFlightEvent(state, payload))
      .addMatcher(api.endpoints.listFlights.matchFulfilled, (state, { payload }) =>
        mergeBoard(state, payload),
      )
      .addMatcher(api.endpoints.getFlight.matchFulfilled, (state, { payload }) =>
        mergeFlightDetail(state, payload),
      );
  },
});

export const { flightCachePruned } = flightsSlice.actions;

export const createFlightsReducer = persistSlice(flightsSlice, {
  version: 1,
  transientKeys: ['streamConnectionCount'],
  // Each write serialises every cached flight, and one feed poll can send hundreds of events.
  writeIntervalMs: 500,
});
