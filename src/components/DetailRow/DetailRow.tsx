import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '../../theme';
import { Text } from '../Text';

export interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** `lineItem` is the lighter, monospaced style for a price breakdown. */
  variant?: 'detail' | 'lineItem';
}

export function DetailRow({ label, value, valueColor, variant = 'detail' }: DetailRowProps) {
  return (
    <View accessible style={[styles.row, styles[variant]]}>
      <Text variant="caption" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={variant === 'detail' ? 'labelSmall' : 'metadata'}
        color={valueColor}
        align="right"
        style={styles.value}>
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
