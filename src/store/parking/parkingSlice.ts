import { createSlice } from '@reduxjs/toolkit';

import { persistSlice } from '../persistSlice';

const parkingSlice = createSlice({ name: 'parking', initialState: {}, reducers: {} });

export const createParkingReducer = persistSlice(parkingSlice, { version: 1 });
