import { api } from '../../api/generated';
import type { AppThunk } from '../types';
import type { BoardQuery } from './flightCache';

// The slice holds the result, so the query cache needs no subscription.
const FETCH_OPTIONS = { subscribe: false, forceRefetch: true };

/** `error` is undefined on success. */
export interface RefreshResult {
  error?: unknown;
}

/** Fetches a flight with its history into the cache. Never rejects. */
export function refreshFlight(flightId: string): AppThunk<Promise<RefreshResult>> {
  return async dispatch => {
    const { error } = await dispatch(
      api.endpoints.getFlight.initiate({ id: flightId }, FETCH_OPTIONS),
    );
    return { error };
  };
}

/** Fetches a board into the cache. Never rejects. */
export function refreshBoard(query: BoardQuery): AppThunk<Promise<RefreshResult>> {
  return async dispatch => {
    const { error } = await dispatch(api.endpoints.listFlights.initiate(query, FETCH_OPTIONS));
    return { error };
  };
}
