import { StyleSheet, View } from 'react-native';

import type { Journey } from '../../domain/journey';
import { radii, spacing, useTheme } from '../../theme';

const BAR_HEIGHT = 6;
const FAINT_OPACITY = 0.25;

/** One segment per step, as wide as its minutes. After leaving, completed steps are solid. */
export function JourneyBar({
  journey: { timeline, progress, bufferMinutes },
}: {
  journey: Journey;
}) {
  const { colors } = useTheme();

  const segments = timeline.map((step, index) => {
    const plannedOpacity = 1 - (0.6 * index) / timeline.length;
    const pendingOpacity = step.id === progress?.currentStep?.id ? 0.6 : FAINT_OPACITY;
    const progressOpacity = step.completedAt ? 1 : pendingOpacity;
    return { ...step, opacity: progress ? progressOpacity : plannedOpacity };
  });
  const bufferSegments = progress
    ? []
    : [{ id: 'buffer', minutes: bufferMinutes, opacity: FAINT_OPACITY }];

  return (
    <View aria-hidden style={styles.bar}>
      {[...segments, ...bufferSegments]
        .filter(segment => segment.minutes > 0)
        .map(({ id, minutes, opacity }) => (
          <View
            key={id}
            style={[styles.segment, { flex: minutes, opacity, backgroundColor: colors.primary }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs + 1, marginBottom: spacing.xxs },
  segment: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.pill },
});
