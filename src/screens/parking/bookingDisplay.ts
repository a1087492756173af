import type { Booking, GroomingPackage, ParkingKind } from '../../api/generated';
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

export function getGroomingIcon({ name }: GroomingPackage): IconName {
  if (/wash/i.test(name)) return 'car-wash';
  return /interior/i.test(name) ? 'car-seat' : 'shimmer';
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
