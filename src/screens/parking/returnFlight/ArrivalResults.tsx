import { useCallback, useEffect, useState } from 'react';

import type { Flight } from '../../../api/generated';
import { Banner, EmptyState, ListCard, SkeletonRows, Text } from '../../../components';
import { findMatchedCodeshare, searchFlights } from '../../../domain/flights';
import { rankReturnFlights } from '../../../domain/parking';
import { toEpochMs, type DateKey, type Instant } from '../../../lib';
import { selectBoard, selectBoardFlights } from '../../../store/flights/flightsSelectors';
import { refreshBoard } from '../../../store/flights/flightsThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectFollows } from '../../../store/trips/tripsSelectors';
import { FlightRow } from '../../flights/FlightRow';

const MAX_RESULT_COUNT = 4;

interface ArrivalResultsProps {
  date: DateKey;
  query: string;
  entryAt: Instant;
  exitAt: Instant;
  onSelect: (flight: Flight) => void;
}

export function ArrivalResults({ date, query, entryAt, exitAt, onSelect }: ArrivalResultsProps) {
  const dispatch = useAppDispatch();
  const board = useAppSelector(state => selectBoard(state, { direction: 'arrival', date }));
  const flights = useAppSelector(state =>
    selectBoardFlights(state, { direction: 'arrival', date }),
  );
  const follows = useAppSelector(selectFollows);
  const [hasFailed, setHasFailed] = useState(false);

  const loadArrivals = useCallback(async () => {
    const { error } = await dispatch(refreshBoard({ direction: 'arrival', date }));
    setHasFailed(Boolean(error));
  }, [dispatch, date]);
  useEffect(() => void loadArrivals(), [loadArrivals]);

  function retry() {
    setHasFailed(false);
    void loadArrivals();
  }

  if (!board) {
    return hasFailed ? (
      <Banner message="We couldn’t load arrivals." action={{ label: 'Retry', onPress: retry }} />
    ) : (
      <SkeletonRows label="Loading arrivals" leading="time" rowCount={MAX_RESULT_COUNT} />
    );
  }
  if (!board.isScheduleAvailable && flights.length === 0) {
    return (
      <EmptyState
        icon="calendar-clock-outline"
        tone="info"
        title="No schedule for that day yet"
        message="You can add the flight to your booking later."
      />
    );
  }

  const candidates = rankReturnFlights(flights, { entryAt, exitAt }, Object.keys(follows));
  const matches = query.trim() ? searchFlights(candidates, query) : candidates;
  if (matches.length === 0) {
    return (
      <EmptyState
        icon="airplane-search"
        title="No arrival matches"
        message="Check the flight number, or try another day."
      />
    );
  }

  const shownFlights = matches
    .slice(0, MAX_RESULT_COUNT)
    .sort((first, second) => toEpochMs(first.scheduled) - toEpochMs(second.scheduled));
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
