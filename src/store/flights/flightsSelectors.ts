import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { Flight, FlightChangeEvent } from '../../api/generated';
import type { BoardQuery } from '../../domain/flights';
import { toEpochMs, type DateKey } from '../../lib';
import type { RootState } from '../types';
import { getBoardKey, getFlightBoardKey, isLater, type CachedBoard } from './flightCache';

const EMPTY_HISTORY: FlightChangeEvent[] = [];

/** One result for each of the boards that a search and its suggestions read together. */
const BOARD_RESULT_CACHE_SIZE = 4;

export const selectFlightsById = (state: RootState) => state.flights.flightsById;

export const selectStreamConnectionCount = (state: RootState) =>
  state.flights.streamConnectionCount;

export function selectFlightById(state: RootState, flightId: string): Flight | undefined {
  return state.flights.flightsById[flightId];
}

/** Returns whether the flight has been fetched singly, which is how its history arrives. */
export function selectHasFlightHistory(state: RootState, flightId: string): boolean {
  return flightId in state.flights.detailsById;
}

/** Returns the flight's change events, oldest first. */
export function selectFlightHistory(state: RootState, flightId: string): FlightChangeEvent[] {
  return state.flights.detailsById[flightId]?.statusHistory ?? EMPTY_HISTORY;
}

export function selectBoard(state: RootState, query: BoardQuery): CachedBoard | undefined {
  return state.flights.boardsByKey[getBoardKey(query)];
}

/** Returns the last date with a schedule, according to the most recently fetched board. */
export function selectLastScheduleDate(state: RootState): DateKey | null {
  return Object.values(state.flights.boardsByKey).pop()?.lastScheduleDate ?? null;
}

/** Returns the board's flights by scheduled time; none if the board is not cached. */
export const selectBoardFlights = createSelector(
  [
    selectFlightsById,
    (state: RootState, query: BoardQuery) => selectBoard(state, query)?.flightIds,
  ],
  (flightsById, flightIds = []) =>
    flightIds
      .flatMap(id => flightsById[id] ?? [])
      .sort((first, second) => toEpochMs(first.scheduled) - toEpochMs(second.scheduled)),
  { memoize: lruMemoize, memoizeOptions: { maxSize: BOARD_RESULT_CACHE_SIZE } },
);

/** Returns the time of the latest feed poll that confirmed the cached flight. */
export function selectFeedUpdatedAt(state: RootState, flightId: string): string | null {
  const flight = selectFlightById(state, flightId);
  const board = flight && state.flights.boardsByKey[getFlightBoardKey(flight)];
  const boardTime = board?.flightIds.includes(flightId) ? board.feedUpdatedAt : null;
  const detailTime = state.flights.detailsById[flightId]?.feedUpdatedAt ?? null;
  return isLater(boardTime, detailTime) ? boardTime : detailTime;
}

/** Returns the earliest `selectFeedUpdatedAt` among the cached flights in `flightIds`. */
export function selectOldestFeedUpdatedAt(state: RootState, flightIds: string[]): string | null {
  const times = flightIds.flatMap(id => selectFeedUpdatedAt(state, id) ?? []);
  return times.sort((first, second) => toEpochMs(first) - toEpochMs(second))[0] ?? null;
}
