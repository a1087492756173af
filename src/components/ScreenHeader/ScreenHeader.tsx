import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { Title } from '../Title';

// The header is pinned, so at 200% it would take a third of a small phone from the content.
const MAXIMUM_FONT_SCALE = 1.3;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Adds a Back button. Without `onBack` or `onClose`, the title has the larger tab size. */
  onBack?: () => void;
  /** Adds a Close button, for a modal screen. */
  onClose?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, onClose, trailing }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon="arrow-left" label="Back" onPress={onBack} />}
      {onClose && <IconButton icon="close" label="Close" onPress={onClose} />}
      <View style={styles.titles}>
        <Title
          variant={onBack || onClose ? 'heading' : 'title'}
          numberOfLines={3}
          maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
          {title}
        </Title>
        {subtitle ? (
          <Text variant="metadata" maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  titles: { flex: 1 },
});
