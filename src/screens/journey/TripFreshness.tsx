import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsFirstRefreshPending } from '../../store/trips/tripRefreshSelectors';
import type { RootState } from '../../store/types';
import { LastUpdatedTag } from '../flights/LastUpdatedTag';
import { StaleFlightsBanner } from '../flights/StaleFlightsBanner';

const selectIsUpdating = (state: RootState) =>
  selectIsOnline(state) && selectIsFirstRefreshPending(state);

/** Shows `LastUpdatedTag` until the first refresh of the trips settles. */
export function UpdatingTag({ feedUpdatedAt }: { feedUpdatedAt: string | null }) {
  return useAppSelector(selectIsUpdating) ? <LastUpdatedTag feedUpdatedAt={feedUpdatedAt} /> : null;
}

interface StaleTripBannerProps {
  feedUpdatedAt: string | null;
  onRetry: () => Promise<void>;
}

export function StaleTripBanner(props: StaleTripBannerProps) {
  return useAppSelector(selectIsUpdating) ? null : <StaleFlightsBanner {...props} />;
}
