import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, tones, useIsLargeTextLayout, useTheme } from '../../theme';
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
  const isLargeText = useIsLargeTextLayout();
  const { foreground, background } = tones[tone];

  // iOS has no live regions, and its alert role announces nothing.
  useEffect(() => {
    if (tone === 'error') AccessibilityInfo.announceForAccessibility(message);
  }, [tone, message]);

  return (
    <View
      style={[
        styles.banner,
        !isLargeText && styles.row,
        { backgroundColor: colors[background] },
        style,
      ]}>
      {!isLargeText && <Icon name={icon ?? DEFAULT_ICONS[tone]} size={19} color={foreground} />}
      <View
        accessible
        role={tone === 'error' ? 'alert' : 'status'}
        aria-live="polite"
        style={[styles.text, !isLargeText && styles.rowText]}>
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
        <Touchable
          onPress={() => action.onPress()}
          style={[styles.action, isLargeText ? styles.stackedAction : styles.rowAction]}>
          <Text variant="labelSmall" color={foreground} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md + spacing.xxs, borderRadius: radii.banner },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm + spacing.xxs },
  text: { paddingVertical: spacing.md },
  rowText: { flex: 1 },
  action: { justifyContent: 'center', minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  rowAction: { maxWidth: '35%' },
  stackedAction: { alignSelf: 'flex-start', marginTop: -spacing.sm, marginBottom: spacing.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
