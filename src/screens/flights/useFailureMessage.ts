import { getErrorMessage } from '../../api/apiError';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';

/** A `selectFromResult` that keeps a query's error, except while the query is being retried. */
export function selectSettledError(result: { isFetching: boolean; error?: unknown }) {
  return { error: result.isFetching ? undefined : result.error };
}

/** Returns why data is not arriving, in the traveller's words, or `null` while it may still load. */
export function useFailureMessage(error: unknown): string | null {
  const isOnline = useAppSelector(selectIsOnline);
  if (!isOnline) return 'You’re offline. This will load when you’re connected again.';
  return error ? getErrorMessage(error) : null;
}
