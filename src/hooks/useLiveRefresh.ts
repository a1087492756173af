import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { getErrorMessage } from '../api/apiError';
import { showToast } from '../components';
import { selectIsForeground, selectIsOnline } from '../store/device/deviceSelectors';
import { selectStreamConnectionCount } from '../store/flights/flightsSelectors';
import type { RefreshResult } from '../store/flights/flightsThunks';
import { useAppSelector } from '../store/hooks';

const REFRESH_INTERVAL_MS = 60_000;

export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  return useAppSelector(selectIsForeground) && isFocused;
}

/**
 * While the screen is visible and the device online, calls `refresh` at once, every
 * `REFRESH_INTERVAL_MS`, and when the event stream reconnects. Returns a manual refresh, which
 * reports its failure.
 */
export function useLiveRefresh(refresh: () => Promise<RefreshResult>): () => Promise<void> {
  const isVisible = useIsScreenVisible();
  const isOnline = useAppSelector(selectIsOnline);
  const streamConnectionCount = useAppSelector(selectStreamConnectionCount);

  useEffect(() => {
    if (!isVisible || !isOnline) return undefined;
    void refresh();
    const timer = setInterval(() => void refresh(), REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [refresh, isVisible, isOnline, streamConnectionCount]);

  return useCallback(async () => {
    const { error } = await refresh();
    if (error) showToast({ tone: 'error', message: getErrorMessage(error) });
  }, [refresh]);
}
