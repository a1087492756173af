import { createSlice } from '@reduxjs/toolkit';

import { persistSlice } from '../persistSlice';

const flightsSlice = createSlice({ name: 'flights', initialState: {}, reducers: {} });

export const createFlightsReducer = persistSlice(flightsSlice, { version: 1 });
