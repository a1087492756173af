import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing, useIsLargeTextLayout } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';

/** A validation message beside its control, announced to screen readers when it appears. */
export function FieldError({ message }: { message: string }) {
  const isLargeText = useIsLargeTextLayout();
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <View accessible role="alert" style={styles.row}>
      {!isLargeText && <Icon name="alert-circle-outline" size={17} color="error" />}
      <Text variant="captionStrong" color="error" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  message: { flex: 1 },
});
