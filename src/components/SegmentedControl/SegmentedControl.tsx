import { View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useIsCompactLayout,
  useIsLargeTextLayout,
} from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Segment<Value>[];
  /** `null` selects nothing. */
  value: Value | null;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const isLargeText = useIsLargeTextLayout();
  const isPair = options.length <= 2;
  const hasRoomForIcons = isPair ? !isLargeText : !isCompact;
  // A pair wraps into a column by itself. More segments would wrap into uneven lines.
  const largeTextStyle = isPair ? styles.wrappingTrack : styles.stackedTrack;
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, isLargeText && largeTextStyle, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={isLargeText ? undefined : { top: spacing.xs, bottom: spacing.xs }}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              option.label.includes(' ') && styles.multiwordSegment,
              isLargeText && styles.largeSegment,
              isSelected && styles.selected,
            ]}>
            {option.icon && hasRoomForIcons && <Icon name={option.icon} size={18} color={color} />}
            <Text variant="labelSmall" color={color} align="center" style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceMuted,
  },
  wrappingTrack: { flexWrap: 'wrap' },
  stackedTrack: { flexDirection: 'column' },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.control,
    minHeight: sizes.touchTarget - 2 * spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.card - spacing.xs,
  },
  // Shrinking a one-word label would break the word.
  multiwordSegment: { flexShrink: 1 },
  largeSegment: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  selected: { backgroundColor: colors.surface, boxShadow: shadows.card },
  label: { flexShrink: 1 },
}));
