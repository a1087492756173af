import { act, screen } from '@testing-library/react-native';

import { BOOKING_ID, buildBooking, buildPendingBooking } from '../../../test/builders/parking';
import { buildProblem, NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { renderParking } from '../../../test/renderParking';
import { showToast } from '../../components';

const CONFIRM_ROUTE = `POST /bookings/${BOOKING_ID}/confirm`;
const INTENT_ROUTE = `POST /bookings/${BOOKING_ID}/payment-intent`;
const PAY = 'Pay $60.00';

/** The server answers a check with `resultAfterPaying` once an intent has been requested. */
async function renderPayment(resultAfterPaying, responses = {}) {
  let hasIntent = false;
  return renderParking({
    route: 'Payment',
    params: { bookingId: BOOKING_ID },
    bookings: [buildPendingBooking()],
    responses: {
      [CONFIRM_ROUTE]: () => (hasIntent ? resultAfterPaying : buildPendingBooking()),
      [INTENT_ROUTE]: () => {
        hasIntent = true;
        return { id: 'intent_1' };
      },
      ...responses,
    },
  });
}

it('shows the time left on the hold', async () => {
  await renderPayment(buildBooking());

  expect(screen.getByText('15 min 00 s')).toBeOnTheScreen();
});

it('shows the code once the server confirms the payment', async () => {
  const { pressButton } = await renderPayment(buildBooking());

  await pressButton(PAY);

  expect(await screen.findByRole('img', { name: 'QR code for K7M2-9QXD' })).toBeOnTheScreen();
});

it('shows a toast for a declined payment', async () => {
  const { pressButton } = await renderPayment(buildProblem(402, 'payment_declined'));

  await pressButton(PAY);

  expect(await screen.findByText('Your payment was declined')).toBeOnTheScreen();
});

it('hides the toast of an earlier decline when another payment starts', async () => {
  const { pressButton } = await renderPayment(buildPendingBooking());
  act(() => showToast({ tone: 'error', message: 'Your payment was declined' }));

  await pressButton(PAY);

  expect(screen.queryByText('Your payment was declined', { hidden: true })).toBeNull();
});

it.each([
  ['has no result', buildPendingBooking()],
  ['is unreachable', NETWORK_ERROR],
])('offers no second charge when the server %s', async (_name, result) => {
  const { pressButton } = await renderPayment(result);

  await pressButton(PAY);

  expect(await screen.findByRole('heading', { name: 'Checking your payment' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: PAY })).not.toBeOnTheScreen();
});

it('allows a retry when the payment could not start', async () => {
  const { pressButton } = await renderPayment(buildBooking(), {
    [INTENT_ROUTE]: buildProblem(503, 'gateway_unreachable'),
  });

  await pressButton(PAY);

  expect(await screen.findByText(/You haven’t been charged/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: PAY })).toBeEnabled();
});

it('finds a payment that was captured while the app was closed', async () => {
  await renderPayment(buildBooking(), { [CONFIRM_ROUTE]: buildBooking() });

  expect(await screen.findByRole('heading', { name: 'You’re booked' })).toBeOnTheScreen();
});

it('explains an expired hold', async () => {
  await renderPayment(buildBooking(), { [CONFIRM_ROUTE]: buildProblem(404, 'not_found') });

  expect(await screen.findByRole('heading', { name: 'Time ran out' })).toBeOnTheScreen();
});
