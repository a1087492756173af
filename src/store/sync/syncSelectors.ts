import { selectIsSignedIn } from '../session/sessionSelectors';
import { selectFollows, selectItineraries } from '../trips/tripsSelectors';
import type { RootState } from '../types';
import type { TripEdit } from './syncSlice';

export const selectHasMerged = (state: RootState) => state.sync.hasMerged;
export const selectHasLastSyncFailed = (state: RootState) => state.sync.hasLastSyncFailed;
export const selectSyncQueue = (state: RootState) => state.sync.queue;

/** Returns the changes that exist only on this device. Before the merge, that includes every trip. */
export function listUnsyncedEdits(state: RootState): TripEdit[] {
  const queuedEdits = selectSyncQueue(state).map(({ edit }) => edit);
  if (selectHasMerged(state)) return queuedEdits;

  const followEdits = Object.values(selectFollows(state)).map((follow): TripEdit => ({
    kind: 'saveFollow',
    flightId: follow.flightId,
    follow,
  }));
  const itineraryEdits = Object.values(selectItineraries(state)).map((itinerary): TripEdit => ({
    kind: 'saveItinerary',
    flightId: itinerary.flightId,
    itinerary,
  }));
  return [...followEdits, ...itineraryEdits, ...queuedEdits];
}

/** The number of flights with changes that exist only on this device. */
export function selectUnsyncedTripCount(state: RootState): number {
  if (!selectIsSignedIn(state)) return 0;
  return new Set(listUnsyncedEdits(state).map(edit => edit.flightId)).size;
}
