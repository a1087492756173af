import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ParkingCatalogue } from '../../../api/generated';
import { Button, HeroCard, Shimmer, Text } from '../../../components';
import { formatCompactMoney } from '../../../lib';
import { radii, spacing } from '../../../theme';

/** The height of `LowestRateCard` at 100% text size. */
const CARD_HEIGHT = 201;

export function LowestRateSkeleton() {
  return <Shimmer height={CARD_HEIGHT} radius={radii.hero} />;
}

export function LowestRateCard({
  catalogue,
  canPay,
}: {
  catalogue: ParkingCatalogue;
  canPay: boolean;
}) {
  const navigation = useNavigation();
  const { products, limits } = catalogue;
  if (products.length === 0) return null;
  const lowestRateCents = Math.min(...products.map(product => product.ratePerDayCents));

  return (
    <HeroCard>
      <View accessible>
        <Text variant="metadata">park from</Text>
        <View style={styles.rate}>
          <Text variant="display">{formatCompactMoney(lowestRateCents)}</Text>
          <Text color="textSecondary">a day</Text>
        </View>
        <Text variant="caption">
          {canPay
            ? `Free cancellation until ${limits.cancellationNoticeHours} hours before you arrive.`
            : 'Choose your dates to see the total.'}
        </Text>
      </View>
      <Button
        label={canPay ? 'Book parking' : 'Price a stay'}
        onPress={() => navigation.navigate('ParkingBooking')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  rate: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.sm },
});
