import { z } from 'zod';
import { parseInput } from '../../http/parse-input.js';
import { createNotFoundError } from '../../http/problem.js';
import { dateSchema } from '../../http/schemas.js';
import { addCalendarDays, parseAirportWallTime, toAirportDate } from '../../lib/airport-time.js';
import { formatCents } from '../../lib/money.js';
import {
  bookingCursorSchema,
  getBookingDetail,
  listBookingsBefore,
  listBookingsFrom,
  listServiceBookings,
  searchBookings,
} from '../../parking/bookings-admin.service.js';
import { refundBookingAsStaff } from '../../parking/cancellation.service.js';
import { listRecentHistory } from '../audit/audit.service.js';
import { createTextField } from '../forms/fields.js';
import { createForm, createRefusedForm, parseForm, type Form } from '../forms/form.js';
import {
  OPERATORS,
  type AdminRequest,
  type AdminResponse,
  type AdminRoute,
} from '../web/admin-route.js';

const listQuerySchema = z.object({
  q: z.string().optional(),
  show: z.literal('earlier').optional(),
  cursor: bookingCursorSchema.optional(),
});

const valetQuerySchema = z.object({
  date: dateSchema.optional(),
  show: z.literal('leaving').optional(),
  cursor: bookingCursorSchema.optional(),
});

const refundFields = {
  reason: createTextField({ label: 'Reason', hint: 'Only staff see this.', maxLength: 200 }),
};

async function showBookings({ context: { database, clock }, query }: AdminRequest) {
  const { q: searchText, show, cursor } = parseInput(listQuerySchema, query, 'query');
  const listBookings = show === 'earlier' ? listBookingsBefore : listBookingsFrom;
  const page = searchText
    ? await searchBookings(database, searchText, cursor)
    : await listBookings(database, toAirportDate(clock.now()), cursor);
  return { view: 'bookings', data: { page, searchText, isEarlier: show === 'earlier' } };
}

async function showValetJobs({ context: { database, clock }, query }: AdminRequest) {
  const today = toAirportDate(clock.now());
  const { date = today, show, cursor } = parseInput(valetQuerySchema, query, 'query');
  const timeField = show === 'leaving' ? 'exitAt' : 'entryAt';
  const data = {
    page: await listServiceBookings(database, { date, timeField }, cursor),
    timeField,
    date,
    dayStart: parseAirportWallTime(date),
    previousDate: addCalendarDays(date, -1),
    nextDate: addCalendarDays(date, 1),
  };
  return { view: 'valet', data };
}

function loadBooking({ context, params: { id = '' } }: AdminRequest) {
  if (!z.guid().safeParse(id).success) throw createNotFoundError('Booking', id);
  return getBookingDetail(context.database, id);
}

async function showBooking(
  request: AdminRequest,
  form: Form & { status?: number } = createForm(refundFields),
): Promise<AdminResponse> {
  const detail = await loadBooking(request);
  const subjectPath = `/bookings/${detail.booking.id}`;
  const history = await listRecentHistory(request.context.database, subjectPath);
  return { view: 'booking', data: { ...detail, history, form }, status: form.status };
}

async function refundBooking(request: AdminRequest): Promise<AdminResponse> {
  const { context, body, writeAuditEntry } = request;
  const { booking } = await loadBooking(request);
  const subjectPath = `/bookings/${booking.id}`;
  try {
    const { reason } = parseForm(refundFields, body);
    const wasCancelled = await refundBookingAsStaff(context, booking.id, transaction =>
      writeAuditEntry(transaction, {
        area: 'bookings',
        action: 'Refunded booking',
        subject: booking.code,
        subjectPath,
        details: [
          { label: 'Amount', value: formatCents(booking.totalCents) },
          { label: 'Reason', value: reason },
        ],
      }),
    );
    const notice = `${booking.code} ${wasCancelled ? 'is' : 'was already'} cancelled.`;
    return { redirectPath: subjectPath, notice };
  } catch (error) {
    return showBooking(request, createRefusedForm(refundFields, body, error));
  }
}

export const bookingRoutes: AdminRoute[] = [
  { method: 'get', path: '/bookings', roles: OPERATORS, handle: showBookings },
  { method: 'get', path: '/bookings/:id', roles: OPERATORS, handle: showBooking },
  { method: 'post', path: '/bookings/:id/refund', roles: OPERATORS, handle: refundBooking },
  { method: 'get', path: '/valet', roles: OPERATORS, handle: showValetJobs },
];
