import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '../store/types';
import { subscribeToClock } from './useNow';
import { useServices } from './useServices';

/**
 * Selects a value that depends on both the state and the time. It re-renders only when the value's
 * JSON changes, so a screen that shows a journey does not re-render on every clock tick.
 */
export function useClockSelector<Value>(selector: (state: RootState, now: Date) => Value): Value {
  const store = useStore<RootState>();
  const { clock } = useServices();
  const latest = useRef<{ json: string; value: Value }>(null);

  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromStore = store.subscribe(listener);
      const unsubscribeFromClock = subscribeToClock(listener);
      return () => {
        unsubscribeFromStore();
        unsubscribeFromClock();
      };
    },
    [store],
  );

  return useSyncExternalStore(subscribe, () => {
    const value = selector(store.getState(), clock.now());
    const json = JSON.stringify([value]);
    if (latest.current?.json !== json) latest.current = { json, value };
    return latest.current.value;
  });
}
