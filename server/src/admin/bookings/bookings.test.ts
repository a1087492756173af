import { describe, expect, it } from 'vitest';
import { createAdminContext, getPageText } from '../../../test/admin-client.js';
import { createMember } from '../../../test/create-member.js';
import { createBookingClient, createParkingContext } from '../../../test/parking-context.js';

const CODE_PATTERN = /\b[2-9A-Z]{4}-[2-9A-Z]{4}\b/g;

const createBookingsContext = () => createAdminContext(createParkingContext);

async function listCodes(client, path) {
  return (await client.getText(path)).match(CODE_PATTERN) ?? [];
}

describe('booking search', () => {
  it.each([
    ['code', ({ code }) => code.toLowerCase().replace('-', ' ')],
    ['plate', () => 'kwi 482'],
    ['email', (_booking, member) => member.email.toUpperCase()],
  ])('finds a booking by its loosely typed %s', async (_name, getSearchText) => {
    const testContext = await createBookingsContext();
    const booking = await testContext.bookAndPay();
    const otherClient = createBookingClient(testContext, await createMember(testContext.context));
    await otherClient.bookAndPay({ plate: 'TUI731' });

    const searchText = encodeURIComponent(getSearchText(booking, testContext.member));

    expect(await listCodes(testContext.operator, `/bookings?q=${searchText}`)).toEqual([
      booking.code,
    ]);
  });
});

describe('the booking list', () => {
  it('pages through bookings with one entry time, showing each once', async () => {
    const { operator, bookAndPay } = await createBookingsContext();
    const expectedCodes = [];
    for (let index = 0; index < 27; index += 1) expectedCodes.push((await bookAndPay()).code);

    const firstPage = await operator.get('/bookings');
    const nextPath = firstPage.text.match(/rel="next" href="\/admin(.*?)"/)[1];

    const codes = [
      ...getPageText(firstPage).match(CODE_PATTERN),
      ...(await listCodes(operator, nextPath)),
    ];
    expect(codes.sort()).toEqual(expectedCodes.sort());
  });
});

describe('valet and grooming', () => {
  async function createJobs() {
    const testContext = await createBookingsContext();
    const { bookAndPay, cancel } = testContext;
    const valet = { productId: 'valet', expectedTotalCents: 20_700 };
    await bookAndPay();
    await cancel((await bookAndPay(valet)).id);
    const jobs = [
      await bookAndPay(valet),
      await bookAndPay({ groomingIds: ['exterior-wash'], expectedTotalCents: 8500 }),
    ];
    return { ...testContext, expectedCodes: jobs.map(({ code }) => code).sort() };
  }

  it('lists only the paid valet and grooming bookings that arrive on the day', async () => {
    const { operator, expectedCodes } = await createJobs();

    expect((await listCodes(operator, '/valet?date=2027-01-20')).sort()).toEqual(expectedCodes);
  });

  it('lists them again on the day that they leave', async () => {
    const { operator, expectedCodes } = await createJobs();

    const codes = await listCodes(operator, '/valet?date=2027-01-23&show=leaving');

    expect(codes.sort()).toEqual(expectedCodes);
  });
});

describe('a staff refund', () => {
  it("is accepted after the member's deadline", async () => {
    const { operator, bookAndPay, listBookings } = await createBookingsContext();
    const { id } = await bookAndPay({
      entryAt: '2027-01-12T15:00:00+13:00',
      exitAt: '2027-01-15T15:00:00+13:00',
    });

    await operator.post(`/bookings/${id}/refund`, { reason: 'Flight cancelled' });

    expect(await listBookings()).toMatchObject([{ state: 'refunded' }]);
  });

  it('requires a reason', async () => {
    const { operator, bookAndPay } = await createBookingsContext();
    const { id } = await bookAndPay();

    const response = await operator.post(`/bookings/${id}/refund`, { reason: ' ' }).expect(400);

    expect(getPageText(response)).toContain('Reason: Enter the reason.');
  });

  it('is paid and recorded once when submitted twice concurrently', async () => {
    const { operator, bookAndPay, paymentGateway, listAuditEntries } =
      await createBookingsContext();
    const { id } = await bookAndPay();
    const refundBooking = () => operator.post(`/bookings/${id}/refund`, { reason: 'Storm' });

    await Promise.all([refundBooking(), refundBooking()]);

    expect(await paymentGateway.listIntents()).toMatchObject([{ refundedCents: 6000 }]);
    expect(await listAuditEntries()).toMatchObject([{ action: 'Refunded booking' }]);
  });

  it('is refused for an unpaid booking', async () => {
    const { operator, holdBooking } = await createBookingsContext();
    const { id } = await holdBooking();

    const response = await operator.post(`/bookings/${id}/refund`, { reason: 'Storm' }).expect(409);

    expect(getPageText(response)).toContain('Only a confirmed booking can be refunded.');
  });
});
