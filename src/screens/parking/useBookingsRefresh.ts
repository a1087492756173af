import { useCallback, useState } from 'react';

import { useLiveRefresh } from '../../hooks/useLiveRefresh';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshBookings } from '../../store/parking/parkingThunks';

/** Keeps the member's bookings current while the screen is visible. */
export function useBookingsRefresh() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  const refresh = useLiveRefresh(
    useCallback(async () => {
      const result = await dispatch(refreshBookings());
      setStatus(result.error ? 'failed' : 'loaded');
      return result;
    }, [dispatch]),
  );
  // No request starts while the device is offline.
  return { status: isOnline ? status : 'failed', refresh };
}
