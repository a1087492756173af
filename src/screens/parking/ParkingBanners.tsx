import { useNavigation } from '@react-navigation/native';

import type { Booking } from '../../api/generated';
import { Banner } from '../../components';
import { findOpenPayment, isBookingCurrent, isCancellable } from '../../domain/parking';
import { useNow } from '../../hooks/useNow';
import { formatDateTime, formatMoney, formatTime, formatTimeWithDay } from '../../lib';
import { useAppSelector } from '../../store/hooks';
import {
  selectBookingsFetchedAt,
  selectParkingCatalogue,
} from '../../store/parking/parkingSelectors';
import { SavedDataBanner } from '../explore/SavedDataBanner';

export function PaymentUnavailableBanner() {
  return (
    <Banner
      tone="info"
      icon="credit-card-off-outline"
      title="Booking isn’t available in the app yet"
      message="We can’t take payments here for now. You can still compare prices."
    />
  );
}

export function CancellationBanner({ cancellableUntil }: { cancellableUntil: string }) {
  const now = useNow();
  const noticeHours = useAppSelector(selectParkingCatalogue)?.limits.cancellationNoticeHours;
  if (isCancellable({ cancellableUntil }, now)) {
    const message = `Free cancellation until ${formatDateTime(cancellableUntil)}.`;
    return <Banner tone="primary" message={message} />;
  }
  const timing = noticeHours ? `within ${noticeHours} hours` : 'soon';
  return <Banner message={`Starts ${timing}, so it can’t be cancelled.`} />;
}

export function StaleBookingsBanner({
  hasFailed,
  onRetry,
}: {
  hasFailed: boolean;
  onRetry: () => Promise<unknown>;
}) {
  const fetchedAt = useAppSelector(selectBookingsFetchedAt);
  if (hasFailed && !fetchedAt) {
    const action = { label: 'Retry', onPress: () => void onRetry() };
    return (
      <Banner icon="cloud-off-outline" message="We couldn’t load your bookings." action={action} />
    );
  }
  return <SavedDataBanner fetchedAt={fetchedAt} hasRefreshFailed={hasFailed} onRetry={onRetry} />;
}

/** The one thing about `booking` that needs the member's attention, if there is any. */
export function BookingAlert({ booking }: { booking: Booking }) {
  const navigation = useNavigation();
  const now = useNow();
  const { id: bookingId, returnFlight } = booking;
  const payment = findOpenPayment(booking, now);

  if (payment) {
    const subject = payment.extendedExitAt ? 'Your extension' : booking.productName;
    const amount = formatMoney(payment.amountCents);
    const onPress = () => navigation.navigate('Payment', { bookingId });
    return payment.isProcessing ? (
      <Banner
        tone="info"
        icon="timer-sand"
        title="Checking your payment"
        message={`${subject}, ${amount}. There’s no need to pay again.`}
        action={{ label: 'View', onPress }}
      />
    ) : (
      <Banner
        icon="credit-card-clock-outline"
        title="Finish your payment"
        message={`${subject} is held until ${formatTime(payment.expiresAt)}.`}
        action={{ label: `Pay ${amount}`, onPress }}
      />
    );
  }

  if (!returnFlight || !isBookingCurrent(booking, now)) return null;
  const action = {
    label: 'Extend',
    onPress: () => navigation.navigate('ExtendBooking', { bookingId }),
  };
  if (returnFlight.isDisrupted) {
    return (
      <Banner
        icon="airplane-alert"
        title={`${returnFlight.flightIata} won’t land as planned`}
        message={`Your parking still ends ${formatDateTime(booking.exitAt)}.`}
        action={action}
      />
    );
  }
  if (!returnFlight.landsAfterExit) return null;
  return (
    <Banner
      icon="airplane-clock"
      title={`${returnFlight.flightIata} lands after your parking ends`}
      message={`It’s due ${formatDateTime(returnFlight.landsAt)}, and your exit is ${formatTimeWithDay(booking.exitAt, returnFlight.landsAt)}.`}
      action={action}
    />
  );
}
