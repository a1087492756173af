import { ActivityIndicator, StyleSheet } from 'react-native';

import { radii, sizes, useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';

interface IconButtonColors {
  foreground: ColorName;
  background?: ColorName;
}

const VARIANT_COLORS = {
  surface: { foreground: 'textPrimary', background: 'surface' },
  muted: { foreground: 'textPrimary', background: 'surfaceMuted' },
  tonal: { foreground: 'onPrimaryContainer', background: 'primaryContainer' },
  plain: { foreground: 'textSecondary' },
} satisfies Record<string, IconButtonColors>;

const DISABLED_COLORS: IconButtonColors = { foreground: 'outline', background: 'surfaceMuted' };

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isDisabled = false,
  isLoading = false,
}: IconButtonProps) {
  const { colors, shadows } = useTheme();
  const { foreground, background }: IconButtonColors = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        variant === 'surface' && { boxShadow: shadows.card },
      ]}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        <Icon name={icon} color={foreground} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
