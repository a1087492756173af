import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

const CLOCK_CHECK_INTERVAL_MS = 1_000;
const DEFAULT_RESOLUTION_MS = 15_000;

export function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, CLOCK_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/**
 * Returns the time for display, rounded down to `resolutionMs` (1,000 or more), and re-renders
 * when it changes. To timestamp data, call `services.clock.now()` instead.
 */
export function useNow(resolutionMs = DEFAULT_RESOLUTION_MS): Date {
  const { clock } = useServices();
  const epochMs = useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(clock.now().getTime() / resolutionMs) * resolutionMs,
  );
  return useMemo(() => new Date(epochMs), [epochMs]);
}
