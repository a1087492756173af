import { useEffect, useState } from 'react';

import type { Booking, PendingPayment } from '../../api/generated';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  hideToast,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import { formatDateTime, formatMoney } from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectBookingById } from '../../store/parking/parkingSelectors';
import { finishCheckout } from './finishCheckout';
import { MissingBooking } from './MissingBooking';
import { PaymentUnavailableBanner } from './ParkingBanners';
import { HoldCountdown } from './payment/HoldCountdown';
import { PaymentSummary } from './payment/PaymentSummary';
import { usePayment, type PaymentPhase } from './payment/usePayment';

interface PaymentViewProps {
  booking: Booking;
  payment: PendingPayment;
  navigation: RootScreenProps<'Payment'>['navigation'];
}

/** Leaves the screen when the payment has a result that another screen shows. */
function useResultNavigation(
  phase: PaymentPhase,
  { booking, payment, navigation }: PaymentViewProps,
) {
  const { extendedExitAt } = payment;
  useEffect(() => {
    if (phase === 'paid' && extendedExitAt) {
      showToast({ message: `Extended to ${formatDateTime(extendedExitAt)}` });
      navigation.dispatch(finishCheckout('BookingDetail', booking.id));
    } else if (phase === 'paid') {
      navigation.dispatch(finishCheckout('BookingConfirmation', booking.id));
    } else if (phase === 'declined') {
      const outcome = extendedExitAt ? 'Your booking is unchanged' : 'Nothing was booked';
      showToast({
        tone: 'error',
        message: 'Your payment was declined',
        description: `${outcome} and you haven’t been charged. Try another card.`,
      });
      navigation.goBack();
    } else if (phase === 'discarded') {
      navigation.goBack();
    }
  }, [phase, extendedExitAt, booking.id, navigation]);
}

function PaymentView(props: PaymentViewProps) {
  const { booking, payment, navigation } = props;
  const canPay = useServices().createPaymentService !== null;
  const { phase, isHoldOver, errorMessage, pay, discard } = usePayment(booking.id, payment);
  useResultNavigation(phase, props);

  function startPayment() {
    // An earlier decline's "you haven’t been charged" must not show over this attempt.
    hideToast();
    void pay();
  }

  const subject = payment.extendedExitAt ? 'extension' : 'booking';
  const header = (
    <ScreenHeader
      title="Payment"
      subtitle={`${booking.productName} ${subject}`}
      onBack={() => navigation.goBack()}
    />
  );

  if (phase === 'expired') {
    return (
      <Screen
        header={header}
        footer={<Button label="Go back" onPress={() => navigation.goBack()} />}>
        <EmptyState
          icon="timer-off-outline"
          tone="warning"
          title="Time ran out"
          message={`We didn’t receive the payment in time, so this ${subject} wasn’t made. If your bank charges you for it, we’ll refund you automatically.`}
        />
      </Screen>
    );
  }

  if (phase === 'checking') {
    const openBookings = () => navigation.popTo('Tabs', { screen: 'Parking' });
    return (
      <Screen
        header={header}
        footer={<Button variant="secondary" label="Go to my bookings" onPress={openBookings} />}>
        <EmptyState
          icon="timer-sand"
          tone="info"
          title="Checking your payment"
          message={`Your bank hasn’t answered yet. There’s no need to pay again: we’ll email you as soon as your ${subject} is confirmed.`}
        />
        <Card>
          <HoldCountdown label="We’ll keep checking for" expiresAt={payment.expiresAt} />
        </Card>
        <Banner
          tone="neutral"
          icon="shield-check-outline"
          message={`If the ${formatMoney(payment.amountCents)} arrives after that, we’ll refund it.`}
        />
      </Screen>
    );
  }

  const footer = (
    <Button
      icon="lock-outline"
      label={`Pay ${formatMoney(payment.amountCents)}`}
      isLoading={phase === 'paying' || phase === 'paid'}
      isDisabled={!canPay || phase === 'discarding'}
      disabledReason={isHoldOver && phase === 'ready' ? 'The hold has ended.' : null}
      onPress={startPayment}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {!canPay && <PaymentUnavailableBanner />}
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      <PaymentSummary booking={booking} payment={payment} />
      <Button
        variant="text"
        size="medium"
        label={`Discard this ${subject}`}
        isLoading={phase === 'discarding'}
        isDisabled={phase === 'paying'}
        onPress={() => void discard()}
      />
    </Screen>
  );
}

export function PaymentScreen({ navigation, route }: RootScreenProps<'Payment'>) {
  const storedBooking = useAppSelector(state => selectBookingById(state, route.params.bookingId));
  // The result changes or removes the stored booking, while the screen still describes this payment.
  const [booking] = useState(storedBooking);
  const paidBookingId = booking?.pendingPayment ? undefined : booking?.id;

  useEffect(() => {
    if (paidBookingId) navigation.dispatch(finishCheckout('BookingDetail', paidBookingId));
  }, [navigation, paidBookingId]);

  if (!booking?.pendingPayment) return <MissingBooking isLoading={Boolean(booking)} />;
  return <PaymentView booking={booking} payment={booking.pendingPayment} navigation={navigation} />;
}
