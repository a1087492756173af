import { hasErrorCode } from '../../api/apiError';
import { api, type Trips } from '../../api/generated';
import { createSingleFlight } from '../../api/singleFlight';
import { selectIsSignedIn, selectSessionGeneration } from '../session/sessionSelectors';
import { UNTRACKED } from '../session/sessionThunks';
import { selectFollows, selectItineraries } from '../trips/tripsSelectors';
import { tripsReplaced } from '../trips/tripsSlice';
import type { AppDispatch, AppThunk, RootState } from '../types';
import { selectHasMerged, selectSyncQueue } from './syncSelectors';
import { editAcknowledged, mergeAcknowledged, syncFinished, type TripEdit } from './syncSlice';

// A retry of these rejections would fail again and block every later edit.
const PERMANENT_ERROR_CODES = ['flight_not_found', 'validation_failed'];

const joinSync = createSingleFlight<boolean>();

/**
 * Merges guest trips, uploads queued edits in order, then replaces the device's trips with the
 * account's. Resolves to false, and keeps everything on the device, if a request fails.
 */
export function syncTrips(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    if (!selectIsSignedIn(getState())) return true;
    const generation = selectSessionGeneration(getState());
    const isSameSession = () => selectSessionGeneration(getState()) === generation;

    async function runSyncSteps(): Promise<boolean> {
      while (isSameSession()) {
        if (await runSyncStep(dispatch, getState)) return true;
      }
      return false;
    }

    return joinSync(services, generation, async () => {
      const isSuccess = await runSyncSteps().catch(() => false);
      if (isSameSession()) dispatch(syncFinished({ isSuccess }));
      return isSuccess;
    });
  };
}

/** Resolves to true when the device has the account's trips and nothing is left to upload. */
async function runSyncStep(dispatch: AppDispatch, getState: () => RootState): Promise<boolean> {
  const state = getState();
  const [nextEntry] = selectSyncQueue(state);

  if (!selectHasMerged(state)) {
    const request = api.endpoints.mergeTrips.initiate({ body: listTrips(state) }, UNTRACKED);
    const mergedTrips = await dispatch(request).unwrap();
    dispatch(mergeAcknowledged());
    return dispatch(applyAccountTrips(mergedTrips));
  }
  if (nextEntry) {
    const { error } = await sendEdit(dispatch, nextEntry.edit);
    if (error && !PERMANENT_ERROR_CODES.some(code => hasErrorCode(error, code))) {
      throw new Error(`Uploading ${nextEntry.edit.kind} for ${nextEntry.edit.flightId} failed`);
    }
    dispatch(editAcknowledged(nextEntry.id));
    return false;
  }
  return dispatch(applyAccountTrips(await fetchAccountTrips(dispatch)));
}

function sendEdit(dispatch: AppDispatch, edit: TripEdit): Promise<{ error?: unknown }> {
  const { endpoints } = api;
  const { flightId } = edit;
  switch (edit.kind) {
    case 'saveFollow': {
      const followUpdate = { notify: edit.follow.notify, createdAt: edit.follow.createdAt };
      return dispatch(endpoints.saveFollow.initiate({ flightId, followUpdate }, UNTRACKED));
    }
    case 'saveItinerary': {
      const { itinerary } = edit;
      return dispatch(endpoints.saveItinerary.initiate({ flightId, itinerary }, UNTRACKED));
    }
    case 'deleteFollow':
    case 'deleteItinerary': {
      const { deletedAt } = edit;
      return dispatch(endpoints[edit.kind].initiate({ flightId, deletedAt }, UNTRACKED));
    }
  }
}

/** Waits for both requests to settle, so that the next sync cannot join an older request. */
async function fetchAccountTrips(dispatch: AppDispatch): Promise<Trips> {
  const options = { subscribe: false, forceRefetch: true };
  const followsRequest = dispatch(api.endpoints.listFollows.initiate(undefined, options));
  const itinerariesRequest = dispatch(api.endpoints.listItineraries.initiate(undefined, options));
  await Promise.all([followsRequest, itinerariesRequest]);

  const { follows } = await followsRequest.unwrap();
  const { itineraries } = await itinerariesRequest.unwrap();
  return { follows, itineraries };
}

/** Returns false, and changes nothing, if `trips` would overwrite an edit made during the request. */
function applyAccountTrips(trips: Trips): AppThunk<boolean> {
  return (dispatch, getState) => {
    if (selectSyncQueue(getState()).length > 0) return false;
    const isChanged = JSON.stringify(trips) !== JSON.stringify(listTrips(getState()));
    if (isChanged) dispatch(tripsReplaced(trips));
    return true;
  };
}

function listTrips(state: RootState): Trips {
  return {
    follows: Object.values(selectFollows(state)),
    itineraries: Object.values(selectItineraries(state)),
  };
}
