import { useNavigation } from '@react-navigation/native';

import type { Booking } from '../../../api/generated';
import { Button, ErrorState, ListCard, ListRow, SkeletonRows } from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import { selectIsSignedIn } from '../../../store/session/sessionSelectors';
import { PaymentUnavailableBanner } from '../ParkingBanners';
import { useParkingCatalogue } from '../useParkingCatalogue';
import { BookingRow } from './BookingRow';
import { NextBookingCard } from './NextBookingCard';
import { LowestRateCard, PriceList } from './ParkingOffer';

function SignInRow() {
  const navigation = useNavigation();
  return (
    <ListCard>
      <ListRow
        icon="ticket-confirmation-outline"
        title="Already booked?"
        subtitle="See your codes"
        trailing={
          <Button
            variant="tonal"
            size="small"
            label="Sign in"
            onPress={() => navigation.navigate('Auth')}
          />
        }
      />
    </ListCard>
  );
}

/** The member's current bookings, or the lowest rate without any, and then the prices. */
export function UpcomingParking({ bookings, now }: { bookings: Booking[]; now: Date }) {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { catalogue, canPay, hasFailed, refresh } = useParkingCatalogue();
  const [nextBooking, ...laterBookings] = bookings;

  return (
    <>
      {nextBooking && <NextBookingCard booking={nextBooking} now={now} />}
      {laterBookings.length > 0 && (
        <ListCard>
          {laterBookings.map(booking => (
            <BookingRow key={booking.id} booking={booking} now={now} />
          ))}
        </ListCard>
      )}
      {!canPay && <PaymentUnavailableBanner />}
      {nextBooking && canPay && (
        <Button
          variant="secondary"
          icon="plus"
          label="Book parking"
          onPress={() => navigation.navigate('ParkingBooking')}
        />
      )}
      {!nextBooking && catalogue && <LowestRateCard catalogue={catalogue} canPay={canPay} />}
      {!isSignedIn && canPay && catalogue && <SignInRow />}
      {catalogue && <PriceList catalogue={catalogue} />}
      {!catalogue && !hasFailed && <SkeletonRows label="Loading car parks" />}
      {!catalogue && hasFailed && (
        <ErrorState title="We couldn’t load the car parks" onRetry={() => void refresh()} />
      )}
    </>
  );
}
