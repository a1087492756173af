import { createSlice } from '@reduxjs/toolkit';

import { persistSlice } from '../persistSlice';

const notificationsSlice = createSlice({ name: 'notifications', initialState: {}, reducers: {} });

export const createNotificationsReducer = persistSlice(notificationsSlice, { version: 1 });
