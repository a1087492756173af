import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { ListCard } from '../ListCard';
import { Shimmer } from '../Shimmer';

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
  return (
    <ListCard accessible role="progressbar" aria-label={label} aria-busy>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {leading === 'icon' ? (
            <Shimmer width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.tile} />
          ) : (
            <Shimmer width={48} />
          )}
          <View style={styles.text}>
            <Shimmer width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Shimmer width={SUBTITLE_WIDTHS[index % SUBTITLE_WIDTHS.length]} height={10} />
          </View>
          <Shimmer width={64} height={24} />
        </View>
      ))}
    </ListCard>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.touchTarget + 2 * spacing.md,
    paddingHorizontal: spacing.lg,
  },
  text: { flex: 1, gap: spacing.sm },
});
