import { StyleSheet, View } from 'react-native';

import type { Booking } from '../../api/generated';
import {
  Banner,
  Card,
  CodeTicket,
  DetailRow,
  Divider,
  Overline,
  Screen,
  ScreenHeader,
  Tag,
} from '../../components';
import { getBookingPhase, isBookingCurrent, isCancellable } from '../../domain/parking';
import { useNow } from '../../hooks/useNow';
import { formatDayAndMonth, formatMoney, isDeviceZoneDifferent, joinDetails } from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectBookingById } from '../../store/parking/parkingSelectors';
import { spacing, useIsLargeTextLayout } from '../../theme';
import { listTicketDetails, PHASE_TAGS } from './bookingDisplay';
import { BookingActions } from './detail/BookingActions';
import { CancelBookingButton } from './detail/CancelBookingButton';
import { MissingBooking } from './MissingBooking';
import { BookingAlert, CancellationBanner, StaleBookingsBanner } from './ParkingBanners';
import { LineItems } from './PriceBreakdown';
import { useBookingsRefresh } from './useBookingsRefresh';

function Receipt({ booking }: { booking: Booking }) {
  return (
    <>
      <Overline>receipt</Overline>
      <Card style={styles.receipt}>
        <View>
          <LineItems lineItems={booking.lineItems} />
        </View>
        <Divider />
        <View>
          <DetailRow label="Total, NZD" value={formatMoney(booking.totalCents)} />
          <DetailRow
            variant="lineItem"
            label="Includes GST of"
            value={formatMoney(booking.gstCents)}
          />
        </View>
      </Card>
    </>
  );
}

export function BookingDetailScreen({ navigation, route }: RootScreenProps<'BookingDetail'>) {
  const now = useNow();
  const booking = useAppSelector(state => selectBookingById(state, route.params.bookingId));
  const isLargeText = useIsLargeTextLayout();
  const { status, refresh } = useBookingsRefresh();
  if (!booking || booking.state === 'pending') {
    return <MissingBooking isLoading={status === 'loading'} />;
  }

  const phase = getBookingPhase(booking, now);
  const isCurrent = isBookingCurrent(booking, now);
  const isCancelled = phase === 'refunding' || phase === 'refunded';
  const refund = formatMoney(booking.totalCents);
  const phaseTag = !isCancelled && (
    <Tag {...PHASE_TAGS[phase]} style={isLargeText && styles.leadingTag} />
  );
  const header = (
    <ScreenHeader
      title={booking.productName}
      subtitle={joinDetails(
        `from ${formatDayAndMonth(booking.entryAt)}`,
        isDeviceZoneDifferent(now) && 'Auckland time',
      )}
      trailing={!isLargeText && phaseTag}
      onBack={() => navigation.goBack()}
    />
  );

  return (
    <Screen header={header} onRefresh={refresh}>
      {isLargeText && phaseTag}
      <StaleBookingsBanner hasFailed={status === 'failed'} onRetry={refresh} />
      <BookingAlert booking={booking} />
      {isCancelled && (
        <Banner
          tone={phase === 'refunded' ? 'primary' : 'info'}
          icon="credit-card-refund-outline"
          title={phase === 'refunded' ? `${refund} refunded` : `We’re refunding ${refund}`}
          message="It goes to the card you paid with. Your bank may take a few working days to show it."
        />
      )}
      {/* A traveller who overstays still needs the code to leave. */}
      <CodeTicket
        code={booking.code}
        details={listTicketDetails(booking)}
        voidLabel={isCancelled ? 'Cancelled' : null}
      />
      {isCurrent && <BookingActions booking={booking} hasStarted={phase === 'parked'} />}
      <Receipt booking={booking} />
      {isCurrent && isCancellable(booking, now) && (
        <CancellationBanner cancellableUntil={booking.cancellableUntil} />
      )}
      {phase === 'upcoming' && <CancelBookingButton booking={booking} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  receipt: { gap: spacing.sm },
  leadingTag: { alignSelf: 'flex-start' },
});
