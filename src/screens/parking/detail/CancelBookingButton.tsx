import { useState } from 'react';

import { useCancelBookingMutation, type Booking } from '../../../api/generated';
import { Button, ConfirmSheet, showToast } from '../../../components';
import { isCancellable } from '../../../domain/parking';
import { useNow } from '../../../hooks/useNow';
import { formatDateTime, formatMoney, MILLISECONDS_PER_HOUR, toEpochMs } from '../../../lib';
import { describeParkingError } from '../parkingErrors';

function describeClosedCancellation({ entryAt, cancellableUntil }: Booking): string {
  const noticeHours = (toEpochMs(entryAt) - toEpochMs(cancellableUntil)) / MILLISECONDS_PER_HOUR;
  return `Bookings can’t be cancelled within ${noticeHours} hours of entry. The cut-off was ${formatDateTime(cancellableUntil)}.`;
}

export function CancelBookingButton({ booking }: { booking: Booking }) {
  const now = useNow();
  const [isConfirming, setIsConfirming] = useState(false);
  const [cancelBooking, { isLoading, error, reset }] = useCancelBookingMutation();
  const refund = formatMoney(booking.totalCents);

  function closeSheet() {
    setIsConfirming(false);
    reset();
  }

  async function confirmCancellation() {
    const { data } = await cancelBooking({ id: booking.id });
    if (!data) return;
    setIsConfirming(false);
    showToast({
      message: 'Booking cancelled',
      description: `We’re refunding ${refund} to your card.`,
    });
  }

  return (
    <>
      <Button
        variant="destructiveTonal"
        label="Cancel booking"
        disabledReason={isCancellable(booking, now) ? null : describeClosedCancellation(booking)}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title="Cancel this booking?"
        message={`We’ll refund ${refund} to the card you paid with, and code ${booking.code} will stop working.`}
        confirmLabel={`Cancel and refund ${refund}`}
        cancelLabel="Keep booking"
        isLoading={isLoading}
        error={error && describeParkingError(error)}
        onConfirm={() => void confirmCancellation()}
        onClose={closeSheet}
      />
    </>
  );
}
