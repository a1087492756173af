import { StyleSheet, View } from 'react-native';

import type { Booking, PendingPayment } from '../../../api/generated';
import { Card, DetailRow, Divider, HeroCard, ListRow, Stat } from '../../../components';
import { formatCount, formatMoney } from '../../../lib';
import { spacing } from '../../../theme';
import { PRODUCT_ICONS } from '../bookingDisplay';
import { CancellationBanner } from '../ParkingBanners';
import { LineItems } from '../PriceBreakdown';
import { StayCard } from '../StayCard';
import { HoldCountdown } from './HoldCountdown';

export function PaymentSummary({
  booking,
  payment,
}: {
  booking: Booking;
  payment: PendingPayment;
}) {
  const { extendedExitAt, amountCents } = payment;
  const extensionItems = [
    { label: 'New total', amountCents: booking.totalCents + amountCents },
    { label: 'Already paid', amountCents: booking.totalCents },
  ];
  const productRow = (
    <ListRow
      icon={PRODUCT_ICONS[booking.productKind]}
      title={booking.productName}
      subtitle={booking.plate ? `Plate ${booking.plate}` : 'You can add your plate later'}
    />
  );

  return (
    <>
      <HeroCard>
        <Stat label="to pay, NZD" value={formatMoney(amountCents)} variant="displayCompact" />
        <Divider isDashed />
        <HoldCountdown label="Price held for" expiresAt={payment.expiresAt} />
      </HeroCard>
      {extendedExitAt ? (
        <StayCard
          start={{ label: 'current exit', time: booking.exitAt }}
          end={{ label: 'new exit', time: extendedExitAt }}>
          {productRow}
        </StayCard>
      ) : (
        <StayCard
          start={{ label: 'entry', time: booking.entryAt }}
          end={{ label: 'exit', time: booking.exitAt }}
          durationLabel={formatCount(booking.billableDayCount, 'day')}>
          {productRow}
        </StayCard>
      )}
      <Card style={styles.receipt}>
        <View>
          <LineItems lineItems={extendedExitAt ? extensionItems : booking.lineItems} />
        </View>
        <Divider />
        <DetailRow label="To pay, including GST" value={formatMoney(amountCents)} />
      </Card>
      {!extendedExitAt && <CancellationBanner cancellableUntil={booking.cancellableUntil} />}
    </>
  );
}

const styles = StyleSheet.create({ receipt: { gap: spacing.sm } });
