import { describe, expect, it } from 'vitest';
import { insertFlight } from '../../test/insert-flight.js';
import { createParkingContext } from '../../test/parking-context.js';

const DELAYED_PAST_EXIT = { estimated: new Date('2027-01-23T12:10:00+13:00') };

/** NZ104 is scheduled to land two hours before the test stay ends. */
async function createReturnContext(flightOverrides = {}) {
  const testContext = await createParkingContext();
  const flight = await insertFlight(testContext.context, {
    flightIata: 'NZ104',
    direction: 'arrival',
    scheduled: '2027-01-23T08:00:00+13:00',
    ...flightOverrides,
  });
  return { ...testContext, returnFlightId: flight.id };
}

async function listLateReturnMails({ runParkingJobs, runDueJobs, sentMails }) {
  await runParkingJobs();
  await runDueJobs();
  return sentMails.filter(({ subject }) => subject === 'NZ104 lands after your parking ends');
}

describe('GET /parking/exit-suggestion', () => {
  it('allows for the arrivals hall and the transfer', async () => {
    const { api, returnFlightId } = await createReturnContext();

    const { body } = await api
      .get('/parking/exit-suggestion')
      .query({ productId: 'long-stay', returnFlightId });

    expect(new Date(body.exitAt)).toEqual(new Date('2027-01-23T09:00:00+13:00'));
  });
});

describe('a return flight', () => {
  it.each([
    ['a departure', { direction: 'departure' }],
    ['an arrival before entry', { scheduled: '2027-01-19T08:00:00+13:00' }],
  ])('cannot be %s', async (_name, overrides) => {
    const { createBooking, returnFlightId } = await createReturnContext(overrides);

    const { body } = await createBooking({ returnFlightId }).expect(400);

    expect(body.errors[0].field).toBe('returnFlightId');
  });

  it('can be added after booking', async () => {
    const { bookAndPay, update, returnFlightId } = await createReturnContext();
    const { id } = await bookAndPay();

    const { body } = await update(id, { returnFlightId });

    expect(body.returnFlight).toMatchObject({ flightIata: 'NZ104', landsAfterExit: false });
  });

  it('suggests a later exit when it lands after the booked one', async () => {
    const { bookAndPay, returnFlightId } = await createReturnContext(DELAYED_PAST_EXIT);

    const { returnFlight } = await bookAndPay({ returnFlightId });

    expect(returnFlight).toMatchObject({
      landsAfterExit: true,
      suggestedExitAt: '2027-01-23T00:15:00.000Z',
    });
  });
});

describe('notifyLateReturns', () => {
  it('emails once about a flight that lands after the exit', async () => {
    const testContext = await createReturnContext(DELAYED_PAST_EXIT);
    await testContext.bookAndPay({ returnFlightId: testContext.returnFlightId });
    await testContext.runParkingJobs();

    expect(await listLateReturnMails(testContext)).toHaveLength(1);
  });

  it.each([
    ['lands before the exit', {}],
    ['is cancelled', { ...DELAYED_PAST_EXIT, status: 'cancelled' }],
  ])('sends nothing about a flight that %s', async (_name, overrides) => {
    const testContext = await createReturnContext(overrides);
    await testContext.bookAndPay({ returnFlightId: testContext.returnFlightId });

    expect(await listLateReturnMails(testContext)).toEqual([]);
  });

  it('charges and changes nothing by itself', async () => {
    const { bookAndPay, listBookings, runParkingJobs, returnFlightId } =
      await createReturnContext(DELAYED_PAST_EXIT);
    const booking = await bookAndPay({ returnFlightId });

    await runParkingJobs();

    expect(await listBookings()).toEqual([booking]);
  });
});
