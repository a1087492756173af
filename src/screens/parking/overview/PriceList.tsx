import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { ParkingCatalogue } from '../../../api/generated';
import { ListCard, ListRow, SectionHeader, SkeletonRows, Text } from '../../../components';
import { formatCompactMoney } from '../../../lib';
import { useIsCompactLayout } from '../../../theme';
import { getGroomingIcon, PRODUCT_ICONS } from '../bookingDisplay';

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

export function PriceListSkeleton() {
  return (
    <>
      <SectionHeader title="Car parks" />
      <SkeletonRows label="Loading car parks" rowCount={3} />
    </>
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
