import { EmptyState } from '../../../components';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectHasLoadedOutlets, selectOutlets } from '../../../store/outlets/outletsSelectors';
import { refreshOutlets } from '../../../store/outlets/outletsThunks';
import { OutletsLoadState } from '../OutletsLoadState';

/** Explains an empty list: still loading, failed to load, none published, or none matching. */
export function NoOutlets({ onClearFilters }: { onClearFilters: () => void }) {
  const dispatch = useAppDispatch();
  const hasOutlets = useAppSelector(selectOutlets).length > 0;
  const hasLoaded = useAppSelector(selectHasLoadedOutlets);
  const refresh = () => void dispatch(refreshOutlets());

  if (!hasLoaded) return <OutletsLoadState />;
  return hasOutlets ? (
    <EmptyState
      icon="store-search-outline"
      title="Nothing matches"
      message="Try another word, or fewer filters."
      action={{ label: 'Clear filters', variant: 'tonal', onPress: onClearFilters }}
    />
  ) : (
    <EmptyState
      icon="storefront-outline"
      title="No outlets yet"
      message="The airport hasn’t listed its shops and eateries."
      action={{ label: 'Check again', variant: 'tonal', onPress: refresh }}
    />
  );
}
