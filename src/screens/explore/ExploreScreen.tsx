import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { IconButton, Screen, ScreenHeader } from '../../components';
import {
  createListings,
  filterListings,
  NO_FILTERS,
  type OutletFilters,
} from '../../domain/outlets';
import { useNow } from '../../hooks/useNow';
import { useRefreshOnFocus } from '../../hooks/useRefreshOnFocus';
import { useServices } from '../../hooks/useServices';
import { isDeviceZoneDifferent, joinDetails, MILLISECONDS_PER_MINUTE } from '../../lib';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectHasLoadedOutlets,
  selectHasOutletsRefreshFailed,
  selectOutlets,
  selectOutletsFetchedAt,
} from '../../store/outlets/outletsSelectors';
import { refreshOutlets } from '../../store/outlets/outletsThunks';
import { refreshOffers } from '../../store/rewards/rewardsThunks';
import { ActiveFilters } from './list/ActiveFilters';
import { FilterBar } from './list/FilterBar';
import { NoOutlets } from './list/NoOutlets';
import { OfferCarousel } from './list/OfferCarousel';
import { OutletList } from './list/OutletList';
import { OutletMap } from './list/OutletMap';
import { TERMINAL_NAMES } from './outletText';
import { SavedDataBanner } from './SavedDataBanner';

/** Selects the time of the last refresh itself, so that a refresh does not re-render the list. */
function StaleOutletsBanner({ onRetry }: { onRetry: () => Promise<unknown> }) {
  const fetchedAt = useAppSelector(selectOutletsFetchedAt);
  const hasFailed = useAppSelector(selectHasOutletsRefreshFailed);
  return <SavedDataBanner fetchedAt={fetchedAt} hasRefreshFailed={hasFailed} onRetry={onRetry} />;
}

export function ExploreScreen() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { PinMap } = useServices();
  const now = useNow(MILLISECONDS_PER_MINUTE);
  const outlets = useAppSelector(selectOutlets);
  const isLoading = useAppSelector(
    state => !selectHasLoadedOutlets(state) && !selectHasOutletsRefreshFailed(state),
  );
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isMapShown, setIsMapShown] = useState(false);
  useRefreshOnFocus(refreshOutlets);
  useRefreshOnFocus(refreshOffers);

  const allListings = useMemo(() => createListings(outlets, now), [outlets, now]);
  const listings = useMemo(() => filterListings(allListings, filters), [allListings, filters]);
  const openCount = listings.filter(({ status }) => status.isOpen).length;
  const hasOutlets = outlets.length > 0;
  const hasOffersArea = (isLoading || listings.length > 0) && filters.query === '';

  const refresh = () => Promise.all([dispatch(refreshOutlets()), dispatch(refreshOffers())]);
  const changeFilters = (changes: Partial<OutletFilters>) =>
    setFilters(current => ({ ...current, ...changes }));
  const openOutlet = useCallback(
    (outletId: string) => navigation.navigate('OutletDetail', { outletId }),
    [navigation],
  );

  const subtitle = joinDetails(
    filters.terminal ? TERMINAL_NAMES[filters.terminal] : 'Both terminals',
    hasOutlets && `${openCount} open now`,
    isDeviceZoneDifferent(now) && 'Auckland time',
  );
  const viewToggle = PinMap && hasOutlets && (
    <IconButton
      icon={isMapShown ? 'format-list-bulleted' : 'map-outline'}
      label={isMapShown ? 'Show list' : 'Show map'}
      onPress={() => setIsMapShown(!isMapShown)}
    />
  );
  const header = <ScreenHeader title="Explore" subtitle={subtitle} trailing={viewToggle} />;
  const banner = <StaleOutletsBanner onRetry={refresh} />;
  const emptyContent = <NoOutlets onClearFilters={() => setFilters(NO_FILTERS)} />;

  if (PinMap && hasOutlets && isMapShown) {
    return (
      <Screen header={header}>
        {banner}
        <ActiveFilters filters={filters} onChange={changeFilters} />
        {listings.length === 0 ? (
          emptyContent
        ) : (
          <OutletMap PinMap={PinMap} listings={listings} now={now} onOutletPress={openOutlet} />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <OutletList
        listings={listings}
        now={now}
        hasTerminal={filters.terminal === null}
        emptyContent={emptyContent}
        onOutletPress={openOutlet}
        onRefresh={refresh}
        header={
          <>
            <FilterBar filters={filters} onChange={changeFilters} />
            {banner}
            {hasOffersArea && <OfferCarousel listings={listings} onOutletPress={openOutlet} />}
          </>
        }
      />
    </Screen>
  );
}
