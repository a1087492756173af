import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { ParkingCatalogue } from '../../../api/generated';
import { Button, HeroCard, ListCard, ListRow, SectionHeader, Text } from '../../../components';
import { formatCompactMoney } from '../../../lib';
import { spacing, useIsCompactLayout } from '../../../theme';
import { getGroomingIcon } from '../booking/GroomingPicker';
import { PRODUCT_ICONS } from '../bookingDisplay';

function Price({ amountCents, unit }: { amountCents: number; unit?: string }) {
  // In a compact layout the price can wrap under the row's left-aligned text.
  const align = useIsCompactLayout() ? 'left' : 'right';
  return (
    <View>
      <Text variant="section" align={align}>
        {formatCompactMoney(amountCents)}
      </Text>
      {unit ? (
        <Text variant="metadata" align={align}>
          {unit}
        </Text>
      ) : null}
    </View>
  );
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
        {canPay && (
          <Text variant="caption">
            Free cancellation until {limits.cancellationNoticeHours} hours before you arrive.
          </Text>
        )}
      </View>
      <Button
        label={canPay ? 'Book parking' : 'Price a stay'}
        onPress={() => navigation.navigate('ParkingBooking')}
      />
    </HeroCard>
  );
}

export function PriceList({ catalogue }: { catalogue: ParkingCatalogue }) {
  const navigation = useNavigation();
  const { products, groomingPackages } = catalogue;
  if (products.length === 0) {
    return <Text color="textSecondary">No car parks are on sale right now.</Text>;
  }
  return (
    <>
      <SectionHeader title="Car parks" />
      <ListCard>
        {products.map(product => (
          <ListRow
            key={product.id}
            icon={PRODUCT_ICONS[product.kind]}
            title={product.name}
            subtitle={product.description}
            trailing={<Price amountCents={product.ratePerDayCents} unit="a day" />}
            onPress={() => navigation.navigate('ParkingBooking', { productId: product.id })}
          />
        ))}
      </ListCard>
      {groomingPackages.length > 0 && (
        <>
          <SectionHeader title="While you’re away" />
          <ListCard>
            {groomingPackages.map(groomingPackage => (
              <ListRow
                key={groomingPackage.id}
                icon={getGroomingIcon(groomingPackage)}
                title={groomingPackage.name}
                subtitle={groomingPackage.description}
                trailing={<Price amountCents={groomingPackage.priceCents} />}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rate: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', gap: spacing.sm },
});
