import { screen } from '@testing-library/react-native';

import { BOOKING_ID, buildBooking, buildLateReturnFlight } from '../../../test/builders/parking';
import { NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { renderParking } from '../../../test/renderParking';

const BOOKING_PATH = `/bookings/${BOOKING_ID}`;

function renderDetail(booking, responses = {}) {
  const params = { bookingId: BOOKING_ID };
  return renderParking({ route: 'BookingDetail', params, bookings: [booking], responses });
}

it('shows the saved code when the server is unreachable', async () => {
  await renderDetail(buildBooking(), { 'GET /bookings': NETWORK_ERROR });

  expect(await screen.findByText(/couldn’t load your bookings/)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'QR code for K7M2-9QXD' })).toBeOnTheScreen();
});

it('explains why a booking past its deadline cannot be cancelled', async () => {
  await renderDetail(
    buildBooking({
      entryAt: '2027-01-12T19:41:00+13:00',
      cancellableUntil: '2027-01-11T19:41:00+13:00',
    }),
  );

  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  expect(screen.getByText(/can’t be cancelled within 24 hours of entry/)).toBeOnTheScreen();
});

it('shows the refund after cancelling', async () => {
  const { pressButton } = await renderDetail(buildBooking(), {
    [`POST ${BOOKING_PATH}/cancel`]: buildBooking({ state: 'refunded' }),
  });

  await pressButton('Cancel booking');
  await pressButton('Cancel and refund $60.00');

  expect(await screen.findByText('$60.00 refunded')).toBeOnTheScreen();
});

it('shows the plate that the server stored', async () => {
  const { user, pressButton } = await renderDetail(buildBooking(), {
    [`PATCH ${BOOKING_PATH}`]: buildBooking({ plate: 'XYZ789' }),
  });
  await pressButton(/Change plate/);
  await user.paste(await screen.findByLabelText('Licence plate'), 'xyz 789');

  await pressButton('Save plate');

  expect(await screen.findByText('XYZ789')).toBeOnTheScreen();
});

it('offers the suggested exit for a late return flight', async () => {
  const { pressButton } = await renderDetail(
    buildBooking({ returnFlight: buildLateReturnFlight() }),
    {
      [`GET ${BOOKING_PATH}/extension-quote`]: {
        amountCents: 2000,
        addedDayCount: 1,
        totalCents: 8000,
      },
    },
  );

  await pressButton(/^Extend$/);

  expect(
    await screen.findByRole('button', { name: 'Change new exit Sat 23 Jan, 13:00' }),
  ).toBeOnTheScreen();
});

it('extends without a payment when the paid days cover the new exit', async () => {
  const { pressButton } = await renderDetail(buildBooking(), {
    [`GET ${BOOKING_PATH}/extension-quote`]: { amountCents: 0, addedDayCount: 0, totalCents: 6000 },
    [`POST ${BOOKING_PATH}/extensions`]: buildBooking({ exitAt: '2027-01-24T10:00:00+13:00' }),
  });
  await pressButton(/Extend your stay/);

  await pressButton('Extend for free');

  expect(await screen.findByText('Extended to Sun 24 Jan, 10:00')).toBeOnTheScreen();
});

it('still shows the code after the exit time', async () => {
  await renderDetail(
    buildBooking({ entryAt: '2027-01-09T09:30:00+13:00', exitAt: '2027-01-12T09:30:00+13:00' }),
  );

  expect(await screen.findByRole('img', { name: 'QR code for K7M2-9QXD' })).toBeOnTheScreen();
});
