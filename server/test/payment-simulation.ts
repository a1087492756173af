import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { ProblemError } from '../src/http/problem.js';
import { releaseBookingsForAccountDeletion } from '../src/parking/booking-deletion.service.js';
import { createBooking } from '../src/parking/bookings.service.js';
import { cancelBooking, refundBookingAsStaff } from '../src/parking/cancellation.service.js';
import {
  abandonPayment,
  confirmPayment,
  getPaymentIntentId,
} from '../src/parking/checkout.service.js';
import { extendBooking, quoteExtension } from '../src/parking/extensions.service.js';
import { parkingJobs } from '../src/parking/parking.jobs.js';
import { deleteUser, lockUser } from '../src/users/users.service.js';
import { createMember } from './create-member.js';

const HOUR_MS = 3_600_000;
const GATEWAY_METHODS = ['createIntent', 'getIntentStatus', 'cancelIntent', 'refundPayment'];

/**
 * Drives one member's bookings through the services. A gateway call can fail before it takes
 * effect, or after: the second is what the server sees when it is killed before storing the result.
 */
export async function createPaymentSimulation({ context: baseContext, paymentGateway, clock }) {
  const { database } = baseContext;
  await database.execute(sql`
    delete from bookings; delete from payments;
    delete from dev.gateway_refunds; delete from dev.gateway_intents`);

  const faults = [];
  const callWithFault = method => async request => {
    const fault = faults.shift();
    if (fault === 'request_lost') throw new Error('The request was lost');
    const result = await paymentGateway[method](request);
    if (fault === 'response_lost') throw new Error('The response was lost');
    return result;
  };
  const gatewayEntries = GATEWAY_METHODS.map(method => [method, callWithFault(method)]);
  const context = { ...baseContext, paymentGateway: Object.fromEntries(gatewayEntries) };

  const { id: userId } = await createMember(context);
  const bookingIdsByIntent = new Map();
  const getTimeAfter = hours => new Date(clock.now().getTime() + hours * HOUR_MS);
  let key = { userId, bookingId: randomUUID() };
  let exitAt = clock.now();

  const actions = {
    async book(leadHours) {
      exitAt = getTimeAfter(leadHours + 72);
      const request = {
        productId: 'long-stay',
        entryAt: getTimeAfter(leadHours).toISOString(),
        exitAt: exitAt.toISOString(),
        groomingIds: [],
        expectedTotalCents: 6000,
      };
      const booking = await database.transaction(async transaction => {
        // Simulates the route's authentication, which rejects a deleted member.
        await lockUser(transaction, userId);
        return createBooking(transaction, { userId, request, now: clock.now() });
      });
      key = { userId, bookingId: booking.id };
    },
    async extend(hours) {
      exitAt = new Date(exitAt.getTime() + hours * HOUR_MS);
      const { amountCents } = await quoteExtension(context, key, exitAt);
      const request = { exitAt: exitAt.toISOString(), expectedAmountCents: amountCents };
      await database.transaction(transaction => extendBooking(context, transaction, key, request));
    },
    async pay(outcome) {
      const paidKey = key;
      const intentId = await getPaymentIntentId(context, paidKey);
      bookingIdsByIntent.set(intentId, paidKey.bookingId);
      await paymentGateway.setOutcome(intentId, outcome);
    },
    /** The bank answers every timed-out payment. */
    async resolveTimeouts(outcome) {
      const intents = await paymentGateway.listIntents();
      for (const { id } of intents.filter(({ status }) => status === 'processing')) {
        await paymentGateway.setOutcome(id, outcome);
      }
    },
    async deleteAccount() {
      await database.transaction(async transaction => {
        await lockUser(transaction, userId);
        await releaseBookingsForAccountDeletion(transaction, { userId, now: clock.now() });
        await deleteUser(transaction, userId);
      });
    },
    async runJobs() {
      for (const job of parkingJobs) await job.run(context);
    },
    confirm: () => confirmPayment(context, key),
    abandon: () => abandonPayment(context, key),
    cancel: () => cancelBooking(context, key),
    refundAsStaff: () => refundBookingAsStaff(context, key.bookingId),
    advanceMinutes: minutes => clock.advanceMinutes(minutes),
    failGateway: fault => faults.push(fault),
  };

  return {
    bookingIdsByIntent,
    /** A refusal is a valid result of an action that does not apply. */
    async perform([name, argument]) {
      try {
        await actions[name](argument);
      } catch (error) {
        if (!(error instanceof ProblemError)) throw error;
      }
    },
    async settle(timeoutOutcome) {
      faults.length = 0;
      clock.advanceMinutes(15);
      await actions.runJobs();
      await actions.resolveTimeouts(timeoutOutcome);
      await actions.runJobs();
    },
  };
}
