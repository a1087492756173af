import { StyleSheet } from 'react-native';

import { ScreenHeader, Tag } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { formatTime, formatTimeWithDay, isDeviceZoneDifferent } from '../../../lib';
import { useIsShowingSavedFlights } from '../StaleFlightsBanner';

interface BoardHeaderProps {
  feedUpdatedAt: string | null;
  /** Whether the first response is pending. The subtitle then gives the age, not the banner. */
  isUpdating: boolean;
}

export function BoardHeader({ feedUpdatedAt, isUpdating }: BoardHeaderProps) {
  const now = useNow();
  const isShowingSavedFlights = useIsShowingSavedFlights(feedUpdatedAt);

  function getSubtitle() {
    if (feedUpdatedAt === null) return 'to and from Auckland';
    if (!isShowingSavedFlights) return `live · updated ${formatTime(feedUpdatedAt)}`;
    return isUpdating
      ? `last updated ${formatTimeWithDay(feedUpdatedAt, now)}`
      : 'showing saved flights';
  }

  return (
    <ScreenHeader
      title="Flights"
      subtitle={getSubtitle()}
      trailing={
        isDeviceZoneDifferent(now) && (
          <Tag tone="neutral" icon="clock-outline" label="Auckland time" style={styles.zone} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  zone: { maxWidth: '45%' },
});
