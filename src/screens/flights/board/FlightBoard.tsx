import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { api } from '../../../api/generated';
import { Banner, Button } from '../../../components';
import type { BoardQuery } from '../../../domain/flights';
import { addDaysToDateKey, type DateKey } from '../../../lib';
import { selectBoard } from '../../../store/flights/flightsSelectors';
import { useAppSelector } from '../../../store/hooks';
import { spacing } from '../../../theme';
import { selectSettledError } from '../useFailureMessage';
import { BoardDates } from './BoardDates';
import { BoardList } from './BoardList';
import { EmptyBoard } from './EmptyBoard';
import { useListedFlights } from './useListedFlights';

interface FlightBoardProps {
  boardQuery: BoardQuery;
  today: DateKey;
  searchText: string;
  onSelectBoard: (query: BoardQuery) => void;
  onClearSearch: () => void;
  onRefresh: () => Promise<void>;
}

/** The scrolling part of the Flights screen: dates, flights, and the state shown without any. */
export const FlightBoard = memo(function FlightBoard({ onRefresh, ...props }: FlightBoardProps) {
  const { boardQuery, today, searchText, onSelectBoard } = props;
  const { direction, date } = boardQuery;
  const board = useAppSelector(state => selectBoard(state, boardQuery));
  const { error } = api.endpoints.listFlights.useQueryState(boardQuery, {
    selectFromResult: selectSettledError,
  });
  const { flights, showEarlierFlights } = useListedFlights(boardQuery, searchText);
  const selectDate = useCallback(
    (nextDate: DateKey) => onSelectBoard({ direction, date: nextDate }),
    [direction, onSelectBoard],
  );

  const header = (
    <View style={styles.header}>
      <BoardDates today={today} selectedDate={date} onSelect={selectDate} />
      {board && !board.isScheduleAvailable && board.flightIds.length > 0 && (
        <Banner tone="info" message="The full schedule for this day isn’t available yet." />
      )}
      {showEarlierFlights && (
        <Button
          variant="text"
          size="medium"
          icon="arrow-up"
          label="Earlier flights"
          onPress={showEarlierFlights}
          style={styles.earlierButton}
        />
      )}
    </View>
  );
  const footer =
    date === today && flights.length > 0 ? (
      <Button
        variant="text"
        size="medium"
        icon="arrow-down"
        label={`Tomorrow’s ${direction}s`}
        onPress={() => selectDate(addDaysToDateKey(today, 1))}
        style={styles.footer}
      />
    ) : null;

  return (
    <BoardList
      flights={flights}
      boardQuery={boardQuery}
      searchText={searchText}
      header={header}
      footer={footer}
      emptyState={
        <EmptyBoard board={board} error={error} onRetry={() => void onRefresh()} {...props} />
      }
      onRefresh={onRefresh}
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  earlierButton: { marginVertical: -spacing.sm - spacing.xxs },
  footer: { marginTop: spacing.xs },
});
