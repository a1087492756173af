import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AppearancePreference } from '../../theme';
import { persistSlice } from '../persistSlice';

export interface SettingsState {
  appearance: AppearancePreference;
}

const initialState: SettingsState = { appearance: 'system' };

const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    appearanceChanged(state, action: PayloadAction<AppearancePreference>) {
      state.appearance = action.payload;
    },
  },
});

export const { appearanceChanged } = settingsSlice.actions;
export const createSettingsReducer = persistSlice(settingsSlice, { version: 1 });
