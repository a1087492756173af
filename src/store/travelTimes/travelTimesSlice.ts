import { createSlice } from '@reduxjs/toolkit';

import { persistSlice } from '../persistSlice';

const travelTimesSlice = createSlice({ name: 'travelTimes', initialState: {}, reducers: {} });

export const createTravelTimesReducer = persistSlice(travelTimesSlice, { version: 1 });
