import { z } from 'zod';
import { instantSchema } from '../http/schemas.js';
import { plateSchema } from '../users/users.dto.js';
import {
  centsSchema,
  priceShape,
  productKindSchema,
  quoteRequestSchema,
  recordIdSchema,
} from './parking.dto.js';

const optionalPlateSchema = z
  .preprocess(
    value => (typeof value === 'string' && value.trim() === '' ? null : value),
    plateSchema.nullish(),
  )
  .describe('Blank or null means none.');

export const bookingStateSchema = z
  .enum(['pending', 'confirmed', 'cancelled', 'refunded', 'completed'])
  .meta({ id: 'BookingState' });

export const bookingParamsSchema = z.object({ id: z.uuid() });

export const createBookingSchema = z
  .object({
    ...quoteRequestSchema.shape,
    plate: optionalPlateSchema,
    itineraryId: z.uuid().nullish().describe('It need not be on the server yet.'),
    flightId: recordIdSchema.nullish().describe('The flight that the stay is for.'),
    returnFlightId: recordIdSchema.nullish(),
    expectedTotalCents: centsSchema.describe('The quoted total. It is compared, never charged.'),
  })
  .meta({ id: 'CreateBookingRequest' });

export const updateBookingSchema = z
  .object({ plate: optionalPlateSchema, returnFlightId: recordIdSchema.nullish() })
  .meta({ id: 'UpdateBookingRequest' });

export const extensionQuoteQuerySchema = z.object({ exitAt: instantSchema });

export const extensionQuoteSchema = z
  .object({
    amountCents: centsSchema.describe('Due now. Zero if the days already paid cover the stay.'),
    addedDayCount: z.int(),
    totalCents: centsSchema.describe("The booking's total after the extension."),
  })
  .meta({ id: 'ExtensionQuote' });

export const extendBookingSchema = z
  .object({ exitAt: instantSchema, expectedAmountCents: centsSchema })
  .meta({ id: 'ExtendBookingRequest' });

const pendingPaymentSchema = z
  .object({
    amountCents: centsSchema,
    expiresAt: instantSchema,
    isProcessing: z.boolean().describe('The gateway has the payment, and no result yet.'),
    extendedExitAt: instantSchema.nullable().describe('Set if the payment is for an extension.'),
  })
  .meta({ id: 'PendingPayment' });

const returnFlightSchema = z
  .object({
    id: z.string(),
    flightIata: z.string(),
    originName: z.string(),
    landsAt: instantSchema,
    isDisrupted: z.boolean().describe('Cancelled or diverted, so `landsAt` no longer applies.'),
    landsAfterExit: z.boolean(),
    suggestedExitAt: instantSchema,
  })
  .meta({ id: 'ReturnFlight' });

export const bookingSchema = z
  .object({
    id: z.uuid(),
    userId: z.uuid().nullable(),
    itineraryId: z.uuid().nullable(),
    flightId: z.string().nullable(),
    productId: z.string(),
    productName: z.string(),
    productKind: productKindSchema,
    transferMinutes: z.int(),
    entryAt: instantSchema,
    exitAt: instantSchema,
    plate: z.string().nullable(),
    groomingIds: z.array(z.string()),
    ...priceShape,
    currency: z.literal('NZD'),
    paymentRef: z.string().nullable(),
    code: z.string(),
    state: bookingStateSchema,
    pendingPayment: z.union([pendingPaymentSchema, z.null()]),
    returnFlight: z.union([returnFlightSchema, z.null()]),
  })
  .meta({ id: 'Booking' });

export const bookingListSchema = z
  .object({ bookings: z.array(bookingSchema) })
  .meta({ id: 'BookingList' });

export const paymentIntentSchema = z.object({ id: z.string() }).meta({ id: 'PaymentIntent' });

export type Booking = z.output<typeof bookingSchema>;
export type ReturnFlight = z.output<typeof returnFlightSchema>;
export type CreateBookingRequest = z.output<typeof createBookingSchema>;
export type UpdateBookingRequest = z.output<typeof updateBookingSchema>;
export type ExtendBookingRequest = z.output<typeof extendBookingSchema>;
export type ExtensionQuote = z.output<typeof extensionQuoteSchema>;
