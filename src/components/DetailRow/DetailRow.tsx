import { StyleSheet, View } from 'react-native';

import { spacing, useIsLargeTextLayout, type ColorName } from '../../theme';
import { Text } from '../Text';

export interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** `lineItem` is the lighter, monospaced style for a price breakdown. */
  variant?: 'detail' | 'lineItem';
}

export function DetailRow({ label, value, valueColor, variant = 'detail' }: DetailRowProps) {
  const isLargeText = useIsLargeTextLayout();
  return (
    <View accessible style={[!isLargeText && styles.row, styles[variant]]}>
      <Text variant="caption" style={!isLargeText && styles.label}>
        {label}
      </Text>
      <Text
        variant={variant === 'detail' ? 'labelSmall' : 'metadata'}
        color={valueColor}
        align={isLargeText ? 'left' : 'right'}
        style={!isLargeText && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.lg },
  detail: { paddingVertical: spacing.xs + spacing.xxs },
  lineItem: { paddingVertical: spacing.xxs },
  label: { maxWidth: '70%' },
  value: { flex: 1 },
});
