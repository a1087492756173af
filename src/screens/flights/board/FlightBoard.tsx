import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef, type ReactNode } from 'react';

import type { Flight } from '../../../api/generated';
import type { BoardQuery } from '../../../domain/flights';
import type { DateKey } from '../../../lib';
import { BoardList } from './BoardList';
import { EmptyBoard } from './EmptyBoard';
import { useListedFlights } from './useListedFlights';

export interface FlightBoardProps {
  banner: ReactNode;
  boardQuery: BoardQuery;
  today: DateKey;
  searchText: string;
  /** Whether the search field has focus. */
  isTyping: boolean;
  onSelectBoard: (query: BoardQuery) => void;
  onClearSearch: () => void;
  onRefresh: () => Promise<void>;
}

/** The scrolling part of the Flights screen. A search with the same result leaves it untouched. */
export const FlightBoard = memo(function FlightBoard({
  banner,
  isTyping,
  onRefresh,
  ...props
}: FlightBoardProps) {
  const { boardQuery, today, searchText, onSelectBoard } = props;
  const listing = useListedFlights(boardQuery, searchText);
  const listRef = useRef<FlashListRef<Flight>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [boardQuery, searchText]);

  return (
    <BoardList
      {...listing}
      listRef={listRef}
      banner={banner}
      boardQuery={boardQuery}
      today={today}
      isTyping={isTyping}
      emptyState={
        listing.flights.length === 0 ? (
          <EmptyBoard onRetry={() => void onRefresh()} {...props} />
        ) : null
      }
      onSelectBoard={onSelectBoard}
      onRefresh={onRefresh}
    />
  );
});
