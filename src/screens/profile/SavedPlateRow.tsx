import { View } from 'react-native';

import { IconButton, IconTile, Text } from '../../components';
import { createThemedStyles, spacing, useIsLargeTextLayout } from '../../theme';

export function SavedPlateRow({ plate, onRemove }: { plate: string; onRemove: () => void }) {
  const styles = useStyles();
  const isLargeText = useIsLargeTextLayout();
  return (
    <View style={styles.row}>
      {!isLargeText && <IconTile icon="car-outline" />}
      <View style={styles.plateColumn}>
        <View style={styles.plate}>
          <Text variant="code">{plate}</Text>
        </View>
      </View>
      <IconButton
        variant="muted"
        icon="trash-can-outline"
        label={`Remove ${plate}`}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  plateColumn: { flex: 1, alignItems: 'flex-start' },
  plate: {
    paddingVertical: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    borderWidth: 1.5,
    borderColor: colors.textPrimary,
    borderRadius: spacing.sm,
  },
}));
