import type { RootState } from '../types';

export const selectOutlets = (state: RootState) => state.outlets.outlets;
export const selectOutletsFetchedAt = (state: RootState) => state.outlets.fetchedAt;
export const selectHasLoadedOutlets = (state: RootState) => state.outlets.fetchedAt !== null;
export const selectHasOutletsRefreshFailed = (state: RootState) => state.outlets.hasRefreshFailed;

export const selectOutletById = (state: RootState, outletId: string | null) =>
  state.outlets.outlets.find(outlet => outlet.id === outletId);
