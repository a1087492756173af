import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { createParkingContext } from '../../test/parking-context.js';

describe('twenty concurrent identical requests', () => {
  const sendConcurrently = sendRequest => Promise.all(Array.from({ length: 20 }, sendRequest));

  it('make one booking', async () => {
    const { createBooking, listBookings } = await createParkingContext();
    const key = randomUUID();

    await sendConcurrently(() => createBooking({}, key).expect(201));

    expect(await listBookings()).toHaveLength(1);
  });

  it('make one charge', async () => {
    const { holdBooking, pay, confirm, paymentGateway } = await createParkingContext();
    const { id } = await holdBooking();

    await sendConcurrently(() => pay(id, 'captured'));
    await sendConcurrently(() => confirm(id).expect(200));

    expect(await paymentGateway.listIntents()).toMatchObject([
      { status: 'captured', amountCents: 6000, refundedCents: 0 },
    ]);
  });

  it('make one refund', async () => {
    const { bookAndPay, cancel, paymentGateway } = await createParkingContext();
    const { id } = await bookAndPay();
    const refundPayment = vi.spyOn(paymentGateway, 'refundPayment');

    await sendConcurrently(() => cancel(id).expect(200));

    expect(refundPayment).toHaveBeenCalledTimes(1);
    expect(await paymentGateway.listIntents()).toMatchObject([{ refundedCents: 6000 }]);
  });
});
