import { StyleSheet } from 'react-native';

import { ScreenHeader, Tag } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { formatTime, isDeviceZoneDifferent } from '../../../lib';
import { useIsShowingSavedFlights } from '../StaleFlightsBanner';

export function BoardHeader({ feedUpdatedAt }: { feedUpdatedAt: string | null }) {
  const now = useNow();
  const isShowingSavedFlights = useIsShowingSavedFlights(feedUpdatedAt);
  const liveSubtitle = feedUpdatedAt
    ? `live · updated ${formatTime(feedUpdatedAt)}`
    : 'to and from Auckland';
  return (
    <ScreenHeader
      title="Flights"
      subtitle={isShowingSavedFlights ? 'showing saved flights' : liveSubtitle}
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
