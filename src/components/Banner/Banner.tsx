import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, tones, useTheme } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const DEFAULT_ICONS = {
  primary: 'check-circle-outline',
  neutral: 'information-outline',
  info: 'information-outline',
  warning: 'information-outline',
  error: 'alert-circle-outline',
} satisfies Record<string, IconName>;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, title, tone = 'warning', icon, action, style }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} size={19} color={foreground} />
      <View
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={styles.text}>
        {title ? (
          <Text variant="labelSmall" color={foreground}>
            {title}
          </Text>
        ) : null}
        <Text variant="captionStrong" color={foreground}>
          {message}
        </Text>
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="labelSmall" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.banner,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '35%',
    minHeight: sizes.touchTarget,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
