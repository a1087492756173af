import { StyleSheet, View } from 'react-native';

import { useListTiersQuery, type TierDetail } from '../../api/generated';
import {
  Card,
  Divider,
  ErrorState,
  Icon,
  Screen,
  ScreenHeader,
  Shimmer,
  Tag,
  Text,
} from '../../components';
import { formatCount } from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectRewards, selectTiers } from '../../store/rewards/rewardsSelectors';
import { radii, spacing, useIsLargeTextLayout } from '../../theme';
import { getBenefitIcon } from './rewardsText';
import { TierBadge } from './TierBadge';

/** The heights of cards with one, three, four and five benefits, at 100% text size. */
const SKELETON_CARD_HEIGHTS = [105, 171, 204, 237];

function TiersSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading tiers" style={styles.card}>
      {SKELETON_CARD_HEIGHTS.map((height, index) => (
        <Shimmer key={index} height={height} radius={radii.card} />
      ))}
    </View>
  );
}

function TierSummary({ detail, isCurrent }: { detail: TierDetail; isCurrent: boolean }) {
  const { tier, minTierPoints, benefits } = detail;
  const isLargeText = useIsLargeTextLayout();
  return (
    <Card isSelected={isCurrent} style={styles.card}>
      <View accessible style={styles.header}>
        <TierBadge tier={tier} />
        <Text variant="caption" style={styles.grow}>
          {minTierPoints === 0 ? 'When you join' : formatCount(minTierPoints, 'tier point')}
        </Text>
        {isCurrent && <Tag tone="solid" label="Your tier" />}
      </View>
      <Divider />
      {benefits.map(({ id, icon, title, usesPerYear }) => (
        <View key={id} accessible style={!isLargeText && styles.benefit}>
          {!isLargeText && <Icon name={getBenefitIcon(icon)} size={20} color="primary" />}
          <Text style={!isLargeText && styles.title}>{title}</Text>
          <Text variant="metadata">{usesPerYear} a year</Text>
        </View>
      ))}
      {benefits.length === 0 && <Text variant="caption">Points, vouchers and member offers</Text>}
    </Card>
  );
}

export function TiersScreen({ navigation }: RootScreenProps<'Tiers'>) {
  const tiers = useAppSelector(selectTiers);
  const rewards = useAppSelector(selectRewards);
  const { isError, isFetching, refetch } = useListTiersQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const subtitle = rewards
    ? `you have ${formatCount(rewards.tierPoints, 'tier point')}`
    : 'everyone starts at Base';

  return (
    <Screen
      header={
        <ScreenHeader title="All tiers" subtitle={subtitle} onBack={() => navigation.goBack()} />
      }>
      {tiers.map(detail => (
        <TierSummary key={detail.tier} detail={detail} isCurrent={detail.tier === rewards?.tier} />
      ))}
      {tiers.length > 0 && (
        <Text variant="caption" align="center">
          Parking and purchases earn tier points, and converting never lowers them. Benefits reset
          on 1 January.
        </Text>
      )}
      {tiers.length === 0 && !isError && <TiersSkeleton />}
      {tiers.length === 0 && isError && (
        <ErrorState
          title="We couldn’t load the tiers"
          isRetrying={isFetching}
          onRetry={() => void refetch()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  grow: { flexGrow: 1 },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
