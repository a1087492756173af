import { useEffect, useRef } from 'react';

import { showToast } from '../components';
import { MILLISECONDS_PER_MINUTE } from '../lib';
import { selectIsServerReachable } from '../store/device/deviceSelectors';
import { useAppSelector } from '../store/hooks';
import { useServices } from './useServices';

const MIN_TOAST_INTERVAL_MS = 5 * MILLISECONDS_PER_MINUTE;

/** Shows one toast per outage, and at most one per MIN_TOAST_INTERVAL_MS on a poor connection. */
export function useUnreachableServerToast(): void {
  const { clock } = useServices();
  const isServerReachable = useAppSelector(selectIsServerReachable);
  const lastShownAtMs = useRef(-Infinity);

  useEffect(() => {
    const nowMs = clock.now().getTime();
    if (isServerReachable || nowMs - lastShownAtMs.current < MIN_TOAST_INTERVAL_MS)
      return undefined;
    lastShownAtMs.current = nowMs;
    // As the effect's clean-up, the returned function hides the toast when the outage ends.
    return showToast({
      tone: 'warning',
      message: 'Can’t reach Godwit',
      description: 'Your saved flights and journeys are still here.',
    });
  }, [clock, isServerReachable]);
}
