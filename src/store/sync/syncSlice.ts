import { createSlice } from '@reduxjs/toolkit';

import { persistSlice } from '../persistSlice';

const syncSlice = createSlice({ name: 'sync', initialState: {}, reducers: {} });

export const createSyncReducer = persistSlice(syncSlice, { version: 1 });
