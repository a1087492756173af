import { refreshBookings } from '../parking/parkingThunks';
import { syncTrips } from '../sync/syncThunks';
import { refreshTrips } from '../trips/refreshThunks';
import type { AppThunk } from '../types';
import { reconcileNotifications } from './reconcileNotifications';

/** Resolves when the refresh is complete, after which the OS may suspend the app. */
export function runBackgroundRefresh(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(syncTrips());
    await Promise.all([dispatch(refreshTrips()), dispatch(refreshBookings())]);
    await dispatch(reconcileNotifications());
  };
}
