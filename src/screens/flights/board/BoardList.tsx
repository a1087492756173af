import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';

import type { Flight } from '../../../api/generated';
import { ListCardItem, useBottomClearance, useRefreshControl } from '../../../components';
import { findMatchedCodeshare, type BoardQuery } from '../../../domain/flights';
import { getStartOfDate } from '../../../lib';
import { useAppSelector } from '../../../store/hooks';
import { selectFollows } from '../../../store/trips/tripsSelectors';
import { spacing } from '../../../theme';
import { FlightRow } from '../FlightRow';

// Each search and board starts from its first row.
const SCROLL_ANCHORING = { disabled: true };

interface BoardListProps {
  flights: Flight[];
  boardQuery: BoardQuery;
  searchText: string;
  header: ReactElement;
  footer: ReactElement | null;
  emptyState: ReactElement;
  onRefresh: () => Promise<void>;
}

function getFlightKey(flight: Flight): string {
  return flight.id;
}

export function BoardList({
  flights,
  boardQuery,
  searchText,
  header,
  footer,
  emptyState,
  onRefresh,
}: BoardListProps) {
  const navigation = useNavigation();
  const follows = useAppSelector(selectFollows);
  const bottomClearance = useBottomClearance();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Flight>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [boardQuery, searchText]);

  const openFlight = useCallback(
    (flightId: string) => navigation.navigate('FlightDetail', { flightId }),
    [navigation],
  );
  const referenceTime = getStartOfDate(boardQuery.date).getTime();

  function renderFlight({ item: flight, index }: ListRenderItemInfo<Flight>) {
    return (
      <ListCardItem isFirst={index === 0} isLast={index === flights.length - 1}>
        <FlightRow
          flight={flight}
          referenceTime={referenceTime}
          isFollowed={flight.id in follows}
          matchedCodeshare={findMatchedCodeshare(flight, searchText)}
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
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom: bottomClearance }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      refreshControl={refreshControl}
    />
  );
}
