import { useMemo, useState } from 'react';

import {
  getBoardStartMs,
  searchFlights,
  splitBoard,
  type BoardQuery,
} from '../../../domain/flights';
import { useNow } from '../../../hooks/useNow';
import { MILLISECONDS_PER_MINUTE } from '../../../lib';
import { selectBoardFlights } from '../../../store/flights/flightsSelectors';
import { useAppSelector } from '../../../store/hooks';
import { useIsScreenVisible } from '../useLiveRefresh';

/** After an absence this long, the board reopens at the current time. */
const REOPEN_AFTER_MS = 15 * MILLISECONDS_PER_MINUTE;

/**
 * Returns the flights to list: the matches for `searchText`, or without one those from the time at
 * which the board was opened. That time stays fixed, so that rows do not shift while being read.
 * `boardQuery` must keep its identity until the user selects another board.
 */
export function useListedFlights(boardQuery: BoardQuery, searchText: string) {
  const nowMs = useNow(MILLISECONDS_PER_MINUTE).getTime();
  const isVisible = useIsScreenVisible();
  const flights = useAppSelector(state => selectBoardFlights(state, boardQuery));

  const currentView = {
    boardQuery,
    seenAtMs: nowMs,
    startMs: getBoardStartMs(boardQuery.direction, nowMs),
  };
  const [view, setView] = useState(currentView);
  if (view.boardQuery !== boardQuery || Math.abs(nowMs - view.seenAtMs) > REOPEN_AFTER_MS) {
    setView(currentView);
  } else if (isVisible && view.seenAtMs !== nowMs) {
    setView({ ...view, seenAtMs: nowMs });
  }

  const split = useMemo(() => splitBoard(flights, view.startMs), [flights, view.startMs]);
  const matches = useMemo(
    () => (searchText === '' ? null : searchFlights(flights, searchText)),
    [flights, searchText],
  );
  const { earlierStartMs } = split;

  return {
    flights: matches ?? split.listedFlights,
    /** Null while searching, and when no earlier flight is hidden. */
    showEarlierFlights:
      matches === null && earlierStartMs !== null
        ? () => setView({ ...view, startMs: earlierStartMs })
        : null,
  };
}
