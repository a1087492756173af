import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../theme';
import { Text } from '../Text';

interface StatProps {
  label: string;
  value: string;
  variant?: 'section' | 'heading' | 'displayCompact' | 'display';
  color?: ColorName;
  align?: 'left' | 'right';
}

/** A figure under its lower-case label, announced as one phrase. */
export function Stat({ label, value, variant = 'section', color, align }: StatProps) {
  return (
    <View accessible style={styles.stat}>
      <Text variant="metadata" align={align}>
        {label}
      </Text>
      <Text variant={variant} color={color} align={align}>
        {value}
      </Text>
    </View>
  );
}

/** Spreads its children across the width, and wraps them when text is large. */
export function StatRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
});
