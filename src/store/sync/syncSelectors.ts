import { selectIsSignedIn } from '../session/sessionSelectors';
import { selectFollows } from '../trips/tripsSelectors';
import type { RootState } from '../types';

export const selectHasMerged = (state: RootState) => state.sync.hasMerged;
export const selectHasLastSyncFailed = (state: RootState) => state.sync.hasLastSyncFailed;
export const selectSyncQueue = (state: RootState) => state.sync.queue;

/** The number of flights with changes that exist only on this device. */
export function selectUnsyncedTripCount(state: RootState): number {
  if (!selectIsSignedIn(state)) return 0;
  const unmergedFlightIds = selectHasMerged(state) ? [] : Object.keys(selectFollows(state));
  const editedFlightIds = selectSyncQueue(state).map(({ edit }) => edit.flightId);
  return new Set([...unmergedFlightIds, ...editedFlightIds]).size;
}
