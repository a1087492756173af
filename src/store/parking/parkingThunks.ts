import { api } from '../../api/generated';
import { selectIsSignedIn } from '../session/sessionSelectors';
import type { AppThunk } from '../types';
import { bookingsFetched } from './parkingSlice';

// The slice holds the result, so the query cache needs no subscription.
const FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** Resolves to the error, or to undefined on success. */
export function refreshParkingCatalogue(): AppThunk<Promise<unknown>> {
  return async dispatch => {
    const request = api.endpoints.getParkingCatalogue.initiate(undefined, FETCH_OPTIONS);
    return (await dispatch(request)).error;
  };
}

/** Resolves to the error, or to undefined on success. Does nothing for a guest. */
export function refreshBookings(): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, { clock }) => {
    // A request that is already in flight may predate the change that prompted this refresh.
    await dispatch(api.util.getRunningQueryThunk('listBookings', undefined));
    if (!selectIsSignedIn(getState())) return undefined;

    const { error, isSuccess } = await dispatch(
      api.endpoints.listBookings.initiate(undefined, FETCH_OPTIONS),
    );
    if (isSuccess) dispatch(bookingsFetched({ fetchedAt: clock.now().toISOString() }));
    return error;
  };
}
