import type { Executor } from '../database/database.js';
import { formatAirportDateTime } from '../lib/airport-time.js';
import { formatCents } from '../lib/money.js';
import { enqueueMail, type Mail } from '../mail/mail.service.js';
import type { PaymentRow } from '../payments/payments.service.js';
import { findUserById } from '../users/users.service.js';
import type { ReturnFlight } from './bookings.dto.js';
import type { BookingRow } from './parking.table.js';
import { calculateIncludedGst, calculatePrice } from './pricing.js';
import { calculateCancellationDeadline } from './stay-rules.js';

type Details = NonNullable<Mail['details']>;

const RECEIPT_FOOTNOTE = 'Times are Auckland time. Amounts are in NZD and include 15% GST.';
const REFUND_TIMING = 'Your bank may take a few working days to show it.';

export function enqueueConfirmationMail(executor: Executor, booking: BookingRow, now: Date) {
  const deadline = calculateCancellationDeadline(booking.entryAt);
  const lineItems = calculatePrice(booking).lineItems.map(({ label, amountCents }) => ({
    label,
    value: formatCents(amountCents),
  }));
  return enqueueMemberMail(executor, booking, {
    subject: `Your parking is booked: ${booking.code}`,
    heading: 'You’re booked',
    paragraphs: [
      'Show this code when you arrive. This email is also your receipt.',
      now < deadline
        ? `You can cancel for a full refund before ${formatAirportDateTime(deadline)}.`
        : 'This booking starts soon, so it can’t be cancelled.',
    ],
    code: booking.code,
    details: [
      ...describeStay(booking),
      ...lineItems,
      ...describePayment(booking.totalCents),
      { label: 'Paid on', value: formatAirportDateTime(now) },
    ],
    footnote: RECEIPT_FOOTNOTE,
  });
}

export function enqueueExtensionMail(executor: Executor, booking: BookingRow, paidCents: number) {
  return enqueueMemberMail(executor, booking, {
    subject: `Your parking is extended: ${booking.code}`,
    heading: 'Your stay is extended',
    paragraphs: [
      `You can now leave by ${formatAirportDateTime(booking.exitAt)}, on the same code.`,
    ],
    code: booking.code,
    details: [...describeStay(booking), ...(paidCents > 0 ? describePayment(paidCents) : [])],
    footnote: RECEIPT_FOOTNOTE,
  });
}

export function enqueueCancellationMail(executor: Executor, booking: BookingRow) {
  return enqueueMemberMail(executor, booking, {
    subject: `Your parking is cancelled: ${booking.code}`,
    heading: 'Your booking is cancelled',
    paragraphs: [`We’re refunding ${formatCents(booking.totalCents)} to the card you paid with.`],
    details: describeStay(booking),
  });
}

export function enqueueRefundMail(executor: Executor, booking: BookingRow) {
  const amount = formatCents(booking.totalCents);
  return enqueueMemberMail(executor, booking, {
    subject: `We’ve refunded ${amount}`,
    heading: 'Your refund is on its way',
    paragraphs: [`We’ve refunded ${amount} for booking ${booking.code}. ${REFUND_TIMING}`],
    details: describePayment(booking.totalCents, 'Total refunded'),
  });
}

export function enqueueFailedPaymentMail(executor: Executor, booking: BookingRow) {
  const outcome = booking.extendedExitAt
    ? 'Your stay wasn’t extended'
    : 'Your parking wasn’t booked';
  return enqueueMemberMail(executor, booking, {
    subject: outcome,
    heading: outcome,
    paragraphs: [
      'Your bank didn’t approve the payment we were checking. You can try again in Godwit.',
      'If your bank does charge you for it, we’ll refund you automatically.',
    ],
    details: describeStay(booking),
  });
}

export function enqueueLateCaptureMail(executor: Executor, payment: PaymentRow) {
  const amount = formatCents(payment.amountCents);
  return enqueueMemberMail(executor, payment, {
    subject: `We’ve refunded ${amount}`,
    heading: 'Your payment arrived too late',
    paragraphs: [
      `Your bank approved a parking payment of ${amount} after we had stopped waiting for it, so that booking or extension did not go ahead.`,
      `We’ve refunded it in full. ${REFUND_TIMING}`,
    ],
    details: describePayment(payment.amountCents, 'Total refunded'),
  });
}

export function enqueueLateReturnMail(
  executor: Executor,
  booking: BookingRow,
  { flightIata, originName, landsAt }: ReturnFlight,
) {
  return enqueueMemberMail(executor, booking, {
    subject: `${flightIata} lands after your parking ends`,
    heading: 'You may need a longer stay',
    paragraphs: [
      `${flightIata} from ${originName} is due to land at ${formatAirportDateTime(new Date(landsAt))}, after your exit time.`,
      'Open the booking in Godwit before your exit time to extend it. You pay only for any extra days, and nothing changes unless you choose it.',
    ],
    details: describeStay(booking),
  });
}

export function enqueueParkedCarMail(executor: Executor, booking: BookingRow) {
  return enqueueMemberMail(executor, booking, {
    subject: `Keep this code to collect your car: ${booking.code}`,
    heading: 'Your parking is still booked',
    paragraphs: [
      'Your account is deleted, but your stay runs until its exit time. Show this code.',
    ],
    code: booking.code,
    details: describeStay(booking),
  });
}

/** Sends nothing if the member has deleted their account. */
async function enqueueMemberMail(
  executor: Executor,
  { userId }: { userId: string | null },
  mail: Omit<Mail, 'to'>,
): Promise<void> {
  const user = userId === null ? undefined : await findUserById(executor, userId);
  if (user) await enqueueMail(executor, { ...mail, to: user.email });
}

function describeStay({ productName, entryAt, exitAt, plate }: BookingRow): Details {
  return [
    { label: 'Car park', value: productName },
    { label: 'Entry', value: formatAirportDateTime(entryAt) },
    { label: 'Exit', value: formatAirportDateTime(exitAt) },
    ...(plate ? [{ label: 'Plate', value: plate }] : []),
  ];
}

function describePayment(amountCents: number, label = 'Total paid'): Details {
  return [
    { label, value: formatCents(amountCents) },
    { label: 'GST included', value: formatCents(calculateIncludedGst(amountCents)) },
  ];
}
