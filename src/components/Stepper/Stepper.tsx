import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface StepperProps {
  /** Names the group, and its buttons as "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  /** Defaults to minutes: "15 min". */
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  min,
  max,
  step,
  onChange,
  formatValue = minutes => `${minutes} min`,
}: StepperProps) {
  function changeValue(delta: number) {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
    onChange(nextValue);
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <IconButton
        variant="tonal"
        icon="minus"
        label={`Decrease ${label}`}
        isDisabled={value <= min}
        onPress={() => changeValue(-step)}
      />
      <Text variant="timeSmall" align="center" style={styles.value}>
        {formatValue(value)}
      </Text>
      <IconButton
        variant="tonal"
        icon="plus"
        label={`Increase ${label}`}
        isDisabled={value >= max}
        onPress={() => changeValue(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  value: { minWidth: 58, paddingHorizontal: spacing.xs },
});
