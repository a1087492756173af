import { getErrorMessage, isApiError } from '../../api/apiError';
import type { Booking, ParkingKind } from '../../api/generated';
import type { DetailRowProps, IconName } from '../../components';
import type { BookingPhase } from '../../domain/parking';
import { formatDateTime, formatMoney } from '../../lib';
import type { Tone } from '../../theme';

export const PRODUCT_ICONS = {
  short: 'clock-fast',
  long: 'bus',
  valet: 'key-variant',
} satisfies Record<ParkingKind, IconName>;

export const PHASE_TAGS = {
  unpaid: { label: 'Not paid', tone: 'warning' },
  upcoming: { label: 'Confirmed', tone: 'primary' },
  parked: { label: 'Under way', tone: 'info' },
  finished: { label: 'Completed', tone: 'neutral' },
  refunding: { label: 'Refund on its way', tone: 'warning' },
  refunded: { label: 'Refunded', tone: 'neutral' },
} satisfies Record<BookingPhase, { label: string; tone: Tone }>;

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

export function describeCodeUse({ productKind }: Booking): string {
  const recipient = productKind === 'valet' ? 'to the valet' : 'at the barrier';
  return `Show this code ${recipient}. It works offline.`;
}

export function listTicketDetails(booking: Booking): DetailRowProps[] {
  return [
    { label: 'Car park', value: booking.productName },
    { label: 'Entry', value: formatDateTime(booking.entryAt) },
    { label: 'Exit', value: formatDateTime(booking.exitAt) },
    { label: 'Plate', value: booking.plate ?? 'Not added' },
    {
      label: booking.state === 'refunded' ? 'Refunded' : 'Paid',
      value: formatMoney(booking.totalCents),
    },
  ];
}
