import { api } from '../../../api/generated';
import { EmptyState, ErrorState, SkeletonRows } from '../../../components';
import type { BoardQuery } from '../../../domain/flights';
import { addDaysToDateKey, type DateKey } from '../../../lib';
import { selectBoard } from '../../../store/flights/flightsSelectors';
import { useAppSelector } from '../../../store/hooks';
import { selectSettledError, useFailureMessage } from '../useFailureMessage';
import { describeBoardDate, DIRECTIONS } from './boardText';
import { NoSearchResults } from './NoSearchResults';

interface EmptyBoardProps {
  boardQuery: BoardQuery;
  today: DateKey;
  searchText: string;
  onSelectBoard: (query: BoardQuery) => void;
  onClearSearch: () => void;
  onRetry: () => void;
}

/** Explains why the board lists no flight. */
export function EmptyBoard({ onRetry, ...props }: EmptyBoardProps) {
  const { boardQuery, today, searchText, onSelectBoard } = props;
  const { direction, date } = boardQuery;
  const board = useAppSelector(state => selectBoard(state, boardQuery));
  const { error } = api.endpoints.listFlights.useQueryState(boardQuery, {
    selectFromResult: selectSettledError,
  });
  const failureMessage = useFailureMessage(error);

  if (!board) {
    return failureMessage ? (
      <ErrorState title="We couldn’t load flights" message={failureMessage} onRetry={onRetry} />
    ) : (
      <SkeletonRows label="Loading flights" leading="time" rowCount={7} />
    );
  }
  if (!board.isScheduleAvailable && board.flightIds.length === 0) {
    return (
      <EmptyState
        icon="calendar-clock-outline"
        title="Schedule not available yet"
        message={`${DIRECTIONS[direction].label} ${describeBoardDate(date, today)} will show here once the airlines publish them.`}
        action={{ variant: 'tonal', icon: 'refresh', label: 'Check again', onPress: onRetry }}
      />
    );
  }
  if (searchText !== '') return <NoSearchResults {...props} />;

  const otherDate = date === today ? addDaysToDateKey(today, 1) : today;
  return (
    <EmptyState
      icon="weather-night"
      title={date === today ? `No more ${direction}s today` : `No ${direction}s`}
      message={`There are no ${direction}s to come ${describeBoardDate(date, today)}.`}
      action={{
        variant: 'tonal',
        label: `See ${describeBoardDate(otherDate, today)}’s ${direction}s`,
        onPress: () => onSelectBoard({ direction, date: otherDate }),
      }}
    />
  );
}
