import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../api/generated';
import type { SessionIdentity } from '../../api/sessionContract';
import { persistSlice } from '../persistSlice';
import { sessionRevoked, signedIn, signedOut } from './sessionActions';

export interface SessionState extends SessionIdentity {
  /** True until the user has been told that the server ended the session. */
  hasRevocationNotice: boolean;
}

const initialState: SessionState = { user: null, generation: 0, hasRevocationNotice: false };

const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    revocationNoticeDismissed(state) {
      state.hasRevocationNotice = false;
    },
  },
  extraReducers: builder => {
    const { getProfile, updateProfile } = api.endpoints;
    builder
      .addCase(signedIn, (state, { payload: user }) => ({
        ...initialState,
        user,
        generation: state.generation + 1,
      }))
      .addCase(signedOut, state => {
        state.user = null;
        state.generation += 1;
      })
      .addCase(sessionRevoked, state => {
        state.hasRevocationNotice = true;
      })
      .addMatcher(
        isAnyOf(getProfile.matchFulfilled, updateProfile.matchFulfilled),
        (state, { payload: user }) => {
          if (state.user?.id === user.id) state.user = user;
        },
      );
  },
});

export const { revocationNoticeDismissed } = sessionSlice.actions;
export const createSessionReducer = persistSlice(sessionSlice, { version: 1 });
