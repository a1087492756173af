import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { FlightDirection } from '../../api/generated';
import { Screen, SegmentedControl, type Segment } from '../../components';
import { listAlternativeBoards, type BoardQuery } from '../../domain/flights';
import { useNow } from '../../hooks/useNow';
import { getDateKey, MILLISECONDS_PER_HOUR } from '../../lib';
import { selectBoard } from '../../store/flights/flightsSelectors';
import { prefetchBoards, refreshBoard } from '../../store/flights/flightsThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme';
import { BoardHeader } from './board/BoardHeader';
import { DIRECTIONS } from './board/boardText';
import { SearchableBoard } from './board/SearchableBoard';
import { StaleFlightsBanner } from './StaleFlightsBanner';
import { useFlightRefresh } from './useFlightRefresh';

const DIRECTION_SEGMENTS: Segment<FlightDirection>[] = [
  { value: 'departure', ...DIRECTIONS.departure },
  { value: 'arrival', ...DIRECTIONS.arrival },
];

export function FlightsScreen() {
  const dispatch = useAppDispatch();
  const today = getDateKey(useNow(MILLISECONDS_PER_HOUR));
  const [selection, setSelection] = useState<BoardQuery>({ direction: 'departure', date: today });

  // After midnight, a board that was showing today moves on to the new day.
  const date = selection.date < today ? today : selection.date;
  const { direction } = selection;
  const boardQuery = useMemo(() => ({ direction, date }), [direction, date]);
  const feedUpdatedAt = useAppSelector(
    state => selectBoard(state, boardQuery)?.feedUpdatedAt ?? null,
  );

  const { refresh, isUpdating } = useFlightRefresh(
    useCallback(async () => {
      const result = await dispatch(refreshBoard(boardQuery));
      // The other boards serve search suggestions, and offline use.
      if (!result.error) void dispatch(prefetchBoards(listAlternativeBoards(boardQuery, today)));
      return result;
    }, [dispatch, boardQuery, today]),
  );

  return (
    <Screen
      isScrollable={false}
      header={<BoardHeader feedUpdatedAt={feedUpdatedAt} isUpdating={isUpdating} />}>
      <SegmentedControl
        label="Departures or arrivals"
        options={DIRECTION_SEGMENTS}
        value={direction}
        onChange={nextDirection => setSelection({ direction: nextDirection, date })}
        style={styles.directions}
      />
      <SearchableBoard
        banner={
          !isUpdating && <StaleFlightsBanner feedUpdatedAt={feedUpdatedAt} onRetry={refresh} />
        }
        boardQuery={boardQuery}
        today={today}
        onSelectBoard={setSelection}
        onRefresh={refresh}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  directions: { marginBottom: spacing.md, marginHorizontal: spacing.gutter },
});
