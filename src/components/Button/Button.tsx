import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, useIsLargeTextLayout, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ButtonColors {
  foreground: ColorName;
  background?: ColorName;
  border?: ColorName;
}

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  secondary: { foreground: 'textPrimary', background: 'surface', border: 'border' },
  text: { foreground: 'primary' },
  destructive: { foreground: 'onError', background: 'error' },
  destructiveTonal: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { foreground: 'textSecondary', background: 'surfaceMuted' };

const SMALL_HEIGHT = 38;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: 'large' | 'medium' | 'small';
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Disables the button and shows this text under it. */
  disabledReason?: string | null;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  disabledReason,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const hasRoomForIcon = !useIsLargeTextLayout();
  const isUnavailable = isDisabled || Boolean(disabledReason);
  const { foreground, background, border }: ButtonColors = isUnavailable
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  const isLarge = size === 'large';

  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-label={accessibleName}
        aria-busy={isLoading}
        disabled={isUnavailable || isLoading}
        hitSlop={size === 'small' ? (sizes.touchTarget - SMALL_HEIGHT) / 2 : undefined}
        onPress={() => onPress()}
        style={[
          styles.button,
          styles[size],
          background && { backgroundColor: colors[background] },
          border && [styles.bordered, { borderColor: colors[border] }],
        ]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[foreground]} />
        ) : (
          icon && hasRoomForIcon && <Icon name={icon} size={isLarge ? 20 : 17} color={foreground} />
        )}
        <Text
          variant={isLarge ? 'label' : 'labelSmall'}
          color={foreground}
          align="center"
          style={styles.label}>
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    // A pill on one line, with corners that clear a label of two.
    borderRadius: radii.hero,
  },
  large: { minHeight: sizes.control, paddingHorizontal: spacing.lg, gap: spacing.sm },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg, gap: spacing.xs },
  small: { minHeight: SMALL_HEIGHT, paddingHorizontal: spacing.lg, gap: spacing.xs },
  bordered: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
