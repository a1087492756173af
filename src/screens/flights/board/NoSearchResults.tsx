import { shallowEqual } from 'react-redux';

import { EmptyState, ListCard, ListRow } from '../../../components';
import { listAlternativeBoards, searchFlights, type BoardQuery } from '../../../domain/flights';
import { formatCount, type DateKey } from '../../../lib';
import { selectBoardFlights } from '../../../store/flights/flightsSelectors';
import { useAppSelector } from '../../../store/hooks';
import { describeBoardDate, DIRECTIONS } from './boardText';

interface NoSearchResultsProps {
  boardQuery: BoardQuery;
  today: DateKey;
  searchText: string;
  onSelectBoard: (query: BoardQuery) => void;
  onClearSearch: () => void;
}

/** Says that nothing matches, and offers the cached boards on which the same search does match. */
export function NoSearchResults({
  boardQuery,
  today,
  searchText,
  onSelectBoard,
  onClearSearch,
}: NoSearchResultsProps) {
  const alternatives = listAlternativeBoards(boardQuery, today);
  const matchCounts = useAppSelector(
    state =>
      alternatives.map(query => searchFlights(selectBoardFlights(state, query), searchText).length),
    shallowEqual,
  );
  const suggestions = alternatives
    .map((query, index) => ({ query, matchCount: matchCounts[index] ?? 0 }))
    .filter(({ matchCount }) => matchCount > 0);
  const summary = `Nothing matches “${searchText.trim()}” ${describeBoardDate(boardQuery.date, today)}.`;

  if (suggestions.length === 0) {
    return (
      <EmptyState
        icon="airplane-search"
        title={`No ${boardQuery.direction}s found`}
        message={`${summary} Check your booking, or try another date.`}
        action={{ variant: 'tonal', label: 'Show all flights', onPress: onClearSearch }}
      />
    );
  }
  // No illustration, so that the suggestions stay above the open keyboard.
  return (
    <ListCard>
      <ListRow
        icon="airplane-search"
        iconTone="neutral"
        title={`No ${boardQuery.direction}s found`}
        subtitle={summary}
      />
      {suggestions.map(({ query, matchCount }) => (
        <ListRow
          key={`${query.date}-${query.direction}`}
          icon={DIRECTIONS[query.direction].icon}
          title={`${DIRECTIONS[query.direction].label} ${describeBoardDate(query.date, today)}`}
          subtitle={formatCount(matchCount, 'matching flight')}
          subtitleColor="primary"
          onPress={() => onSelectBoard(query)}
        />
      ))}
    </ListCard>
  );
}
