import { StyleSheet, View } from 'react-native';

import type { ParkingLineItem } from '../../api/generated';
import { DetailRow, Shimmer } from '../../components';
import { formatMoney } from '../../lib';
import { spacing } from '../../theme';

export function LineItems({ lineItems }: { lineItems: ParkingLineItem[] }) {
  return lineItems.map(({ label, amountCents }, index) => (
    <DetailRow key={index} variant="lineItem" label={label} value={formatMoney(amountCents)} />
  ));
}

/** Shows a shimmer while `lineItems` is undefined. */
export function PriceBreakdown({ lineItems }: { lineItems: ParkingLineItem[] | undefined }) {
  if (!lineItems) {
    return (
      <View accessible role="progressbar" aria-label="Loading the price" style={styles.loading}>
        <Shimmer width={120} />
        <Shimmer width={52} />
      </View>
    );
  }
  return (
    <View style={styles.breakdown}>
      <LineItems lineItems={lineItems} />
    </View>
  );
}

const styles = StyleSheet.create({
  breakdown: { paddingHorizontal: spacing.xs },
  loading: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.xs },
});
