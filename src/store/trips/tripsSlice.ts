import { createSlice } from '@reduxjs/toolkit';

import { persistSlice } from '../persistSlice';

const tripsSlice = createSlice({ name: 'trips', initialState: {}, reducers: {} });

export const createTripsReducer = persistSlice(tripsSlice, { version: 1 });
