import { createSlice } from '@reduxjs/toolkit';

import { persistSlice } from '../persistSlice';

const rewardsSlice = createSlice({ name: 'rewards', initialState: {}, reducers: {} });

export const createRewardsReducer = persistSlice(rewardsSlice, { version: 1 });
