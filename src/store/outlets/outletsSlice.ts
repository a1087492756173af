import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Outlet } from '../../api/generated';
import { persistSlice } from '../persistSlice';
import { reuseUnchangedParts } from '../reuseUnchangedParts';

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
      // Stored outlets stay marked as stale until a refresh succeeds.
      if (state.fetchedAt === null) state.hasRefreshFailed = false;
    },
    outletsReceived(state, { payload }: PayloadAction<{ outlets: Outlet[]; fetchedAt: string }>) {
      state.outlets = reuseUnchangedParts(state.outlets, payload.outlets);
      state.fetchedAt = payload.fetchedAt;
      state.hasRefreshFailed = false;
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
