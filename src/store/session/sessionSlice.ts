import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { api, type User } from '../../api/generated';
import { persistSlice } from '../persistSlice';
import { sessionRevoked, signedIn, signedOut } from './sessionActions';

export interface SessionState {
  /** Null for a guest. The tokens are in `TokenStorage`, never in the store. */
  user: User | null;
  /** Increases on each sign-in and sign-out, which identifies responses to an earlier session. */
  generation: number;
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
      .addCase(signedOut, state => ({ ...initialState, generation: state.generation + 1 }))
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

export { signedIn, signedOut };
export const { revocationNoticeDismissed } = sessionSlice.actions;
export const createSessionReducer = persistSlice(sessionSlice, { version: 1 });
