import { getErrorMessage, isApiError } from '../../api/apiError';

const ERROR_MESSAGES: Record<string, string> = {
  booking_not_active: 'This booking has ended or was cancelled, so it can’t be changed.',
  cancellation_closed: 'It’s now too close to your entry time to cancel.',
  gateway_unreachable: 'Our payment provider isn’t answering. You haven’t been charged.',
  payment_in_progress: 'We’re still checking your earlier payment. There’s no need to pay again.',
  payment_unavailable: 'Payment isn’t available in the app right now.',
  price_changed: 'The price has changed. Check the new total, then continue.',
  stay_started: 'Your stay has started, so the plate can’t be changed.',
};

export function describeParkingError(error: unknown): string {
  const code = isApiError(error) ? error.code : null;
  return ERROR_MESSAGES[code ?? ''] ?? getErrorMessage(error);
}

export function findFieldError(error: unknown, fieldName: string): string | undefined {
  const fieldErrors = isApiError(error) ? error.fieldErrors : [];
  return fieldErrors.find(({ field }) => field === fieldName)?.message;
}

export function hasFieldErrors(error: unknown): boolean {
  return isApiError(error) && error.fieldErrors.length > 0;
}
