import { hasErrorCode } from '../../api/apiError';
import { api, type Booking, type PendingPayment } from '../../api/generated';
import { toEpochMs } from '../../lib';
import type { AppThunk } from '../types';

const UNTRACKED = { track: false };

/** The server's view of a payment. `unknown` means that the server did not answer. */
export type PaymentStatus = 'unpaid' | 'processing' | 'paid' | 'declined' | 'expired' | 'unknown';

/**
 * Has the traveller pay through the gateway. The outcome is discarded, since only the server's own
 * check counts. It rejects only before the payment starts, when nothing can have been charged.
 */
export function submitPayment(bookingId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { createPaymentService }) => {
    if (!createPaymentService) throw new Error('services.createPaymentService is null');
    const paymentService = createPaymentService({
      requestIntent: id =>
        dispatch(api.endpoints.createPaymentIntent.initiate({ id }, UNTRACKED)).unwrap(),
    });
    const intent = await paymentService.createIntent(bookingId);
    // A rejection is as uncertain as a timeout.
    await paymentService.confirm(intent).catch(() => 'timeout');
  };
}

/** Asks the server what became of `payment`. Never rejects. */
export function checkPayment(
  bookingId: string,
  payment: PendingPayment,
): AppThunk<Promise<PaymentStatus>> {
  return async dispatch => {
    const request = api.endpoints.confirmBooking.initiate({ id: bookingId }, UNTRACKED);
    const { data: booking, error } = await dispatch(request);
    if (booking) return getPaymentStatus(booking, payment);
    if (hasErrorCode(error, 'payment_declined')) return 'declined';
    return hasErrorCode(error, 'not_found') ? 'expired' : 'unknown';
  };
}

/**
 * Abandons a booking's pending payment. Resolves to false if it was, or may have been, paid: the
 * traveller must then see its result, and must not be offered another charge.
 */
export function abandonPayment(bookingId: string): AppThunk<Promise<boolean>> {
  return async dispatch => {
    const request = api.endpoints.abandonPayment.initiate({ id: bookingId }, UNTRACKED);
    const { error } = await dispatch(request);
    if (hasErrorCode(error, 'payment_in_progress')) return false;
    if (error && !hasErrorCode(error, 'not_found')) throw error;
    return true;
  };
}

function getPaymentStatus(booking: Booking, { extendedExitAt }: PendingPayment): PaymentStatus {
  if (booking.pendingPayment) return booking.pendingPayment.isProcessing ? 'processing' : 'unpaid';
  const isApplied = !extendedExitAt || toEpochMs(booking.exitAt) >= toEpochMs(extendedExitAt);
  return isApplied ? 'paid' : 'expired';
}
