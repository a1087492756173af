import { Banner } from '../../components';
import { isFeedStale } from '../../domain/flights';
import { useNow } from '../../hooks/useNow';
import { formatTimeWithDay } from '../../lib';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';

interface StaleFlightsBannerProps {
  /** The last feed poll behind the flights on screen; `null` if none are cached. */
  feedUpdatedAt: string | null;
  onRetry: () => unknown;
}

/** Returns whether the device is offline or `feedUpdatedAt` is too old to present as live. */
export function useIsShowingSavedFlights(feedUpdatedAt: string | null): boolean {
  const now = useNow();
  const isOnline = useAppSelector(selectIsOnline);
  return feedUpdatedAt !== null && (!isOnline || isFeedStale(feedUpdatedAt, now));
}

export function StaleFlightsBanner({ feedUpdatedAt, onRetry }: StaleFlightsBannerProps) {
  const now = useNow();
  const isOnline = useAppSelector(selectIsOnline);
  const isShowingSavedFlights = useIsShowingSavedFlights(feedUpdatedAt);
  if (!isShowingSavedFlights || feedUpdatedAt === null) return null;

  const cause = isOnline ? 'Times may have changed.' : 'You’re offline.';
  return (
    <Banner
      icon={isOnline ? 'clock-alert-outline' : 'cloud-off-outline'}
      message={`${cause} Last updated ${formatTimeWithDay(feedUpdatedAt, now)}`}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
