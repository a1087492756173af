import { Banner } from '../../components';
import { formatCount } from '../../lib';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasLastSyncFailed, selectUnsyncedTripCount } from '../../store/sync/syncSelectors';
import { syncTrips } from '../../store/sync/syncThunks';

export function UnsyncedTripsBanner() {
  const dispatch = useAppDispatch();
  const tripCount = useAppSelector(selectUnsyncedTripCount);
  // An upload in progress is not shown, so that the banner does not flash after sign-in.
  const isBlocked = useAppSelector(
    state => !selectIsOnline(state) || selectHasLastSyncFailed(state),
  );
  if (tripCount === 0 || !isBlocked) return null;

  return (
    <Banner
      icon="cloud-upload-outline"
      message={`Changes to ${formatCount(tripCount, 'trip')} are waiting to sync.`}
      action={{ label: 'Retry', onPress: () => void dispatch(syncTrips()) }}
    />
  );
}
