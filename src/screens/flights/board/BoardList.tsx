import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type Ref } from 'react';

import type { Flight } from '../../../api/generated';
import { Button, ListCardItem, useBottomClearance, useRefreshControl } from '../../../components';
import type { BoardQuery } from '../../../domain/flights';
import { addDaysToDateKey, getStartOfDate, type DateKey } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { selectFollows } from '../../../store/trips/tripsSelectors';
import { spacing } from '../../../theme';
import { FlightRow } from '../FlightRow';
import { BoardListHeader } from './BoardListHeader';
import type { BoardListing } from './useListedFlights';

// Each search and board starts from its first row.
const SCROLL_ANCHORING = { disabled: true };

/** Points rendered beyond the viewport. Every extra row is also paid for on each keystroke. */
const DRAW_DISTANCE = 140;

interface BoardListProps extends BoardListing {
  listRef: Ref<FlashListRef<Flight>>;
  boardQuery: BoardQuery;
  today: DateKey;
  emptyState: ReactElement | null;
  onSelectBoard: (query: BoardQuery) => void;
  onRefresh: () => Promise<void>;
}

function getFlightKey(flight: Flight): string {
  return flight.id;
}

export const BoardList = memo(function BoardList({
  listRef,
  flights,
  matchedCodeshares,
  boardQuery,
  today,
  emptyState,
  onSelectBoard,
  onShowEarlier,
  onRefresh,
}: BoardListProps) {
  const navigation = useNavigation();
  const follows = useAppSelector(selectFollows);
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const openFlight = useCallback(
    (flightId: string) => navigation.navigate('FlightDetail', { flightId }),
    [navigation],
  );
  const { direction, date } = boardQuery;
  const referenceTime = getStartOfDate(date).getTime();

  function renderFlight({ item: flight, index }: ListRenderItemInfo<Flight>) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === flights.length - 1}>
        <FlightRow
          flight={flight}
          referenceTime={referenceTime}
          isFollowed={flight.id in follows}
          matchedCodeshare={matchedCodeshares[flight.id]}
          onPress={openFlight}
        />
      </ListCardItem>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={flights}
      keyExtractor={getFlightKey}
      renderItem={renderFlight}
      ListHeaderComponent={
        <BoardListHeader
          boardQuery={boardQuery}
          today={today}
          onSelectBoard={onSelectBoard}
          onShowEarlier={onShowEarlier}
        />
      }
      ListFooterComponent={
        date === today && flights.length > 0 ? (
          <Button
            variant="text"
            size="medium"
            icon="arrow-down"
            label={`Tomorrow’s ${direction}s`}
            onPress={() => onSelectBoard({ direction, date: addDaysToDateKey(today, 1) })}
          />
        ) : null
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottomClearance }}
      drawDistance={DRAW_DISTANCE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={refreshControl}
    />
  );
});
