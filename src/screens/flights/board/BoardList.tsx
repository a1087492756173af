import { useNavigation } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type ReactNode, type Ref } from 'react';

import type { Flight } from '../../../api/generated';
import { Button, ListCardItem, useBottomClearance, useRefreshControl } from '../../../components';
import type { BoardQuery } from '../../../domain/flights';
import { addDaysToDateKey, getStartOfDate, type DateKey } from '../../../lib';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectFollows } from '../../../store/trips/tripsSelectors';
import { codeshareChosen } from '../../../store/trips/tripsSlice';
import { spacing } from '../../../theme';
import { FlightRow } from '../FlightRow';
import { BoardListHeader } from './BoardListHeader';
import type { BoardListing } from './useListedFlights';

// Each search and board starts from its first row.
const SCROLL_ANCHORING = { disabled: true };

// A keystroke re-renders every mounted row, so few are kept outside the viewport while typing.
// Dragging the list dismisses the keyboard, which restores the distance that scrolling needs.
const DRAW_DISTANCES = { typing: 0, scrolling: 250 };
const RECYCLE_POOL_SIZE = 1;

interface BoardListProps extends BoardListing {
  listRef: Ref<FlashListRef<Flight>>;
  banner: ReactNode;
  boardQuery: BoardQuery;
  today: DateKey;
  isTyping: boolean;
  emptyState: ReactElement | null;
  onSelectBoard: (query: BoardQuery) => void;
  onRefresh: () => Promise<void>;
}

function getFlightKey(flight: Flight): string {
  return flight.id;
}

const TomorrowButton = memo(function TomorrowButton({
  direction,
  today,
  onSelectBoard,
}: Pick<BoardQuery, 'direction'> & Pick<BoardListProps, 'today' | 'onSelectBoard'>) {
  return (
    <Button
      variant="text"
      size="medium"
      icon="arrow-down"
      label={`Tomorrow’s ${direction}s`}
      onPress={() => onSelectBoard({ direction, date: addDaysToDateKey(today, 1) })}
    />
  );
});

export const BoardList = memo(function BoardList({
  listRef,
  flights,
  matchedCodeshares,
  banner,
  boardQuery,
  today,
  isTyping,
  emptyState,
  onSelectBoard,
  onShowEarlier,
  onRefresh,
}: BoardListProps) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const follows = useAppSelector(selectFollows);
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const openFlight = useCallback(
    (flightId: string, codeshareIata?: string) => {
      if (codeshareIata) dispatch(codeshareChosen({ flightId, codeshareIata }));
      navigation.navigate('FlightDetail', { flightId });
    },
    [dispatch, navigation],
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
          banner={banner}
          boardQuery={boardQuery}
          today={today}
          onSelectBoard={onSelectBoard}
          onShowEarlier={onShowEarlier}
        />
      }
      ListFooterComponent={
        date === today && flights.length > 0 ? (
          <TomorrowButton direction={direction} today={today} onSelectBoard={onSelectBoard} />
        ) : null
      }
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottomClearance }}
      drawDistance={isTyping ? DRAW_DISTANCES.typing : DRAW_DISTANCES.scrolling}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      maxItemsInRecyclePool={RECYCLE_POOL_SIZE}
      refreshControl={refreshControl}
    />
  );
});
