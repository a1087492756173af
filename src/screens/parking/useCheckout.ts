import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { isUnreachableError } from '../../api/apiError';
import type { Booking } from '../../api/generated';
import { showToast } from '../../components';
import { useAppDispatch } from '../../store/hooks';
import { abandonPayment } from '../../store/parking/paymentThunks';
import { describeParkingError, hasFieldErrors } from './bookingDisplay';

interface CheckoutRequest {
  /** Bookings whose pending payment this request replaces. */
  replacedBookings: Booking[];
  /** Identifies a retry: the same `body` after a lost response reuses its idempotency key. */
  body: object;
  send: (idempotencyKey: string) => Promise<Booking>;
  onError: (error: unknown) => void;
}

/** Starts a booking or an extension, then opens Payment if money is due. */
export function useCheckout() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [isSubmitting, setIsSubmitting] = useState(false);
  const unansweredRequest = useRef<{ json: string; key: string }>(null);

  async function sendRequest({ replacedBookings, body, send }: CheckoutRequest) {
    for (const { id } of replacedBookings) {
      if (!(await dispatch(abandonPayment(id)))) {
        showToast({ tone: 'info', message: 'Let’s check your earlier payment first' });
        navigation.navigate('Payment', { bookingId: id });
        return undefined;
      }
      // The abandoned payment may be the result of the unanswered request.
      unansweredRequest.current = null;
    }

    const json = JSON.stringify(body);
    if (unansweredRequest.current?.json !== json) {
      unansweredRequest.current = { json, key: createUuid() };
    }
    const booking = await send(unansweredRequest.current.key);
    unansweredRequest.current = null;
    if (booking.pendingPayment) navigation.navigate('Payment', { bookingId: booking.id });
    return booking;
  }

  /** Resolves to the booking, or to undefined if the request failed or was not sent. */
  async function startCheckout(request: CheckoutRequest): Promise<Booking | undefined> {
    setIsSubmitting(true);
    try {
      return await sendRequest(request);
    } catch (error) {
      if (!isUnreachableError(error)) unansweredRequest.current = null;
      if (!hasFieldErrors(error))
        showToast({ tone: 'error', message: describeParkingError(error) });
      request.onError(error);
      return undefined;
    } finally {
      setIsSubmitting(false);
    }
  }

  return { startCheckout, isSubmitting };
}
