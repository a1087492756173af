import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createParkingContext } from '../../test/parking-context.js';
import { createPaymentSimulation } from '../../test/payment-simulation.js';
import { payments } from '../payments/payments.table.js';
import { bookings } from './parking.table.js';

const RUN_COUNT = Number(process.env.PAYMENT_PROPERTY_RUN_COUNT ?? 60);
const TEST_TIMEOUT_MS = RUN_COUNT * 5000;

const createAction = (name, ...values) =>
  fc.tuple(fc.constant(name), fc.constantFrom(...(values.length > 0 ? values : [null])));

const bookAction = createAction('book', 3, 200);
const extendAction = createAction('extend', 1, 15, 50);
const payAction = createAction('pay', 'captured', 'captured', 'captured', 'timeout', 'declined');
const confirmAction = createAction('confirm');
const disruptionAction = fc.oneof(
  createAction('advanceMinutes', 5, 15, 15, 4500),
  createAction('failGateway', 'request_lost', 'response_lost'),
  createAction('resolveTimeouts', 'captured', 'declined'),
  createAction('runJobs'),
  createAction('cancel'),
  createAction('abandon'),
  fc.oneof(createAction('deleteAccount'), createAction('refundAsStaff'), bookAction, payAction),
);

/** A step is a list of actions that run concurrently: the intended one, and up to two others. */
const createStep = action =>
  fc
    .tuple(action, fc.array(disruptionAction, { maxLength: 2 }))
    .map(([first, others]) => [first, ...others]);
const createCheckout = action =>
  fc.tuple(
    action.map(first => [first]),
    fc.oneof(
      payAction.map(first => [first]),
      createStep(payAction),
    ),
    fc.oneof(
      confirmAction.map(first => [first]),
      createStep(confirmAction),
    ),
  );
const scenarios = fc
  .tuple(
    createCheckout(bookAction),
    fc.array(createCheckout(extendAction), { maxLength: 2 }),
    fc.array(createStep(disruptionAction), { maxLength: 3 }),
  )
  .map(([booking, extensions, disruptions]) => [...booking, ...extensions.flat(), ...disruptions]);

async function expectBalancedLedger({ context, paymentGateway }, bookingIdsByIntent) {
  const bookingRows = await context.database.select().from(bookings);
  const paymentRows = await context.database.select().from(payments);
  const intents = await paymentGateway.listIntents();
  const captures = intents.filter(({ status }) => status === 'captured');

  for (const { amountCents, refundedCents } of captures) {
    expect([0, amountCents]).toContain(refundedCents);
  }
  for (const bookingId of new Set([...bookingIdsByIntent.values(), ...bookingRows.map(getId)])) {
    const booking = bookingRows.find(({ id }) => id === bookingId);
    const netCents = captures
      .filter(({ id }) => bookingIdsByIntent.get(id) === bookingId)
      .reduce((sum, { amountCents, refundedCents }) => sum + amountCents - refundedCents, 0);

    expect(['confirmed', 'completed', 'refunded', undefined]).toContain(booking?.state);
    expect(netCents).toBe(booking && booking.state !== 'refunded' ? booking.totalCents : 0);
  }
  for (const { state } of paymentRows) {
    expect(['captured', 'refunded', 'declined', 'cancelled']).toContain(state);
  }
}

const getId = ({ id }) => id;

it(
  "leaves each booking's captures less refunds equal to its total, or zero if refunded or deleted",
  async () => {
    const testContext = await createParkingContext();

    await fc.assert(
      fc.asyncProperty(
        scenarios,
        fc.constantFrom('captured', 'declined'),
        async (steps, timeoutOutcome) => {
          testContext.clock.set('2027-01-12T09:41:00+13:00');
          const simulation = await createPaymentSimulation(testContext);

          for (const actions of steps) await Promise.all(actions.map(simulation.perform));
          await simulation.settle(timeoutOutcome);

          await expectBalancedLedger(testContext, simulation.bookingIdsByIntent);
        },
      ),
      { seed: 20_270_112, numRuns: RUN_COUNT, endOnFailure: true },
    );
  },
  TEST_TIMEOUT_MS,
);
