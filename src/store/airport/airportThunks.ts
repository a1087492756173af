import { api } from '../../api/generated';
import type { AppThunk } from '../types';

/** Reloads terminal timings and screening waits. A failure leaves the cached values in place. */
export function refreshAirport(): AppThunk<Promise<void>> {
  return async dispatch => {
    const options = { forceRefetch: true, subscribe: false };
    await Promise.all([
      dispatch(api.endpoints.getAirport.initiate(undefined, options)),
      dispatch(api.endpoints.listScreeningTimes.initiate(undefined, options)),
    ]);
  };
}
