import type { AppThunk } from '../types';

/** Resolves when the refresh is complete, after which the OS may suspend the app. */
export function runBackgroundRefresh(): AppThunk<Promise<void>> {
  return async () => {};
}
