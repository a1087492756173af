import { api } from '../../api/generated';
import type { BoardQuery } from '../../domain/flights';
import { MILLISECONDS_PER_MINUTE, toEpochMs } from '../../lib';
import type { AppThunk } from '../types';
import { selectBoard } from './flightsSelectors';

const PREFETCH_MAX_AGE_MS = 30 * MILLISECONDS_PER_MINUTE;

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

/** Fetches each board that is missing or older than `PREFETCH_MAX_AGE_MS`. Never rejects. */
export function prefetchBoards(queries: BoardQuery[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock }) => {
    const outdatedQueries = queries.filter(query => {
      const feedUpdatedAt = selectBoard(getState(), query)?.feedUpdatedAt ?? 0;
      return clock.now().getTime() - toEpochMs(feedUpdatedAt) > PREFETCH_MAX_AGE_MS;
    });
    await Promise.all(outdatedQueries.map(query => dispatch(refreshBoard(query))));
  };
}
