import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { ListCard } from '../ListCard';
import { ShimmerOverlay } from '../Shimmer';

const TITLE_WIDTHS = [110, 76, 130, 90];
const SUBTITLE_WIDTHS = [150, 116, 170, 128];

interface SkeletonRowsProps {
  /** The accessible name, such as "Loading flights". */
  label: string;
  rowCount?: number;
  /** The shape at the start of each row. */
  leading?: 'icon' | 'time';
}

export const SkeletonRows = memo(function SkeletonRows({
  label,
  rowCount = 4,
  leading = 'icon',
}: SkeletonRowsProps) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} aria-busy style={styles.frame}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles[leading]]} />
            <View style={styles.text}>
              <View style={[styles.shape, { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] }]} />
              <View
                style={[
                  styles.shape,
                  styles.subtitle,
                  { width: SUBTITLE_WIDTHS[index % SUBTITLE_WIDTHS.length] },
                ]}
              />
            </View>
            <View style={[styles.shape, styles.tag]} />
          </View>
        ))}
      </ListCard>
      <ShimmerOverlay />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  frame: { borderRadius: radii.card, boxShadow: shadows.card, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.touchTarget + 2 * spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, gap: spacing.sm },
  shape: {
    height: 14,
    maxWidth: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  icon: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.tile },
  time: { width: 48 },
  subtitle: { height: 10 },
  tag: { width: 64, height: 24 },
}));
