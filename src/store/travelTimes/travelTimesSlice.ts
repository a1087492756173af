import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TravelTime } from '../../api/generated';
import type { TravelEstimate } from '../../domain/journey';
import { persistSlice } from '../persistSlice';
import { signedOut } from '../session/sessionActions';

const MAX_ENTRY_COUNT = 40;

export interface TravelRequest {
  flightId: string;
  /** Identifies the start point, mode and terminal. */
  routeKey: string;
  arriveAt: string;
}

export type TravelTimeEntry = TravelRequest & TravelEstimate & { isFallback: boolean };

export interface TravelTimesState {
  /** One per flight and route, newest first. */
  entries: TravelTimeEntry[];
}

const initialState: TravelTimesState = { entries: [] };

export function findTravelTimeEntry(
  entries: TravelTimeEntry[],
  { flightId, routeKey }: Omit<TravelRequest, 'arriveAt'>,
): TravelTimeEntry | undefined {
  return entries.find(entry => entry.flightId === flightId && entry.routeKey === routeKey);
}

const travelTimesSlice = createSlice({
  name: 'travelTimes',
  initialState,
  reducers: {
    travelTimeReceived(state, action: PayloadAction<TravelRequest & { travelTime: TravelTime }>) {
      const { travelTime, ...request } = action.payload;
      const previous = findTravelTimeEntry(state.entries, request);

      // When routing fails the server sends a typical duration, which a routed value outranks.
      if (travelTime.isFallback && previous && !previous.isFallback) {
        previous.isLastKnown = true;
        previous.arriveAt = request.arriveAt;
        return;
      }
      state.entries = [
        { ...request, ...travelTime, isLastKnown: false },
        ...state.entries.filter(entry => entry !== previous),
      ].slice(0, MAX_ENTRY_COUNT);
    },
    travelTimeFailed(state, action: PayloadAction<TravelRequest>) {
      const previous = findTravelTimeEntry(state.entries, action.payload);
      if (previous) previous.isLastKnown = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const { travelTimeReceived, travelTimeFailed } = travelTimesSlice.actions;
export const createTravelTimesReducer = persistSlice(travelTimesSlice, { version: 1 });
