import { createSlice } from '@reduxjs/toolkit';

import { persistSlice } from '../persistSlice';

const sessionSlice = createSlice({ name: 'session', initialState: {}, reducers: {} });

export const createSessionReducer = persistSlice(sessionSlice, { version: 1 });
