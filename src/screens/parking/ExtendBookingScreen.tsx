import { useState } from 'react';

import {
  useExtendBookingMutation,
  useQuoteExtensionQuery,
  type Booking,
  type ExtendBookingRequest,
  type ExtensionQuote,
} from '../../api/generated';
import {
  Banner,
  Button,
  Chip,
  ChipRow,
  FooterSummary,
  ListRow,
  Overline,
  Screen,
  ScreenHeader,
  showToast,
} from '../../components';
import { useServices } from '../../hooks/useServices';
import {
  formatCount,
  formatDateTime,
  formatDuration,
  formatMoney,
  MILLISECONDS_PER_MINUTE,
  toEpochMs,
} from '../../lib';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectBookingById } from '../../store/parking/parkingSelectors';
import { useIsCompactLayout } from '../../theme';
import { finishCheckout } from './finishCheckout';
import { MissingBooking } from './MissingBooking';
import { PaymentUnavailableBanner } from './ParkingBanners';
import { describeParkingError, findFieldError } from './parkingErrors';
import { PriceBreakdown } from './PriceBreakdown';
import { StayCard } from './StayCard';
import { useCheckout } from './useCheckout';

const MINUTES_PER_DAY = 24 * 60;
const SHORTCUT_MINUTES = [3 * 60, MINUTES_PER_DAY, 2 * MINUTES_PER_DAY];

type Navigation = RootScreenProps<'ExtendBooking'>['navigation'];

function addToExit({ exitAt }: Booking, minutes: number): Date {
  return new Date(toEpochMs(exitAt) + minutes * MILLISECONDS_PER_MINUTE);
}

function getDefaultExit(booking: Booking): Date {
  return booking.returnFlight?.landsAfterExit
    ? new Date(booking.returnFlight.suggestedExitAt)
    : addToExit(booking, MINUTES_PER_DAY);
}

function listLineItems({ totalCents, amountCents, addedDayCount }: ExtensionQuote) {
  return [
    { label: 'Already paid', amountCents: totalCents - amountCents },
    {
      label: addedDayCount > 0 ? formatCount(addedDayCount, 'more day') : 'Extra time',
      amountCents,
    },
  ];
}

function ExtensionForm({ booking, navigation }: { booking: Booking; navigation: Navigation }) {
  const { id, returnFlight } = booking;
  const { DateTimePicker, createPaymentService } = useServices();
  const [exitTime, setExitTime] = useState(() => getDefaultExit(booking));
  const [isPicking, setIsPicking] = useState(false);
  const [extendBooking] = useExtendBookingMutation();
  const isCompact = useIsCompactLayout();

  const exitAt = exitTime.toISOString();
  const { data, error, isFetching, refetch } = useQuoteExtensionQuery(
    { id, exitAt },
    { refetchOnMountOrArgChange: true, refetchOnReconnect: true },
  );
  const quoteError = isFetching ? undefined : error;
  const quote = quoteError ? undefined : data;
  const exitError = findFieldError(quoteError, 'exitAt');
  const isFree = quote?.amountCents === 0;
  const addedMinutes = Math.round(
    (exitTime.getTime() - toEpochMs(booking.exitAt)) / MILLISECONDS_PER_MINUTE,
  );

  const checkout = useCheckout<ExtendBookingRequest>({
    body: { exitAt, expectedAmountCents: quote?.amountCents ?? 0 },
    replacedBookings: booking.pendingPayment ? [booking] : [],
    sendRequest: (extendBookingRequest, key) =>
      extendBooking({ id, 'idempotency-key': key, extendBookingRequest }).unwrap(),
    onError: () => void refetch(),
  });

  async function submit() {
    const result = await checkout.submit();
    if (!result || result.pendingPayment) return;
    showToast({ message: `Extended to ${formatDateTime(result.exitAt)}` });
    navigation.dispatch(finishCheckout('BookingDetail', id));
  }

  const header = (
    <ScreenHeader
      title="Extend your stay"
      subtitle={`${booking.productName} · ${booking.code}`}
      onBack={() => navigation.goBack()}
    />
  );
  const buttonLabel = isFree ? 'Extend for free' : 'Continue to payment';
  const footer = (
    <FooterSummary label="to pay, NZD" value={quote ? formatMoney(quote.amountCents) : '—'}>
      <Button
        label={isCompact && !isFree ? 'Continue' : buttonLabel}
        aria-label={buttonLabel}
        isDisabled={Boolean(quoteError) || (!isFree && !createPaymentService)}
        isLoading={isFetching || checkout.isPending}
        onPress={() => void submit()}
      />
    </FooterSummary>
  );

  return (
    <Screen header={header} footer={footer}>
      {!createPaymentService && <PaymentUnavailableBanner />}
      {quoteError && !exitError ? (
        <Banner
          message={describeParkingError(quoteError)}
          action={{ label: 'Retry', onPress: () => void refetch() }}
        />
      ) : null}
      <StayCard
        start={{ label: 'current exit', time: booking.exitAt }}
        end={{
          label: 'new exit',
          time: exitTime,
          error: exitError,
          onPress: () => setIsPicking(true),
        }}
        durationLabel={addedMinutes > 0 ? `+${formatDuration(addedMinutes)}` : undefined}>
        {returnFlight && !returnFlight.isDisrupted && (
          <ListRow
            icon="airplane-landing"
            iconTone={returnFlight.landsAfterExit ? 'warning' : 'primary'}
            title={`${returnFlight.flightIata} from ${returnFlight.originName}`}
            subtitle={`Lands ${formatDateTime(returnFlight.landsAt)}`}
          />
        )}
      </StayCard>
      <Overline>add time</Overline>
      <ChipRow>
        {SHORTCUT_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            role="radio"
            label={formatDuration(minutes)}
            isSelected={minutes === addedMinutes}
            onPress={() => setExitTime(addToExit(booking, minutes))}
          />
        ))}
        <Chip
          icon="calendar-outline"
          label="Choose"
          aria-label="Choose a time"
          onPress={() => setIsPicking(true)}
        />
      </ChipRow>
      {!quoteError && <PriceBreakdown lineItems={quote && listLineItems(quote)} />}
      {quote && (
        <Banner
          tone={isFree ? 'primary' : 'neutral'}
          message={
            isFree
              ? 'The days you’ve paid for already cover this.'
              : 'Your code stays the same. Nothing changes until you’ve paid.'
          }
        />
      )}
      <DateTimePicker
        isOpen={isPicking}
        title="New exit time"
        value={exitTime}
        minimumDate={new Date(booking.exitAt)}
        onConfirm={time => {
          setIsPicking(false);
          setExitTime(time);
        }}
        onCancel={() => setIsPicking(false)}
      />
    </Screen>
  );
}

export function ExtendBookingScreen({ navigation, route }: RootScreenProps<'ExtendBooking'>) {
  const booking = useAppSelector(state => selectBookingById(state, route.params.bookingId));
  return booking ? <ExtensionForm booking={booking} navigation={navigation} /> : <MissingBooking />;
}
