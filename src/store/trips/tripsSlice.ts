import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Follow, Itinerary } from '../../api/generated';
import {
  DEFAULT_SETTINGS,
  EMPTY_START_POINT,
  getStartPoint,
  type JourneySettings,
  type StartPoint,
} from '../../domain/journey';
import { persistSlice } from '../persistSlice';
import { signedOut } from '../session/sessionActions';

const MAX_RECENT_START_COUNT = 5;

export type RememberedSettings = StartPoint & Pick<JourneySettings, 'mode' | 'bufferMin'>;

export interface TripsState {
  /** By flight id. */
  follows: Record<string, Follow>;
  /** By flight id. */
  itineraries: Record<string, Itinerary>;
  rememberedSettings: RememberedSettings;
  /** Searched addresses, newest first. */
  recentStartPoints: StartPoint[];
  /** By flight id: the codeshare number through which the user found the flight. Not synced. */
  codeshares: Record<string, string>;
}

/** The flight ids to remove from each record. */
type PrunedFlightIds = Record<'follows' | 'itineraries' | 'codeshares', string[]>;

const initialState: TripsState = {
  follows: {},
  itineraries: {},
  rememberedSettings: {
    ...EMPTY_START_POINT,
    mode: DEFAULT_SETTINGS.mode,
    bufferMin: DEFAULT_SETTINGS.bufferMin,
  },
  recentStartPoints: [],
  codeshares: {},
};

function indexByFlightId<Item extends { flightId: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map(item => [item.flightId, item]));
}

const tripsSlice = createSlice({
  name: 'trips',
  initialState,
  reducers: {
    flightFollowed(state, action: PayloadAction<Follow>) {
      state.follows[action.payload.flightId] = action.payload;
    },
    flightUnfollowed(state, action: PayloadAction<{ flightId: string }>) {
      delete state.follows[action.payload.flightId];
    },
    followNotifyChanged(state, action: PayloadAction<{ flightId: string; notify: boolean }>) {
      const follow = state.follows[action.payload.flightId];
      if (follow) follow.notify = action.payload.notify;
    },
    /** Every user edit ends in this action. Recalculation from live data never dispatches it. */
    itinerarySaved(state, action: PayloadAction<Itinerary>) {
      state.itineraries[action.payload.flightId] = action.payload;
    },
    itineraryDeleted(state, action: PayloadAction<{ flightId: string }>) {
      delete state.itineraries[action.payload.flightId];
    },
    /** Replaces the device's trips with the account's. */
    tripsReplaced(state, action: PayloadAction<{ follows: Follow[]; itineraries: Itinerary[] }>) {
      state.follows = indexByFlightId(action.payload.follows);
      state.itineraries = indexByFlightId(action.payload.itineraries);
    },
    /** Removes ended trips, by flight id, from this device only. */
    tripsPruned(state, action: PayloadAction<PrunedFlightIds>) {
      for (const flightId of action.payload.follows) delete state.follows[flightId];
      for (const flightId of action.payload.itineraries) delete state.itineraries[flightId];
      for (const flightId of action.payload.codeshares) delete state.codeshares[flightId];
    },
    codeshareChosen(state, action: PayloadAction<{ flightId: string; codeshareIata: string }>) {
      state.codeshares[action.payload.flightId] = action.payload.codeshareIata;
    },
    settingsRemembered(state, action: PayloadAction<RememberedSettings>) {
      const { mode, bufferMin, startPrecision } = action.payload;

      // A device position is not remembered, because the next trip can start elsewhere.
      if (startPrecision === 'position' || startPrecision === 'none') {
        state.rememberedSettings = { ...EMPTY_START_POINT, startPrecision, mode, bufferMin };
        return;
      }
      const startPoint = getStartPoint(action.payload);
      state.rememberedSettings = { ...startPoint, mode, bufferMin };
      state.recentStartPoints = [
        startPoint,
        ...state.recentStartPoints.filter(recent => recent.startLabel !== startPoint.startLabel),
      ].slice(0, MAX_RECENT_START_COUNT);
    },
    recentStartPointsCleared(state) {
      state.recentStartPoints = [];
      Object.assign(state.rememberedSettings, EMPTY_START_POINT);
    },
  },
  extraReducers: builder => {
    builder.addCase(signedOut, () => initialState);
  },
});

export const {
  flightFollowed,
  flightUnfollowed,
  followNotifyChanged,
  itinerarySaved,
  itineraryDeleted,
  tripsReplaced,
  tripsPruned,
  codeshareChosen,
  settingsRemembered,
  recentStartPointsCleared,
} = tripsSlice.actions;

export const createTripsReducer = persistSlice(tripsSlice, {
  version: 2,
  migrations: { 2: state => state && { ...state, codeshares: {} } },
});
