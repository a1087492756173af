import { StyleSheet, View } from 'react-native';

import { Tag } from '../../components';
import { formatTimeWithDay } from '../../lib';
import { selectIsOnline } from '../../store/device/deviceSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectIsFirstRefreshPending } from '../../store/trips/tripRefreshSelectors';
import type { RootState } from '../../store/types';
import { spacing } from '../../theme';
import { StaleFlightsBanner, useIsShowingSavedFlights } from '../flights/StaleFlightsBanner';
import { useToday } from './journeyHooks';

// Cached flights are stale at almost every launch. A banner that the first response removes would
// move the whole screen, so until that response a tag that takes no space gives their age instead.

const selectIsUpdating = (state: RootState) =>
  selectIsOnline(state) && selectIsFirstRefreshPending(state);

/** Place it directly after the screen's header. It overlaps the top edge of the content. */
export function UpdatingTag({ feedUpdatedAt }: { feedUpdatedAt: string | null }) {
  const today = useToday();
  const isUpdating = useAppSelector(selectIsUpdating);
  const isStale = useIsShowingSavedFlights(feedUpdatedAt);
  if (!isUpdating || !isStale || feedUpdatedAt === null) return null;

  return (
    <View style={styles.anchor}>
      <Tag
        tone="warning"
        icon="refresh"
        label={`Last updated ${formatTimeWithDay(feedUpdatedAt, today)}`}
        style={styles.tag}
      />
    </View>
  );
}

interface StaleTripBannerProps {
  feedUpdatedAt: string | null;
  onRetry: () => Promise<void>;
}

export function StaleTripBanner(props: StaleTripBannerProps) {
  return useAppSelector(selectIsUpdating) ? null : <StaleFlightsBanner {...props} />;
}

const styles = StyleSheet.create({
  anchor: { zIndex: 1, alignItems: 'center', pointerEvents: 'none' },
  tag: { position: 'absolute', top: -spacing.md },
});
