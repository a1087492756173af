import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { spacing, useIsCompactLayout, type ColorName } from '../../theme';

interface HeroFigureProps {
  label: string;
  value: string;
  /** Smaller text before `value`, such as the day of a time. */
  prefix?: string | null;
  /** Smaller text after `value`, such as "to spare". */
  suffix?: string;
  /** Words take a smaller size than a time or a duration. */
  isWords?: boolean;
  color?: ColorName;
  /** Shown at the end of the label's line. */
  tag?: ReactNode;
  /** Shown at the end of the value's line. */
  note?: ReactNode;
}

/** The main figure of a hero card. */
export function HeroFigure({
  label,
  value,
  prefix,
  suffix,
  isWords,
  color,
  tag,
  note,
}: HeroFigureProps) {
  const figureVariant = useIsCompactLayout() ? 'displayCompact' : 'display';
  return (
    <View style={isWords && styles.words}>
      <View style={styles.labelRow}>
        <Text variant="metadata" style={styles.text}>
          {label}
        </Text>
        {tag}
      </View>
      <View style={styles.valueRow}>
        <Text variant={isWords ? 'title' : figureVariant} color={color} style={styles.text}>
          {prefix ? <Text variant="heading">{`${prefix} `}</Text> : null}
          {suffix ? `${value} ` : value}
          {suffix ? (
            <Text variant="heading" color={color ?? 'primary'}>
              {suffix}
            </Text>
          ) : null}
        </Text>
        {note}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  words: { gap: spacing.xs },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
});
