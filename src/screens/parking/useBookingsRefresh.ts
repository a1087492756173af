import { useCallback, useState } from 'react';

import { useAppDispatch } from '../../store/hooks';
import { refreshBookings } from '../../store/parking/parkingThunks';
import { useLiveRefresh } from '../flights/useLiveRefresh';

/** Keeps the member's bookings current while the screen is visible. */
export function useBookingsRefresh() {
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  const refresh = useLiveRefresh(
    useCallback(async () => {
      const result = await dispatch(refreshBookings());
      setStatus(result.error ? 'failed' : 'loaded');
      return result;
    }, [dispatch]),
  );
  return { status, refresh };
}
