import { Banner } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useRequest } from '../../hooks/useRequest';
import { formatTimeWithDay } from '../../lib';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';

interface SavedDataBannerProps {
  fetchedAt: string | null;
  hasRefreshFailed: boolean;
  onRetry: () => Promise<unknown>;
}

/** Shows the age of stored data while the device is offline or the last refresh failed. */
export function SavedDataBanner({ fetchedAt, hasRefreshFailed, onRetry }: SavedDataBannerProps) {
  const now = useNow();
  const isOnline = useAppSelector(selectIsOnline);
  const retry = useRequest(onRetry);
  if (!fetchedAt || (isOnline && !hasRefreshFailed)) return null;

  const cause = isOnline ? 'Can’t refresh.' : 'You’re offline.';
  return (
    <Banner
      icon="cloud-off-outline"
      message={`${retry.isPending ? 'Refreshing…' : cause} Last updated ${formatTimeWithDay(fetchedAt, now)}`}
      action={{ label: 'Retry', onPress: () => void retry.submit() }}
    />
  );
}
