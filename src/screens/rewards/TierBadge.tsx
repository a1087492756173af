import { StyleSheet, View } from 'react-native';

import type { Tier } from '../../api/generated';
import { Text } from '../../components';
import { radii, spacing } from '../../theme';
import { tierPalettes } from '../../theme/tierPalettes';
import { Glyph } from '../explore/artwork/Glyph';

export function TierBadge({ tier }: { tier: Tier }) {
  const { background, foreground } = tierPalettes[tier];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      <Glyph name="star-four-points" size={13} color={foreground} />
      <Text variant="labelSmall" style={{ color: foreground }}>
        {tier}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
