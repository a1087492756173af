import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Flight } from '../../api/generated';
import {
  Banner,
  Button,
  IconButton,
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
  // Prefers followed flights, then those that land nearest the exit time.
  const getDistance = (flight: Flight) =>
    follows[flight.id] ? -1 : Math.abs(toEpochMs(flight.scheduled) - toEpochMs(exitAt));
  candidates.sort((first, second) => getDistance(first) - getDistance(second));
  const matches = query.trim() ? searchFlights(candidates, query) : candidates;

  const shownFlights = matches
    .slice(0, MAX_RESULT_COUNT)
    .sort((first, second) => toEpochMs(first.scheduled) - toEpochMs(second.scheduled));

  if (matches.length === 0) {
    return <Banner tone="neutral" message="No arrival matches on that day." />;
  }
  return (
    <>
      <ListCard>
        {shownFlights.map(flight => (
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
  const [date, setDate] = useState(getDateKey(props.exitAt));
  const [query, setQuery] = useState('');

  function changeDate(dayCount: number) {
    const nextDate = addDaysToDateKey(date, dayCount);
    if (nextDate >= getDateKey(props.entryAt)) setDate(nextDate);
  }

  return (
    <>
      <SearchField
        label="Search arrivals"
        placeholder="Flight number, airline or city"
        value={query}
        onChangeText={setQuery}
      />
      <View style={styles.dateRow}>
        <IconButton icon="chevron-left" label="Previous day" onPress={() => changeDate(-1)} />
        <Text variant="label" align="center" aria-live="polite" style={styles.date}>
          Landing {formatDate(getStartOfDate(date))}
        </Text>
        <IconButton icon="chevron-right" label="Next day" onPress={() => changeDate(1)} />
      </View>
      <ArrivalResults key={date} date={date} query={query} {...props} />
    </>
  );
}

/** Searches one day's arrivals, starting with the day of `exitAt`. */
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

const styles = StyleSheet.create({
  dateRow: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
});
