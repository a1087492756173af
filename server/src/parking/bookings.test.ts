import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../../test/create-member.js';
import { createBookingClient, createParkingContext, STAY } from '../../test/parking-context.js';
import { completeBookings } from './completion.service.js';
import { parkingProducts } from './parking.table.js';

const VALET = { productId: 'valet', expectedTotalCents: 20_700 };

describe('POST /bookings', () => {
  it('holds a pending booking for 15 minutes', async () => {
    const { holdBooking } = await createParkingContext();

    expect(await holdBooking()).toMatchObject({
      state: 'pending',
      totalCents: 6000,
      currency: 'NZD',
      pendingPayment: { amountCents: 6000, expiresAt: '2027-01-11T20:56:00.000Z' },
    });
  });

  it('normalises the plate', async () => {
    const { holdBooking } = await createParkingContext();

    expect((await holdBooking({ plate: 'xyz 789' })).plate).toBe('XYZ789');
  });

  it('accepts self-parking with a blank plate', async () => {
    const { holdBooking } = await createParkingContext();

    expect((await holdBooking({ plate: ' ' })).plate).toBeNull();
  });

  it.each([
    ['a plate of 8 characters', { plate: 'ABCD1234' }],
    ['valet without a plate', { ...VALET, plate: null }],
  ])('rejects %s', async (_name, overrides) => {
    const { createBooking } = await createParkingContext();

    const { body } = await createBooking(overrides).expect(400);

    expect(body.errors.map(({ field }) => field)).toEqual(['plate']);
  });

  it('links an itinerary that has not been synced', async () => {
    const { holdBooking } = await createParkingContext();
    const itineraryId = randomUUID();

    expect((await holdBooking({ itineraryId })).itineraryId).toBe(itineraryId);
  });

  it('refuses a total that differs from the price', async () => {
    const { createBooking, listBookings } = await createParkingContext();

    const { body } = await createBooking({ expectedTotalCents: 1 }).expect(409);

    expect(body.code).toBe('price_changed');
    expect(await listBookings()).toEqual([]);
  });

  it('never charges a total that the client supplies', async () => {
    const { bookAndPay, paymentGateway } = await createParkingContext();

    await bookAndPay({ totalCents: 1 });

    expect(await paymentGateway.listIntents()).toMatchObject([{ amountCents: 6000 }]);
  });

  it('refuses to book without a gateway', async () => {
    const { createBooking } = await createParkingContext({ paymentGateway: null });

    const { body } = await createBooking().expect(503);

    expect(body.code).toBe('payment_unavailable');
  });
});

describe('GET /bookings', () => {
  it('keeps the price of a booking after the rate changes', async () => {
    const { bookAndPay, listBookings, context } = await createParkingContext();
    await bookAndPay();

    await context.database.update(parkingProducts).set({ ratePerDayCents: 9900 });

    expect(await listBookings()).toMatchObject([{ totalCents: 6000 }]);
  });
});

describe('PATCH /bookings/{id}', () => {
  it('changes the plate until entry', async () => {
    const { bookAndPay, update, clock } = await createParkingContext();
    const { id } = await bookAndPay();
    clock.set('2027-01-20T09:59:00+13:00');

    expect((await update(id, { plate: 'new 1' })).body.plate).toBe('NEW1');
  });

  it('refuses to change the plate from entry', async () => {
    const { bookAndPay, update, clock } = await createParkingContext();
    const { id } = await bookAndPay();
    clock.set(STAY.entryAt);

    expect((await update(id, { plate: 'NEW1' })).body.code).toBe('stay_started');
  });

  it("refuses to remove a valet booking's plate", async () => {
    const { bookAndPay, update } = await createParkingContext();
    const { id } = await bookAndPay(VALET);

    expect((await update(id, { plate: null })).status).toBe(400);
  });

  it('keeps the plate when the request omits it', async () => {
    const { bookAndPay, update } = await createParkingContext();
    const { id } = await bookAndPay();

    expect((await update(id, { returnFlightId: null })).body.plate).toBe('KWI482');
  });
});

describe("another member's booking", () => {
  it('is not listed', async () => {
    const testContext = await createParkingContext();
    await testContext.bookAndPay();
    const otherClient = createBookingClient(testContext, await createMember(testContext.context));

    expect(await otherClient.listBookings()).toEqual([]);
  });

  it('is not returned for its idempotency key', async () => {
    const testContext = await createParkingContext();
    const key = randomUUID();
    const { body: booking } = await testContext.createBooking({}, key).expect(201);
    const otherClient = createBookingClient(testContext, await createMember(testContext.context));

    const response = await otherClient.createBooking({}, key).expect(201);

    expect(response.body.id).not.toBe(booking.id);
  });

  it('is 404 on every route', async () => {
    const testContext = await createParkingContext();
    const { id } = await testContext.bookAndPay();
    const otherClient = createBookingClient(testContext, await createMember(testContext.context));
    const exitAt = '2027-01-24T10:00:00+13:00';

    const responses = await Promise.all([
      otherClient.update(id, { plate: 'NEW1' }),
      otherClient.requestIntent(id),
      otherClient.abandon(id),
      otherClient.confirm(id),
      otherClient.cancel(id),
      otherClient.quoteExtension(id, exitAt),
      otherClient.extend(id, { exitAt, expectedAmountCents: 2000 }),
    ]);

    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404, 404]);
  });
});

describe('completeBookings', () => {
  it.each([
    ['2027-01-23T09:59:00+13:00', 'confirmed'],
    ['2027-01-23T10:00:00+13:00', 'completed'],
  ])('at %s leaves the booking %s', async (now, expectedState) => {
    const { bookAndPay, listBookings, clock, context } = await createParkingContext();
    await bookAndPay();
    clock.set(now);

    await completeBookings(context);

    expect(await listBookings()).toMatchObject([{ state: expectedState }]);
  });

  it('awards the points once when two runs overlap', async () => {
    const { api, member, bookAndPay, clock, context } = await createParkingContext();
    await bookAndPay();
    clock.set(STAY.exitAt);

    await Promise.all([completeBookings(context), completeBookings(context)]);

    expect((await api.get('/me').set(member.headers)).body.pointsBalance).toBe(60);
  });

  it('awards no points for a cancelled booking', async () => {
    const { api, member, bookAndPay, cancel, clock, context } = await createParkingContext();
    await cancel((await bookAndPay()).id);
    clock.set(STAY.exitAt);

    await completeBookings(context);

    expect((await api.get('/me').set(member.headers)).body.pointsBalance).toBe(0);
  });
});
