import { Banner } from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatTimeWithDay } from '../../lib';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';

interface SavedDataBannerProps {
  fetchedAt: string | null;
  hasRefreshFailed: boolean;
  onRetry: () => void;
}

/** Shows the age of stored data while the device is offline or the last refresh failed. */
export function SavedDataBanner({ fetchedAt, hasRefreshFailed, onRetry }: SavedDataBannerProps) {
  const now = useNow();
  const isOnline = useAppSelector(selectIsOnline);
  if (!fetchedAt || (isOnline && !hasRefreshFailed)) return null;

  const cause = isOnline ? 'Can’t refresh.' : 'You’re offline.';
  return (
    <Banner
      icon="cloud-off-outline"
      message={`${cause} Last updated ${formatTimeWithDay(fetchedAt, now)}`}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
