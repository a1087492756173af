import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { Booking } from '../../api/generated';
import { ListCard, ListRow, Text } from '../../components';
import {
  getBookingPhase,
  isBookingCurrent,
  isBookingForItinerary,
  isCancellable,
} from '../../domain/parking';
import { useNow } from '../../hooks/useNow';
import { formatDateTime, formatMoney } from '../../lib';
import { selectFlightById } from '../../store/flights/flightsSelectors';
import { useAppSelector } from '../../store/hooks';
import { selectBookings } from '../../store/parking/parkingSelectors';
import { selectItinerary } from '../../store/trips/tripsSelectors';
import { spacing } from '../../theme';
import { CancelBookingButton } from './detail/CancelBookingButton';
import { BookingAlert } from './ParkingBanners';

function CancelledFlightBooking({ booking, now }: { booking: Booking; now: Date }) {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="parking"
        iconTone="warning"
        title="Your parking is still booked"
        subtitle={`${booking.productName} from ${formatDateTime(booking.entryAt)}`}
        onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
      />
      <View style={styles.options}>
        <Text variant="caption">
          {isCancellable(booking, now)
            ? `Keep it for another flight, or cancel before ${formatDateTime(booking.cancellableUntil)} and get ${formatMoney(booking.totalCents)} back.`
            : 'You can keep it for another flight and extend it, or ask the airport’s parking staff about a refund.'}
        </Text>
        {getBookingPhase(booking, now) === 'upcoming' && <CancelBookingButton booking={booking} />}
      </View>
    </ListCard>
  );
}

/** What the traveller must know about the parking for a journey. Usually nothing. */
export function JourneyBookingNotice({ flightId }: { flightId: string }) {
  const now = useNow();
  const bookings = useAppSelector(selectBookings);
  const flight = useAppSelector(state => selectFlightById(state, flightId));
  const itinerary = useAppSelector(state => selectItinerary(state, flightId));
  if (!flight || !itinerary) return null;

  return bookings
    .filter(booking => isBookingForItinerary(booking, itinerary, flight))
    .map(booking =>
      flight.status === 'cancelled' && isBookingCurrent(booking, now) ? (
        <CancelledFlightBooking key={booking.id} booking={booking} now={now} />
      ) : (
        <BookingAlert key={booking.id} booking={booking} />
      ),
    );
}

const styles = StyleSheet.create({ options: { padding: spacing.lg, gap: spacing.md } });
