import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createParkingContext } from '../../test/parking-context.js';
import { parkingProducts } from './parking.table.js';

async function archiveProduct({ database, clock }, id) {
  const changes = { archivedAt: clock.now() };
  await database.update(parkingProducts).set(changes).where(eq(parkingProducts.id, id));
}

describe('GET /parking/products', () => {
  it('lists the products that are not archived', async () => {
    const { api, context } = await createParkingContext();
    await archiveProduct(context, 'valet');

    const { body } = await api.get('/parking/products');

    expect(body.products.map(({ name }) => name)).toEqual(['Short stay', 'Long stay']);
  });

  it('reports that payment is unavailable without a gateway', async () => {
    const { api } = await createParkingContext({ paymentGateway: null });

    const { body } = await api.get('/parking/products');

    expect(body.isPaymentAvailable).toBe(false);
  });
});

describe('POST /parking/quotes', () => {
  it('quotes 3 days at $20 with a $25 wash as $85', async () => {
    const { quote } = await createParkingContext();

    const { body } = await quote({ groomingIds: ['exterior-wash'] });

    expect(body).toMatchObject({
      totalCents: 8500,
      billableDayCount: 3,
      cancellableUntil: '2027-01-18T21:00:00.000Z',
    });
  });

  it("bills the product's minimum hours", async () => {
    const { quote } = await createParkingContext();

    const { body } = await quote({ exitAt: '2027-01-20T12:00:00+13:00' });

    expect(body.totalCents).toBe(4000);
  });

  it('bills a repeated grooming package once', async () => {
    const { quote } = await createParkingContext();

    const { body } = await quote({ groomingIds: ['exterior-wash', 'exterior-wash'] });

    expect(body.totalCents).toBe(8500);
  });

  it('explains each invalid field', async () => {
    const { quote } = await createParkingContext();

    const { body } = await quote({
      entryAt: '2027-01-12T11:40:00+13:00',
      exitAt: '2027-01-12T11:00:00+13:00',
      groomingIds: ['unknown'],
    }).expect(400);

    expect(body.errors).toEqual([
      { field: 'entryAt', message: 'Choose an entry time at least 2 hours from now.' },
      { field: 'exitAt', message: 'Choose an exit time after your entry time.' },
      { field: 'groomingIds', message: 'A grooming package you chose is no longer offered.' },
    ]);
  });

  it('rejects an archived product', async () => {
    const { quote, context } = await createParkingContext();
    await archiveProduct(context, 'long-stay');

    const { body } = await quote().expect(400);

    expect(body.errors[0].field).toBe('productId');
  });
});
