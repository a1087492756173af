import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SectionHeaderProps {
  title: string;
  /** Accent text at the trailing edge, such as "15 min free". */
  note?: string;
  action?: { label: string; onPress: () => void };
}

export function SectionHeader({ title, note, action }: SectionHeaderProps) {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {note ? (
        <Text variant="labelSmall" color="primary">
          {note}
        </Text>
      ) : null}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="labelSmall" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  title: { flexShrink: 1 },
  // The padding enlarges the touch target; the margin cancels its effect on the layout.
  action: { padding: spacing.md + 1, margin: -(spacing.md + 1) },
});
