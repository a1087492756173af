import { ErrorState, SkeletonRows } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasOutletsRefreshFailed } from '../../store/outlets/outletsSelectors';
import { refreshOutlets } from '../../store/outlets/outletsThunks';

/** The loading or error state before any outlets are stored. */
export function OutletsLoadState() {
  const dispatch = useAppDispatch();
  const hasRefreshFailed = useAppSelector(selectHasOutletsRefreshFailed);
  return hasRefreshFailed ? (
    <ErrorState
      title="We couldn’t load the outlets"
      onRetry={() => void dispatch(refreshOutlets())}
    />
  ) : (
    <SkeletonRows label="Loading outlets" rowCount={6} />
  );
}
