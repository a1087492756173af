import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ParkingProduct } from '../../../api/generated';
import { Card, FieldError, Icon, SelectionMark, Text } from '../../../components';
import { formatCompactMoney, formatDuration, joinDetails } from '../../../lib';
import { spacing, useIsCompactLayout, useIsLargeTextLayout } from '../../../theme';
import { PRODUCT_ICONS } from '../bookingDisplay';

const MINIMUM_CARD_WIDTH = 88;
const HOURS_PER_DAY = 24;

interface ProductPickerProps {
  products: ParkingProduct[];
  selectedProduct: ParkingProduct;
  error?: string;
  onSelect: (productId: string) => void;
}

export function ProductPicker({ products, selectedProduct, error, onSelect }: ProductPickerProps) {
  const { fontScale } = useWindowDimensions();
  // Large text stacks the cards, which then have room for the full padding.
  const isLargeText = useIsLargeTextLayout();
  const isNarrow = useIsCompactLayout() && !isLargeText;
  const { minHours, transferMinutes } = selectedProduct;
  return (
    <View style={styles.picker}>
      <View role="radiogroup" aria-label="Car park" style={styles.cards}>
        {products.map(product => {
          const isSelected = product.id === selectedProduct.id;
          const rate = `${formatCompactMoney(product.ratePerDayCents)} a day`;
          return (
            <Card
              key={product.id}
              aria-label={`${product.name}, ${rate}`}
              isSelected={isSelected}
              onPress={() => onSelect(product.id)}
              style={[
                styles.card,
                isNarrow && styles.narrowCard,
                { flexBasis: MINIMUM_CARD_WIDTH * fontScale },
              ]}>
              <View style={styles.icons}>
                <Icon name={PRODUCT_ICONS[product.kind]} size={24} color="primary" />
                {isSelected && <SelectionMark isSelected size={20} />}
              </View>
              <Text variant="labelSmall">{product.name}</Text>
              <Text variant="metadata" style={styles.rate}>
                {rate}
              </Text>
            </Card>
          );
        })}
      </View>
      {error ? (
        <FieldError message={error} />
      ) : (
        <Text variant="caption" style={styles.note}>
          {joinDetails(
            `${transferMinutes} min to the terminal`,
            minHours > HOURS_PER_DAY && `minimum charge ${formatDuration(minHours * 60)}`,
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    gap: 0,
  },
  narrowCard: { paddingLeft: spacing.sm, paddingRight: spacing.xs },
  icons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
    marginRight: spacing.xs,
  },
  rate: { marginTop: 'auto' },
  note: { paddingHorizontal: spacing.xs },
});
