import type { RootState } from '../types';

export const selectCurrentUser = (state: RootState) => state.session.user;
export const selectIsSignedIn = (state: RootState) => state.session.user !== null;
export const selectSessionGeneration = (state: RootState) => state.session.generation;
export const selectHasRevocationNotice = (state: RootState) => state.session.hasRevocationNotice;
