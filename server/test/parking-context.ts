import { randomUUID } from 'node:crypto';
import { seedParking } from '../dev/seed/parking.seed.js';
import { parkingJobs } from '../src/parking/parking.jobs.js';
import { createMember } from './create-member.js';
import { createTestContext } from './test-context.js';

/** 72 hours of long stay at $20 a day, eight days after the test clock starts. */
export const STAY = {
  productId: 'long-stay',
  entryAt: '2027-01-20T10:00:00+13:00',
  exitAt: '2027-01-23T10:00:00+13:00',
  groomingIds: [],
};

/** A test context with the dev catalogue, one member, and that member's booking requests. */
export async function createParkingContext(options = {}) {
  const testContext = await createTestContext(options);
  await seedParking(testContext.context);
  const member = await createMember(testContext.context);

  return {
    ...testContext,
    ...createBookingClient(testContext, member),
    member,
    async runParkingJobs() {
      for (const job of parkingJobs) await job.run(testContext.context);
    },
  };
}

export function createBookingClient({ api, paymentGateway }, member) {
  const post = path => api.post(path).set(member.headers);

  const client = {
    quote: overrides => api.post('/parking/quotes').send({ ...STAY, ...overrides }),
    createBooking: (overrides, key = randomUUID()) =>
      post('/bookings')
        .set('Idempotency-Key', key)
        .send({ ...STAY, plate: 'KWI482', expectedTotalCents: 6000, ...overrides }),
    requestIntent: id => post(`/bookings/${id}/payment-intent`),
    abandon: id => api.delete(`/bookings/${id}/payment-intent`).set(member.headers),
    confirm: id => post(`/bookings/${id}/confirm`),
    cancel: id => post(`/bookings/${id}/cancel`),
    update: (id, changes) => api.patch(`/bookings/${id}`).set(member.headers).send(changes),
    quoteExtension: (id, exitAt) =>
      api.get(`/bookings/${id}/extension-quote`).query({ exitAt }).set(member.headers),
    extend: (id, request, key = randomUUID()) =>
      post(`/bookings/${id}/extensions`).set('Idempotency-Key', key).send(request),

    async listBookings() {
      return (await api.get('/bookings').set(member.headers).expect(200)).body.bookings;
    },
    async holdBooking(overrides) {
      return (await client.createBooking(overrides).expect(201)).body;
    },
    /** Pays at the gateway without telling the server, and returns the intent's id. */
    async pay(id, outcome) {
      const intentId = (await client.requestIntent(id).expect(200)).body.id;
      await paymentGateway.setOutcome(intentId, outcome);
      return intentId;
    },
    async bookAndPay(overrides) {
      const { id } = await client.holdBooking(overrides);
      await client.pay(id, 'captured');
      return (await client.confirm(id).expect(200)).body;
    },
  };
  return client;
}
