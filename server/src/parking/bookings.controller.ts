import { idempotencyHeadersSchema, runIdempotently } from '../http/idempotency.js';
import { defineMemberRoute } from '../http/route.js';
import { requireGateway } from '../payments/gateway.service.js';
import {
  bookingListSchema,
  bookingParamsSchema,
  bookingSchema,
  createBookingSchema,
  extendBookingSchema,
  extensionQuoteQuerySchema,
  extensionQuoteSchema,
  paymentIntentSchema,
  updateBookingSchema,
} from './bookings.dto.js';
import { createBooking, listBookings, updateBooking } from './bookings.service.js';
import { cancelBooking } from './cancellation.service.js';
import { abandonPayment, confirmPayment, getPaymentIntentId } from './checkout.service.js';
import { extendBooking, quoteExtension } from './extensions.service.js';

const NOT_FOUND = 'The member has no such booking';
const NOT_ACTIVE = '`booking_not_active`: it is not confirmed, or its exit has passed';
const KEY_REUSED = 'The idempotency key was used with another request';

export const bookingRoutes = [
  defineMemberRoute({
    operationId: 'listBookings',
    method: 'get',
    path: '/bookings',
    summary: "List the member's bookings, latest entry first",
    tag: 'Bookings',
    response: bookingListSchema,
    handle: async ({ context, member }) => ({
      bookings: await listBookings(context.database, member.id),
    }),
  }),
  defineMemberRoute({
    operationId: 'createBooking',
    method: 'post',
    path: '/bookings',
    summary: 'Create a pending booking, held until it is paid or expires',
    tag: 'Bookings',
    headers: idempotencyHeadersSchema,
    body: createBookingSchema,
    response: bookingSchema,
    successStatus: 201,
    errors: {
      409: '`price_changed`. `payment_in_progress`: an earlier booking is still being paid',
      422: KEY_REUSED,
      503: '`payment_unavailable`',
    },
    handle({ context, member, headers, body }) {
      requireGateway(context);
      const userId = member.id;
      const key = headers['idempotency-key'];
      return runIdempotently(
        context,
        { userId, operationId: 'createBooking', key, input: body },
        transaction =>
          createBooking(transaction, { userId, request: body, now: context.clock.now() }),
      );
    },
  }),
  defineMemberRoute({
    operationId: 'updateBooking',
    method: 'patch',
    path: '/bookings/{id}',
    summary: 'Change the plate or the return flight',
    tag: 'Bookings',
    params: bookingParamsSchema,
    body: updateBookingSchema,
    response: bookingSchema,
    errors: { 404: NOT_FOUND, 409: `${NOT_ACTIVE}. \`stay_started\`: the plate is fixed` },
    handle: ({ context, member, params, body }) =>
      updateBooking(context, { userId: member.id, bookingId: params.id }, body),
  }),
  defineMemberRoute({
    operationId: 'createPaymentIntent',
    method: 'post',
    path: '/bookings/{id}/payment-intent',
    summary: "Return the booking's one open payment intent",
    tag: 'Bookings',
    params: bookingParamsSchema,
    response: paymentIntentSchema,
    errors: { 404: NOT_FOUND, 409: '`no_payment_due`', 503: '`gateway_unreachable`' },
    handle: async ({ context, member, params }) => ({
      id: await getPaymentIntentId(context, { userId: member.id, bookingId: params.id }),
    }),
  }),
  defineMemberRoute({
    operationId: 'abandonPayment',
    method: 'delete',
    path: '/bookings/{id}/payment-intent',
    summary: 'Give up an unpaid booking or extension',
    tag: 'Bookings',
    params: bookingParamsSchema,
    errors: { 404: NOT_FOUND, 409: '`payment_in_progress`: it was, or may have been, paid' },
    handle: ({ context, member, params }) =>
      abandonPayment(context, { userId: member.id, bookingId: params.id }),
  }),
  defineMemberRoute({
    operationId: 'confirmBooking',
    method: 'post',
    path: '/bookings/{id}/confirm',
    summary: "Ask the gateway for the result of the booking's latest payment",
    tag: 'Bookings',
    params: bookingParamsSchema,
    response: bookingSchema,
    errors: { 402: '`payment_declined`', 404: `${NOT_FOUND}, or its hold expired` },
    handle: ({ context, member, params }) =>
      confirmPayment(context, { userId: member.id, bookingId: params.id }),
  }),
  defineMemberRoute({
    operationId: 'cancelBooking',
    method: 'post',
    path: '/bookings/{id}/cancel',
    summary: 'Cancel a booking and refund all of its payments',
    tag: 'Bookings',
    params: bookingParamsSchema,
    response: bookingSchema,
    errors: { 404: NOT_FOUND, 409: `\`cancellation_closed\`. ${NOT_ACTIVE}` },
    handle: ({ context, member, params }) =>
      cancelBooking(context, { userId: member.id, bookingId: params.id }),
  }),
  defineMemberRoute({
    operationId: 'quoteExtension',
    method: 'get',
    path: '/bookings/{id}/extension-quote',
    summary: 'Validate and price a later exit',
    tag: 'Bookings',
    params: bookingParamsSchema,
    query: extensionQuoteQuerySchema,
    response: extensionQuoteSchema,
    errors: { 404: NOT_FOUND, 409: NOT_ACTIVE },
    handle: ({ context, member, params, query }) =>
      quoteExtension(context, { userId: member.id, bookingId: params.id }, new Date(query.exitAt)),
  }),
  defineMemberRoute({
    operationId: 'extendBooking',
    method: 'post',
    path: '/bookings/{id}/extensions',
    summary: 'Extend a booking: at once if free, otherwise when its pending payment is captured',
    tag: 'Bookings',
    params: bookingParamsSchema,
    headers: idempotencyHeadersSchema,
    body: extendBookingSchema,
    response: bookingSchema,
    errors: {
      404: NOT_FOUND,
      409: `\`price_changed\`. \`payment_in_progress\`. ${NOT_ACTIVE}`,
      422: KEY_REUSED,
      503: '`payment_unavailable`',
    },
    handle({ context, member, params, headers, body }) {
      const userId = member.id;
      const key = headers['idempotency-key'];
      return runIdempotently(
        context,
        { userId, operationId: 'extendBooking', key, input: { params, body } },
        transaction => extendBooking(context, transaction, { userId, bookingId: params.id }, body),
      );
    },
  }),
];
