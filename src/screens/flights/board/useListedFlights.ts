import { useCallback, useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Flight } from '../../../api/generated';
import {
  findMatchedCodeshares,
  getBoardStartMs,
  searchBoard,
  splitBoard,
  type BoardQuery,
} from '../../../domain/flights';
import { useIsScreenVisible } from '../../../hooks/useLiveRefresh';
import { useNow } from '../../../hooks/useNow';
import { MILLISECONDS_PER_MINUTE } from '../../../lib';
import { selectBoardFlights } from '../../../store/flights/flightsSelectors';
import { useAppSelector } from '../../../store/hooks';

/** After an absence this long, the board reopens at the current time. */
const REOPEN_AFTER_MS = 15 * MILLISECONDS_PER_MINUTE;

export interface BoardListing {
  flights: Flight[];
  /** By flight id, the codeshare number that the search matched. */
  matchedCodeshares: Record<string, string>;
  /** Null when no earlier flight is hidden. */
  onShowEarlier: (() => void) | null;
}

/** Returns the previous `value` for as long as the new one is shallowly equal to it. */
function useStableValue<Value>(value: Value): Value {
  const [stableValue, setStableValue] = useState(value);
  if (shallowEqual(stableValue, value)) return stableValue;
  setStableValue(value);
  return value;
}

/** The start stays fixed while the board is in view, so that rows do not shift as they are read. */
function useBoardStart(boardQuery: BoardQuery) {
  const nowMs = useNow(MILLISECONDS_PER_MINUTE).getTime();
  const isVisible = useIsScreenVisible();
  const currentStartMs = getBoardStartMs(boardQuery.direction, nowMs);
  const [startMs, setStartMs] = useState(currentStartMs);
  const [lastView, setLastView] = useState({ boardQuery, timeMs: nowMs });

  const shouldReopen =
    lastView.boardQuery !== boardQuery || Math.abs(nowMs - lastView.timeMs) > REOPEN_AFTER_MS;
  if (shouldReopen) setStartMs(currentStartMs);
  if (shouldReopen || (isVisible && lastView.timeMs !== nowMs)) {
    setLastView({ boardQuery, timeMs: nowMs });
  }
  return { startMs, setStartMs };
}

/**
 * Lists the flights that match `searchText`, from the time at which the board was opened.
 * `boardQuery` must keep its identity until the user selects another board.
 */
export function useListedFlights(boardQuery: BoardQuery, searchText: string): BoardListing {
  const boardFlights = useAppSelector(state => selectBoardFlights(state, boardQuery));
  const { startMs, setStartMs } = useBoardStart(boardQuery);

  const { listedFlights, earlierStartMs, matchedCodeshares } = useMemo(() => {
    const listing =
      searchText === ''
        ? splitBoard(boardFlights, startMs)
        : searchBoard(boardFlights, searchText, startMs);
    return {
      ...listing,
      matchedCodeshares: findMatchedCodeshares(listing.listedFlights, searchText),
    };
  }, [boardFlights, searchText, startMs]);

  const showEarlier = useCallback(() => {
    if (earlierStartMs !== null) setStartMs(earlierStartMs);
  }, [earlierStartMs, setStartMs]);

  return {
    flights: useStableValue(listedFlights),
    matchedCodeshares: useStableValue(matchedCodeshares),
    onShowEarlier: earlierStartMs === null ? null : showEarlier,
  };
}
