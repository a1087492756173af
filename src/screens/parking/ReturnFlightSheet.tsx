import { useEffect, useState } from 'react';

import type { Flight } from '../../api/generated';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  ListCard,
  SearchField,
  Sheet,
  SkeletonRows,
  Text,
} from '../../components';
import { findMatchedCodeshare, searchFlights } from '../../domain/flights';
import { getMovementTime } from '../../domain/journey';
import {
  addDaysToDateKey,
  formatDate,
  getDateKey,
  getStartOfDate,
  toEpochMs,
  type DateKey,
  type Instant,
} from '../../lib';
import { selectBoard, selectBoardFlights } from '../../store/flights/flightsSelectors';
import { refreshBoard } from '../../store/flights/flightsThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFollows } from '../../store/trips/tripsSelectors';
import { FlightRow } from '../flights/FlightRow';

const MAX_RESULT_COUNT = 4;
const DAY_OFFSETS = [-1, 0, 1];

interface ReturnFlightSearchProps {
  entryAt: Instant;
  exitAt: Instant;
  onSelect: (flight: Flight) => void;
}

interface ReturnFlightSheetProps extends ReturnFlightSearchProps {
  isOpen: boolean;
  error?: string | null;
  /** Omit it when no flight is chosen. */
  onRemove?: () => void;
  onClose: () => void;
}

function ArrivalResults({
  date,
  query,
  entryAt,
  exitAt,
  onSelect,
}: ReturnFlightSearchProps & { date: DateKey; query: string }) {
  const dispatch = useAppDispatch();
  const board = useAppSelector(state => selectBoard(state, { direction: 'arrival', date }));
  const flights = useAppSelector(state =>
    selectBoardFlights(state, { direction: 'arrival', date }),
  );
  const follows = useAppSelector(selectFollows);
  const [attempt, setAttempt] = useState({ count: 0, hasFailed: false });

  useEffect(() => {
    void dispatch(refreshBoard({ direction: 'arrival', date })).then(({ error }) =>
      setAttempt(current => ({ ...current, hasFailed: Boolean(error) })),
    );
  }, [dispatch, date, attempt.count]);

  if (!board && !attempt.hasFailed) {
    return <SkeletonRows label="Loading arrivals" leading="time" rowCount={MAX_RESULT_COUNT} />;
  }
  if (!board) {
    const onPress = () => setAttempt({ count: attempt.count + 1, hasFailed: false });
    return <Banner message="We couldn’t load arrivals." action={{ label: 'Retry', onPress }} />;
  }
  if (!board.isScheduleAvailable && flights.length === 0) {
    const message = 'That day’s schedule isn’t out yet. Add the flight to your booking later.';
    return <Banner tone="info" message={message} />;
  }

  const candidates = flights.filter(
    flight => getMovementTime(flight).getTime() > toEpochMs(entryAt),
  );
  const getDistance = (flight: Flight) =>
    follows[flight.id] ? -1 : Math.abs(toEpochMs(flight.scheduled) - toEpochMs(exitAt));
  const matches = query.trim()
    ? searchFlights(candidates, query)
    : candidates.sort((first, second) => getDistance(first) - getDistance(second));

  if (matches.length === 0) {
    return <Banner tone="neutral" message="No arrival matches on that day." />;
  }
  return (
    <>
      <ListCard>
        {matches.slice(0, MAX_RESULT_COUNT).map(flight => (
          <FlightRow
            key={flight.id}
            flight={flight}
            referenceTime={flight.scheduled}
            isFollowed={flight.id in follows}
            matchedCodeshare={findMatchedCodeshare(flight, query)}
            onPress={() => onSelect(flight)}
          />
        ))}
      </ListCard>
      {matches.length > MAX_RESULT_COUNT && (
        <Text variant="caption" align="center">
          Not here? Search for your flight number.
        </Text>
      )}
    </>
  );
}

function ReturnFlightSearch(props: ReturnFlightSearchProps) {
  const exitDate = getDateKey(props.exitAt);
  const [date, setDate] = useState(exitDate);
  const [query, setQuery] = useState('');
  const dates = DAY_OFFSETS.map(offset => addDaysToDateKey(exitDate, offset)).filter(
    dateKey => dateKey >= getDateKey(props.entryAt),
  );

  return (
    <>
      <SearchField
        label="Search arrivals"
        placeholder="Flight number, airline or city"
        value={query}
        onChangeText={setQuery}
      />
      <ChipRow>
        {dates.map(dateKey => (
          <Chip
            key={dateKey}
            role="radio"
            label={formatDate(getStartOfDate(dateKey))}
            isSelected={dateKey === date}
            onPress={() => setDate(dateKey)}
          />
        ))}
      </ChipRow>
      <ArrivalResults key={date} date={date} query={query} {...props} />
    </>
  );
}

/** Searches the arrivals of the exit day and the days beside it. */
export function ReturnFlightSheet({
  isOpen,
  error,
  onRemove,
  onClose,
  ...props
}: ReturnFlightSheetProps) {
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Your flight home"
      message="We’ll follow it, and tell you if it will land after your parking ends.">
      {error ? <Banner tone="error" message={error} /> : null}
      <ReturnFlightSearch {...props} />
      {onRemove && <Button variant="text" label="Remove return flight" onPress={onRemove} />}
    </Sheet>
  );
}
