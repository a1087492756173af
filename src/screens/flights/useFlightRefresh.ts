import { useCallback, useState } from 'react';

import { useIsScreenVisible, useLiveRefresh } from '../../hooks/useLiveRefresh';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import type { RefreshResult } from '../../store/flights/flightsThunks';
import { useAppSelector } from '../../store/hooks';

type FlightRequest = () => Promise<RefreshResult>;

/**
 * Extends `useLiveRefresh` with `isUpdating`: whether the device is online and `request` has not
 * settled since the screen became visible.
 */
export function useFlightRefresh(request: FlightRequest) {
  const isOnline = useAppSelector(selectIsOnline);
  const isVisible = useIsScreenVisible();
  const [settled, setSettled] = useState<{ request: FlightRequest } | null>(null);
  if (!isVisible && settled !== null) setSettled(null);

  const refresh = useLiveRefresh(
    useCallback(async () => {
      const result = await request();
      setSettled({ request });
      return result;
    }, [request]),
  );
  return { refresh, isUpdating: isOnline && settled?.request !== request };
}
