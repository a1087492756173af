import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const CHIP_HEIGHT = 38;
const CHIP_MARGIN = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** `radio` and `checkbox` announce `isSelected`; use `button` for a chip that opens a picker. */
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  /** Monospaces the label, for a plate or a code. */
  isCode?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  trailingIcon,
  isCode = false,
  'aria-label': accessibleName = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimaryContainer' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={17} color={color} />}
        <Text variant={isCode ? 'code' : 'labelSmall'} color={color} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
      </View>
    </Touchable>
  );
}

/** Lays out chips in wrapping lines, or in one line that scrolls to the screen's edges. */
export function ChipRow({
  isScrollable = false,
  children,
}: PropsWithChildren<{ isScrollable?: boolean }>) {
  const styles = useStyles();
  return isScrollable ? (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}>
      {children}
    </ScrollView>
  ) : (
    <View style={styles.row}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { maxWidth: '100%', paddingVertical: CHIP_MARGIN },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: CHIP_HEIGHT,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primaryContainer, backgroundColor: colors.primaryContainer },
  label: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -CHIP_MARGIN,
  },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -CHIP_MARGIN,
  },
  scrollerContent: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
}));
