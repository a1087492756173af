import { useState } from 'react';

import { hasErrorCode } from '../../../api/apiError';
import {
  useCreateBookingMutation,
  useQuoteParkingQuery,
  type CreateBookingRequest,
} from '../../../api/generated';
import { useRequireMember } from '../../../hooks/useRequireMember';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectBookings } from '../../../store/parking/parkingSelectors';
import { refreshParkingCatalogue, savePlate } from '../../../store/parking/parkingThunks';
import { selectItinerary } from '../../../store/trips/tripsSelectors';
import { findFieldError } from '../parkingErrors';
import { useCheckout } from '../useCheckout';
import { useBookingValues, type BookingChoices, type BookingFormOptions } from './useBookingValues';
import { useConfirmationRedirect } from './useConfirmationRedirect';

export type BookingForm = ReturnType<typeof useBookingForm>;

/** The server validates and prices the values; this hook only carries them there. */
export function useBookingForm(
  options: BookingFormOptions,
  onSubmitError: (error: unknown) => void,
) {
  const { flightId } = options;
  const dispatch = useAppDispatch();
  const requireMember = useRequireMember();
  const bookings = useAppSelector(selectBookings);
  const itinerary = useAppSelector(state => (flightId ? selectItinerary(state, flightId) : null));
  const { values, changeValues, ...context } = useBookingValues(options);
  const [createBooking] = useCreateBookingMutation();
  const [createdBookingId, setCreatedBookingId] = useState<string | null>(null);
  const [hasUnsentEdits, setHasUnsentEdits] = useState(false);
  useConfirmationRedirect(createdBookingId);

  const parkingQuoteRequest = {
    productId: values.productId,
    entryAt: values.entryAt.toISOString(),
    exitAt: values.exitAt.toISOString(),
    groomingIds: values.groomingIds,
  };
  const quoteQuery = useQuoteParkingQuery(
    { parkingQuoteRequest },
    { refetchOnMountOrArgChange: true, refetchOnReconnect: true },
  );
  const isQuoting = quoteQuery.isFetching || context.isSuggesting;
  const quoteError = isQuoting ? undefined : quoteQuery.error;
  // The previous quote stays visible while the next one loads, but cannot be submitted.
  const quote = quoteError ? undefined : quoteQuery.data;

  const checkout = useCheckout<CreateBookingRequest>({
    body: {
      ...parkingQuoteRequest,
      plate: values.plate,
      flightId,
      itineraryId: itinerary?.id,
      returnFlightId: values.returnFlight?.id,
      expectedTotalCents: quote?.totalCents ?? 0,
    },
    replacedBookings: bookings.filter(({ state }) => state === 'pending'),
    sendRequest: (createBookingRequest, key) =>
      createBooking({ 'idempotency-key': key, createBookingRequest }).unwrap(),
    onError(error) {
      onSubmitError(error);
      if (!hasErrorCode(error, 'price_changed')) return;
      void quoteQuery.refetch();
      void dispatch(refreshParkingCatalogue());
    },
  });

  async function sendBooking() {
    setHasUnsentEdits(false);
    const booking = await checkout.submit();
    if (!booking) return;
    setCreatedBookingId(booking.id);
    if (booking.plate && values.shouldSavePlate) dispatch(savePlate(booking.plate));
  }

  function submit() {
    if (!quote || isQuoting) return;
    // From here the values stop following their defaults, through sign-in and a declined payment.
    changeValues(values);
    requireMember('parking', () => void sendBooking());
  }

  return {
    ...context,
    values,
    bookings,
    quote,
    quoteError,
    isBusy: isQuoting || checkout.isPending,
    // A payment replaces this form with its confirmation, which must not ask about edits.
    shouldConfirmDiscard: hasUnsentEdits && createdBookingId === null,
    submit,
    retryQuote: () => void quoteQuery.refetch(),
    getError: (field: string) =>
      findFieldError(quoteError, field) ?? findFieldError(checkout.error, field),
    change(changes: BookingChoices) {
      checkout.clearError();
      // Switching car parks only compares prices, and takes one tap to repeat.
      if (changes.productId === undefined) setHasUnsentEdits(true);
      changeValues(changes);
    },
  };
}
