import { Banner } from '../../components';
import { formatCount } from '../../lib';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnsyncedTripCount } from '../../store/sync/syncSelectors';
import { syncTrips } from '../../store/sync/syncThunks';

export function UnsyncedTripsBanner() {
  const dispatch = useAppDispatch();
  const tripCount = useAppSelector(selectUnsyncedTripCount);
  if (tripCount === 0) return null;

  return (
    <Banner
      icon="cloud-upload-outline"
      message={`Changes to ${formatCount(tripCount, 'trip')} are waiting to sync.`}
      action={{ label: 'Retry', onPress: () => void dispatch(syncTrips()) }}
    />
  );
}
