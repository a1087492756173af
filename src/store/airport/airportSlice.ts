import { createSlice } from '@reduxjs/toolkit';

import { persistSlice } from '../persistSlice';

const airportSlice = createSlice({ name: 'airport', initialState: {}, reducers: {} });

export const createAirportReducer = persistSlice(airportSlice, { version: 1 });
