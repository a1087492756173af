import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { v4 as createUuid } from 'uuid';

import type { Booking } from '../../api/generated';
import { showToast } from '../../components';
import { useRequest } from '../../hooks/useRequest';
import { useAppDispatch } from '../../store/hooks';
import { refreshBookings } from '../../store/parking/parkingThunks';
import { abandonPayment } from '../../store/parking/paymentThunks';
import { describeParkingError, hasFieldErrors } from './parkingErrors';

interface CheckoutOptions<Body> {
  body: Body;
  /** Bookings whose pending payment the request replaces. */
  replacedBookings: Booking[];
  sendRequest: (body: Body, idempotencyKey: string) => Promise<Booking>;
  onError: (error: unknown) => void;
}

/** Starts a booking or an extension, then opens Payment if money is due. */
export function useCheckout<Body>({
  body,
  replacedBookings,
  sendRequest,
  onError,
}: CheckoutOptions<Body>) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const unansweredRequestRef = useRef<{ fingerprint: string; key: string }>(null);

  /** Repeats the key of an identical request that has not succeeded: its response may be lost. */
  function getIdempotencyKey(): string {
    // A replaced booking may be the result of that request, and its key would return it again.
    const fingerprint = JSON.stringify([body, replacedBookings.map(({ id }) => id)]);
    if (unansweredRequestRef.current?.fingerprint !== fingerprint) {
      unansweredRequestRef.current = { fingerprint, key: createUuid() };
    }
    return unansweredRequestRef.current.key;
  }

  async function replaceAndSend(): Promise<Booking | null> {
    for (const { id } of replacedBookings) {
      if (await dispatch(abandonPayment(id))) continue;
      showToast({ tone: 'info', message: 'Let’s check your earlier payment first' });
      navigation.navigate('Payment', { bookingId: id });
      return null;
    }
    const booking = await sendRequest(body, getIdempotencyKey());
    unansweredRequestRef.current = null;
    if (booking.pendingPayment) navigation.navigate('Payment', { bookingId: booking.id });
    return booking;
  }

  return useRequest(async () => {
    try {
      return await replaceAndSend();
    } catch (error) {
      if (!hasFieldErrors(error)) {
        showToast({ tone: 'error', message: describeParkingError(error) });
        // The server may hold a change or a payment that this device has not seen.
        void dispatch(refreshBookings());
      }
      onError(error);
      throw error;
    }
  });
}
