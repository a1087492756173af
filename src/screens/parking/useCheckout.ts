import { useNavigation } from '@react-navigation/native';

import type { Booking } from '../../api/generated';
import { showToast } from '../../components';
import { useIdempotentRequest } from '../../hooks/useIdempotentRequest';
import { useAppDispatch } from '../../store/hooks';
import { abandonPayment } from '../../store/parking/paymentThunks';
import { describeParkingError, hasFieldErrors } from './bookingDisplay';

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

  async function replaceAndSend(idempotencyKey: string): Promise<Booking | null> {
    for (const { id } of replacedBookings) {
      if (await dispatch(abandonPayment(id))) continue;
      showToast({ tone: 'info', message: 'Let’s check your earlier payment first' });
      navigation.navigate('Payment', { bookingId: id });
      return null;
    }
    const booking = await sendRequest(body, idempotencyKey);
    if (booking.pendingPayment) navigation.navigate('Payment', { bookingId: booking.id });
    return booking;
  }

  const { submit, ...requestState } = useIdempotentRequest(async (_subject: string, key) => {
    try {
      return await replaceAndSend(key);
    } catch (error) {
      if (!hasFieldErrors(error))
        showToast({ tone: 'error', message: describeParkingError(error) });
      onError(error);
      throw error;
    }
  });

  // A replaced booking may be the result of an unanswered request, whose key must not be reused.
  const replacedIds = replacedBookings.map(({ id }) => id);
  return { ...requestState, start: () => submit(JSON.stringify({ body, replacedIds })) };
}
