import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppSelector } from '../../../store/hooks';
import { selectBookingById } from '../../../store/parking/parkingSelectors';
import { finishCheckout } from '../finishCheckout';

/**
 * Replaces the form with the confirmation once `bookingId` is paid. A payment can succeed after the
 * user has gone back from Payment, and the form must not then offer the same stay again.
 */
export function useConfirmationRedirect(bookingId: string | null): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isPaid = useAppSelector(
    state => bookingId !== null && selectBookingById(state, bookingId)?.state === 'confirmed',
  );

  useEffect(() => {
    if (bookingId && isPaid && isFocused) {
      navigation.dispatch(finishCheckout('BookingConfirmation', bookingId));
    }
  }, [navigation, bookingId, isPaid, isFocused]);
}
