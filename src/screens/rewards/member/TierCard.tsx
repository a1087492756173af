import { StyleSheet, View } from 'react-native';

import type { Rewards } from '../../../api/generated';
import { Button, HeroCard, HeroCardHeader, ProgressBar, Text } from '../../../components';
import { formatCount, formatNumber } from '../../../lib';
import { spacing } from '../../../theme';
import { TierBadge } from '../TierBadge';

export function TierCard({ rewards, onConvert }: { rewards: Rewards; onConvert: () => void }) {
  const { tier, pointsBalance, nextTier } = rewards;
  return (
    <HeroCard>
      <HeroCardHeader>
        <Text variant="label">Godwit Rewards</Text>
        <TierBadge tier={tier} />
      </HeroCardHeader>
      <View accessible style={styles.balance}>
        <Text variant="displayCompact">{formatNumber(pointsBalance)}</Text>
        <Text color="textSecondary">{pointsBalance === 1 ? 'point' : 'points'}</Text>
      </View>
      <View style={styles.progress}>
        <ProgressBar
          label={nextTier ? `Progress to ${nextTier.tier}` : 'Tier progress'}
          progress={nextTier?.progress ?? 1}
        />
        <Text variant="caption">
          {nextTier
            ? `${formatCount(nextTier.tierPointsNeeded, 'tier point')} to ${nextTier.tier}`
            : 'You’ve reached our top tier'}
        </Text>
      </View>
      <Button label="Convert points" onPress={onConvert} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  balance: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.sm },
  progress: { gap: spacing.sm, marginTop: -spacing.xs },
});
