import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createParkingContext } from '../../test/parking-context.js';
import { sendConcurrently } from '../../test/send-concurrently.js';

describe('twenty concurrent identical requests', () => {
  it('make one booking', async () => {
    const { context, createBooking, listBookings } = await createParkingContext();
    const key = randomUUID();

    await sendConcurrently(context, () => createBooking({}, key).expect(201));

    expect(await listBookings()).toHaveLength(1);
  });

  it('make one charge', async () => {
    const { context, holdBooking, pay, confirm, paymentGateway } = await createParkingContext();
    const { id } = await holdBooking();

    await sendConcurrently(context, () => pay(id, 'captured'));
    await sendConcurrently(context, () => confirm(id).expect(200));

    expect(await paymentGateway.listIntents()).toMatchObject([
      { status: 'captured', amountCents: 6000, refundedCents: 0 },
    ]);
  });

  it('make one refund', async () => {
    const { context, bookAndPay, cancel, paymentGateway } = await createParkingContext();
    const { id } = await bookAndPay();
    const refundPayment = vi.spyOn(paymentGateway, 'refundPayment');

    await sendConcurrently(context, () => cancel(id).expect(200));

    expect(refundPayment).toHaveBeenCalledTimes(1);
    expect(await paymentGateway.listIntents()).toMatchObject([{ refundedCents: 6000 }]);
  });
});
