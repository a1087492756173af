import { api } from '../../api/generated';
import type { RefreshResult } from '../flights/flightsThunks';
import { selectCurrentUser, selectIsSignedIn } from '../session/sessionSelectors';
import type { AppThunk } from '../types';
import { bookingsFetched } from './parkingSlice';

// The slice holds the result, so the query cache needs no subscription.
const FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Never rejects. */
export function refreshParkingCatalogue(): AppThunk<Promise<RefreshResult>> {
  return async dispatch => {
    const request = api.endpoints.getParkingCatalogue.initiate(undefined, FETCH_OPTIONS);
    const { error } = await dispatch(request);
    return { error };
  };
}

/** Never rejects, and does nothing for a guest. */
export function refreshBookings(): AppThunk<Promise<RefreshResult>> {
  return async (dispatch, getState, { clock }) => {
    // A request that is already in flight may predate the change that prompted this refresh.
    await dispatch(api.util.getRunningQueryThunk('listBookings', undefined));
    if (!selectIsSignedIn(getState())) return {};

    const { error, isSuccess } = await dispatch(
      api.endpoints.listBookings.initiate(undefined, FETCH_OPTIONS),
    );
    if (isSuccess) dispatch(bookingsFetched({ fetchedAt: clock.now().toISOString() }));
    return { error };
  };
}

/** Adds a normalised plate to the member's profile. A failure leaves the profile as it was. */
export function savePlate(plate: string): AppThunk {
  return (dispatch, getState) => {
    const savedPlates = selectCurrentUser(getState())?.savedPlates;
    if (!savedPlates || savedPlates.includes(plate)) return;
    const profileUpdate = { savedPlates: [...savedPlates, plate] };
    void dispatch(api.endpoints.updateProfile.initiate({ profileUpdate }, { track: false }));
  };
}
