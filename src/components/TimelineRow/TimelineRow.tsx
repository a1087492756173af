import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  createThemedStyles,
  spacing,
  useIsCompactLayout,
  useIsLargeTextLayout,
  type ColorName,
  type Tone,
} from '../../theme';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TIME_COLUMN_WIDTH = 42;

interface TimelineRowProps {
  time: string;
  /** Shown with `time` when the row falls on another day. */
  day?: string | null;
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string | null;
  subtitleColor?: ColorName;
  /** A duration, such as "15 min". */
  value?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  isFirst?: boolean;
  isLast?: boolean;
  onPress?: () => void;
  'aria-label'?: string;
}

/** One stop on a vertical timeline. Put the rows in a `ListCard` without dividers. */
export function TimelineRow({
  time,
  day,
  icon,
  tone,
  title,
  subtitle,
  subtitleColor,
  value,
  trailing,
  isFirst = false,
  isLast = false,
  onPress,
  'aria-label': accessibleName,
}: TimelineRowProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();
  const timeText = (
    <View style={isLargeText ? styles.timeLine : { minWidth: TIME_COLUMN_WIDTH * fontScale }}>
      <Text variant="timeSmall">{time}</Text>
      {day ? <Text variant="metadata">{day}</Text> : null}
    </View>
  );
  const valueText = value ? (
    <Text variant="metadata" color="textPrimary">
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {!isLargeText && timeText}
      <View style={styles.rail}>
        <View style={[styles.connector, isFirst && styles.hidden]} />
        <IconTile icon={icon} tone={tone} shape="circle" size={32} />
        <View style={[styles.connector, isLast && styles.hidden]} />
      </View>
      <View style={[styles.text, isLargeText && styles.largeText]}>
        {isLargeText && timeText}
        <Text variant="labelSmall">{title}</Text>
        {subtitle ? (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        ) : null}
        {isCompact && valueText}
      </View>
      {!isCompact && valueText}
      {trailing ?? (onPress && <Icon name="chevron-right" size={18} color="textSecondary" />)}
    </>
  );

  return onPress ? (
    <Touchable
      feedback="highlight"
      aria-label={accessibleName}
      onPress={() => onPress()}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    minHeight: 49,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  timeLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  hidden: { opacity: 0 },
  text: { flex: 1, paddingVertical: spacing.xs + spacing.xxs },
  largeText: { paddingVertical: spacing.md },
}));
