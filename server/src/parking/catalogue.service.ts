import { and, asc, eq, inArray, isNull } from 'drizzle-orm';
import type { ServerContext } from '../context.js';
import type { Executor } from '../database/database.js';
import { createValidationError } from '../http/problem.js';
import type { ParkingCatalogue, Quote, QuoteRequest } from './parking.dto.js';
import { groomingPackages, parkingProducts, type ProductRow } from './parking.table.js';
import { calculatePrice, countBillableDays, type PriceBasis, type Stay } from './pricing.js';
import { calculateCancellationDeadline, findStayErrors, PARKING_LIMITS } from './stay-rules.js';

export async function getCatalogue(context: ServerContext): Promise<ParkingCatalogue> {
  const [products, packages] = await Promise.all([
    context.database
      .select()
      .from(parkingProducts)
      .where(isNull(parkingProducts.archivedAt))
      .orderBy(asc(parkingProducts.kind), asc(parkingProducts.ratePerDayCents)),
    context.database
      .select()
      .from(groomingPackages)
      .where(isNull(groomingPackages.archivedAt))
      .orderBy(asc(groomingPackages.priceCents)),
  ]);
  return {
    products,
    groomingPackages: packages,
    isPaymentAvailable: context.paymentGateway !== null,
    limits: PARKING_LIMITS,
  };
}

export async function quoteParking(context: ServerContext, request: QuoteRequest): Promise<Quote> {
  const { stay, basis } = await resolveStay(context.database, request, context.clock.now());
  const cancellableUntil = calculateCancellationDeadline(stay.entryAt).toISOString();
  return { ...calculatePrice(basis), cancellableUntil };
}

/** Validates `request` against the current catalogue, and returns what its price is based on. */
export async function resolveStay(
  executor: Executor,
  request: QuoteRequest,
  now: Date,
): Promise<{ product: ProductRow; stay: Stay; basis: PriceBasis }> {
  const stay = { entryAt: new Date(request.entryAt), exitAt: new Date(request.exitAt) };
  const product = await getActiveProduct(executor, request.productId);
  const grooming = await executor
    .select({
      id: groomingPackages.id,
      name: groomingPackages.name,
      priceCents: groomingPackages.priceCents,
    })
    .from(groomingPackages)
    .where(
      and(inArray(groomingPackages.id, request.groomingIds), isNull(groomingPackages.archivedAt)),
    )
    .orderBy(asc(groomingPackages.priceCents));

  const errors = findStayErrors(stay, now);
  if (grooming.length !== new Set(request.groomingIds).size) {
    const message = 'A grooming package you chose is no longer offered.';
    errors.push({ field: 'groomingIds', message });
  }
  if (errors.length > 0) throw createValidationError(errors);

  const billableDayCount = countBillableDays(stay, product.minHours);
  const basis = { billableDayCount, ratePerDayCents: product.ratePerDayCents, grooming };
  return { product, stay, basis };
}

export async function getActiveProduct(executor: Executor, productId: string): Promise<ProductRow> {
  const [product] = await executor
    .select()
    .from(parkingProducts)
    .where(and(eq(parkingProducts.id, productId), isNull(parkingProducts.archivedAt)));
  if (product) return product;
  throw createValidationError([
    { field: 'productId', message: 'That car park is no longer offered. Choose another.' },
  ]);
}
