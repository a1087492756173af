import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, tone = 'primary', icon, style }: TagProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }, style]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="tag" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
