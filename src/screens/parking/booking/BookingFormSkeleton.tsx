import { StyleSheet, View } from 'react-native';

import { Shimmer, SkeletonRows } from '../../../components';
import { radii, spacing } from '../../../theme';

// The heights of the form's sections at 100% text size.
const PRODUCT_CARD_HEIGHT = 96;
const STAY_CARD_HEIGHT = 163;
const PLATE_FIELD_HEIGHT = 130;

export function BookingFormSkeleton() {
  return (
    <>
      <View style={styles.products}>
        {[0, 1, 2].map(index => (
          <View key={index} style={styles.product}>
            <Shimmer height={PRODUCT_CARD_HEIGHT} radius={radii.card} />
          </View>
        ))}
      </View>
      <Shimmer width={240} />
      <Shimmer height={STAY_CARD_HEIGHT} radius={radii.card} />
      <Shimmer height={PLATE_FIELD_HEIGHT} radius={radii.card} />
      <SkeletonRows label="Loading car parks" rowCount={3} />
    </>
  );
}

const styles = StyleSheet.create({
  products: { flexDirection: 'row', gap: spacing.sm },
  product: { flex: 1 },
});
