import { z } from 'zod';
import { instantSchema } from '../http/schemas.js';

const MAX_GROOMING_COUNT = 20;

export const recordIdSchema = z.string().min(1).max(64);
export const centsSchema = z.int().min(0);
export const productKindSchema = z.enum(['short', 'long', 'valet']).meta({ id: 'ParkingKind' });

export const parkingProductSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    description: z.string(),
    kind: productKindSchema,
    ratePerDayCents: centsSchema,
    minHours: z.int(),
    transferMinutes: z.int().describe('From the car park to the terminal.'),
  })
  .meta({ id: 'ParkingProduct' });

export const groomingPackageSchema = z
  .object({ id: z.string(), name: z.string(), description: z.string(), priceCents: centsSchema })
  .meta({ id: 'GroomingPackage' });

export const parkingCatalogueSchema = z
  .object({
    products: z.array(parkingProductSchema),
    groomingPackages: z.array(groomingPackageSchema),
    isPaymentAvailable: z.boolean(),
    limits: z
      .object({
        minLeadHours: z.int(),
        maxStayDays: z.int(),
        cancellationNoticeHours: z.int(),
        holdMinutes: z.int(),
      })
      .meta({ id: 'ParkingLimits' }),
  })
  .meta({ id: 'ParkingCatalogue' });

export const quoteRequestSchema = z
  .object({
    productId: recordIdSchema,
    entryAt: instantSchema,
    exitAt: instantSchema,
    groomingIds: z.array(recordIdSchema).max(MAX_GROOMING_COUNT).default([]),
  })
  .meta({ id: 'ParkingQuoteRequest' });

export const lineItemSchema = z
  .object({ label: z.string(), amountCents: centsSchema })
  .meta({ id: 'ParkingLineItem' });

export const priceShape = {
  totalCents: centsSchema,
  gstCents: centsSchema.describe('Included in `totalCents`.'),
  billableDayCount: z.int(),
  lineItems: z.array(lineItemSchema),
  cancellableUntil: instantSchema.describe('Cancelling at or after this instant is refused.'),
};

export const quoteSchema = z.object(priceShape).meta({ id: 'ParkingQuote' });

export const exitSuggestionQuerySchema = z.object({
  productId: recordIdSchema,
  returnFlightId: recordIdSchema,
});

export const exitSuggestionSchema = z
  .object({ exitAt: instantSchema })
  .meta({ id: 'ParkingExitSuggestion' });

export type ProductKind = z.output<typeof productKindSchema>;
export type ParkingCatalogue = z.output<typeof parkingCatalogueSchema>;
export type QuoteRequest = z.output<typeof quoteRequestSchema>;
export type LineItem = z.output<typeof lineItemSchema>;
export type Quote = z.output<typeof quoteSchema>;
