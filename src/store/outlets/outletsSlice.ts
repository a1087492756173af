import { createSlice } from '@reduxjs/toolkit';

import { persistSlice } from '../persistSlice';

const outletsSlice = createSlice({ name: 'outlets', initialState: {}, reducers: {} });

export const createOutletsReducer = persistSlice(outletsSlice, { version: 1 });
