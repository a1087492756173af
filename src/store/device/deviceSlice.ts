import {
  createSlice,
  isFulfilled,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';

import { isUnreachableError } from '../../api/apiError';
import { baseApi } from '../../api/baseApi';

export interface DeviceState {
  /** True once every persisted slice has loaded. */
  isStarted: boolean;
  isForeground: boolean;
  isOnline: boolean;
  /** False while the server has not answered the latest request. */
  isServerReachable: boolean;
}

const initialState: DeviceState = {
  isStarted: false,
  isForeground: false,
  isOnline: true,
  isServerReachable: true,
};

const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    /** Dispatched once. `isForeground` is false when the OS starts the app for background work. */
    appStarted(state, action: PayloadAction<{ isForeground: boolean }>) {
      state.isStarted = true;
      state.isForeground = action.payload.isForeground;
    },
    appForegrounded(state) {
      state.isForeground = true;
    },
    appBackgrounded(state) {
      state.isForeground = false;
    },
    connectionRestored(state) {
      state.isOnline = true;
    },
    connectionLost(state) {
      state.isOnline = false;
    },
  },
  extraReducers: builder => {
    builder.addMatcher(
      action => action.type.startsWith(`${baseApi.reducerPath}/`),
      (state, action) => {
        if (isFulfilled(action)) state.isServerReachable = true;
        if (isRejectedWithValue(action)) {
          state.isServerReachable = !isUnreachableError(action.payload);
        }
      },
    );
  },
});

export const { appStarted, appForegrounded, appBackgrounded, connectionRestored, connectionLost } =
  deviceSlice.actions;
export const deviceReducer = deviceSlice.reducer;
