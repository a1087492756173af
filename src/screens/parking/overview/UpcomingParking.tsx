import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import type { Booking } from '../../../api/generated';
import { Button, ErrorState, ListCard, ListRow } from '../../../components';
import { useAppSelector } from '../../../store/hooks';
import { selectIsSignedIn } from '../../../store/session/sessionSelectors';
import { PaymentUnavailableBanner } from '../ParkingBanners';
import type { useParkingCatalogue } from '../useParkingCatalogue';
import { BookingRow } from './BookingRow';
import { LowestRateCard, LowestRateSkeleton } from './LowestRateCard';
import { NextBookingCard } from './NextBookingCard';
import { PriceList, PriceListSkeleton } from './PriceList';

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

interface UpcomingParkingProps {
  bookings: Booking[];
  /** True until the member's bookings are first fetched. */
  isLoadingBookings: boolean;
  prices: ReturnType<typeof useParkingCatalogue>;
  now: Date;
}

/** The member's current bookings, or the lowest rate without any, and then the prices. */
export function UpcomingParking({
  bookings,
  isLoadingBookings,
  prices,
  now,
}: UpcomingParkingProps) {
  const navigation = useNavigation();
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const { catalogue, canPay, hasFailed, refresh } = prices;
  const [nextBooking, ...laterBookings] = bookings;
  const hasError = !catalogue && hasFailed;

  function renderMainCard() {
    if (nextBooking) return <NextBookingCard booking={nextBooking} now={now} />;
    if (isLoadingBookings) {
      return (
        <View accessible role="progressbar" aria-label="Loading your bookings">
          <LowestRateSkeleton />
        </View>
      );
    }
    if (catalogue) return <LowestRateCard catalogue={catalogue} canPay={canPay} />;
    return hasError ? null : <LowestRateSkeleton />;
  }

  return (
    <>
      {!canPay && <PaymentUnavailableBanner />}
      {renderMainCard()}
      {laterBookings.length > 0 && (
        <ListCard>
          {laterBookings.map(booking => (
            <BookingRow key={booking.id} booking={booking} now={now} />
          ))}
        </ListCard>
      )}
      {nextBooking && canPay && (
        <Button
          variant="secondary"
          icon="plus"
          label="Book parking"
          onPress={() => navigation.navigate('ParkingBooking')}
        />
      )}
      {!isSignedIn && canPay && !hasError && <SignInRow />}
      {catalogue && <PriceList catalogue={catalogue} />}
      {!catalogue && !hasError && <PriceListSkeleton />}
      {hasError && (
        <ErrorState title="We couldn’t load the car parks" onRetry={() => void refresh()} />
      )}
    </>
  );
}
