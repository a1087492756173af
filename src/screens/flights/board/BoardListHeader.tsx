import { memo, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner, Button } from '../../../components';
import type { BoardQuery } from '../../../domain/flights';
import type { DateKey } from '../../../lib';
import { selectBoard } from '../../../store/flights/flightsSelectors';
import { useAppSelector } from '../../../store/hooks';
import { sizes, spacing } from '../../../theme';
import { BoardDates } from './BoardDates';

interface BoardListHeaderProps {
  banner: ReactNode;
  boardQuery: BoardQuery;
  today: DateKey;
  onSelectBoard: (query: BoardQuery) => void;
  onShowEarlier: (() => void) | null;
}

export const BoardListHeader = memo(function BoardListHeader({
  banner,
  boardQuery,
  today,
  onSelectBoard,
  onShowEarlier,
}: BoardListHeaderProps) {
  const { direction } = boardQuery;
  const isSchedulePartial = useAppSelector(state => {
    const board = selectBoard(state, boardQuery);
    return board !== undefined && !board.isScheduleAvailable && board.flightIds.length > 0;
  });
  const isLoading = useAppSelector(state => selectBoard(state, boardQuery) === undefined);
  const selectDate = useCallback(
    (date: DateKey) => onSelectBoard({ direction, date }),
    [direction, onSelectBoard],
  );

  return (
    <View style={styles.header}>
      {banner}
      <BoardDates today={today} selectedDate={boardQuery.date} onSelect={selectDate} />
      {isSchedulePartial && (
        <Banner tone="info" message="The full schedule for this day isn’t available yet." />
      )}
      {onShowEarlier && (
        <Button
          variant="text"
          size="medium"
          icon="arrow-up"
          label="Earlier flights"
          onPress={onShowEarlier}
          style={styles.earlierButton}
        />
      )}
      {/* Today's board almost always arrives with that button, which must not move the rows. */}
      {isLoading && boardQuery.date === today && <View style={styles.earlierButton} />}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  earlierButton: { minHeight: sizes.touchTarget, marginVertical: -(spacing.sm + spacing.xxs) },
});
