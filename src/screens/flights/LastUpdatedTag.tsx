import { StyleSheet, View } from 'react-native';

import { Tag } from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatTimeWithDay, MILLISECONDS_PER_HOUR } from '../../lib';
import { spacing } from '../../theme';
import { useIsShowingSavedFlights } from './StaleFlightsBanner';

/**
 * Replaces `StaleFlightsBanner` until a screen's first response. Cached flights are stale at almost
 * every launch, and a banner that the response removes would move the whole screen. Render it
 * directly after the header: it takes no space and overlaps the top edge of the content.
 */
export function LastUpdatedTag({ feedUpdatedAt }: { feedUpdatedAt: string | null }) {
  const now = useNow(MILLISECONDS_PER_HOUR);
  const isShowingSavedFlights = useIsShowingSavedFlights(feedUpdatedAt);
  if (!isShowingSavedFlights || feedUpdatedAt === null) return null;

  return (
    <View style={styles.anchor}>
      <Tag
        tone="warning"
        icon="refresh"
        label={`Last updated ${formatTimeWithDay(feedUpdatedAt, now)}`}
        style={styles.tag}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { zIndex: 1, alignItems: 'center', pointerEvents: 'none' },
  tag: { position: 'absolute', top: -spacing.md },
});
