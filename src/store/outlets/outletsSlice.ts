import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Outlet } from '../../api/generated';
import { persistSlice } from '../persistSlice';

export interface OutletsState {
  outlets: Outlet[];
  /** Null until the first response. */
  fetchedAt: string | null;
  hasRefreshFailed: boolean;
}

const initialState: OutletsState = { outlets: [], fetchedAt: null, hasRefreshFailed: false };

const outletsSlice = createSlice({
  name: 'outlets',
  initialState,
  reducers: {
    outletsRequested(state) {
      state.hasRefreshFailed = false;
    },
    outletsReceived(_state, action: PayloadAction<{ outlets: Outlet[]; fetchedAt: string }>) {
      return { ...action.payload, hasRefreshFailed: false };
    },
    outletsRequestFailed(state) {
      state.hasRefreshFailed = true;
    },
  },
});

export const { outletsRequested, outletsReceived, outletsRequestFailed } = outletsSlice.actions;
export const createOutletsReducer = persistSlice(outletsSlice, {
  version: 1,
  transientKeys: ['hasRefreshFailed'],
});
