import { createSlice } from '@reduxjs/toolkit';

import { api, type ScreeningTime, type Terminal } from '../../api/generated';
import { screeningEventReceived } from '../events/eventActions';
import { persistSlice } from '../persistSlice';

export interface AirportState {
  terminals: Terminal[];
  screeningByTerminal: Record<string, ScreeningTime>;
}

const initialState: AirportState = { terminals: [], screeningByTerminal: {} };

/** A response can arrive after a newer event, so each terminal keeps its latest measurement. */
function mergeScreeningTimes(
  state: AirportState,
  action: { payload: { screeningTimes: ScreeningTime[] } },
) {
  for (const incoming of action.payload.screeningTimes) {
    const current = state.screeningByTerminal[incoming.terminal];
    if (!current || Date.parse(incoming.updatedAt) >= Date.parse(current.updatedAt)) {
      state.screeningByTerminal[incoming.terminal] = incoming;
    }
  }
}

const airportSlice = createSlice({
  name: 'airport',
  initialState,
  reducers: {},
  extraReducers: builder => {
    builder
      .addCase(screeningEventReceived, mergeScreeningTimes)
      .addMatcher(api.endpoints.listScreeningTimes.matchFulfilled, mergeScreeningTimes)
      .addMatcher(api.endpoints.getAirport.matchFulfilled, (state, action) => {
        state.terminals = action.payload.terminals;
      });
  },
});

export const createAirportReducer = persistSlice(airportSlice, { version: 1 });
