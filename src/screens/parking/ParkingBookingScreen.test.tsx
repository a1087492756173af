import { act, screen, waitFor } from '@testing-library/react-native';

import { buildFlight, buildFlightBoard } from '../../../test/builders/flight';
import {
  BOOKING_ID,
  buildBooking,
  buildPendingBooking,
  buildPendingPayment,
  buildQuote,
  PARKING_CATALOGUE,
} from '../../../test/builders/parking';
import { buildProblem, NETWORK_ERROR } from '../../../test/FakeHttpServer';
import { renderParking } from '../../../test/renderParking';
import { selectBookings } from '../../store/parking/parkingSelectors';
import { refreshBookings } from '../../store/parking/parkingThunks';

const CONTINUE = 'Continue to payment';

function renderForm({ responses = {}, ...options } = {}) {
  return renderParking({
    route: 'ParkingBooking',
    responses: {
      'POST /bookings': buildPendingBooking(),
      [`POST /bookings/${BOOKING_ID}/confirm`]: buildPendingBooking(),
      ...responses,
    },
    ...options,
  });
}

function buildFieldProblem(field, message) {
  return buildProblem(400, 'validation_failed', { errors: [{ field, message }] });
}

it('sends the quoted total and the saved plate', async () => {
  const { http, pressButton } = await renderForm({ member: { savedPlates: ['KWI482'] } });

  await pressButton(CONTINUE);

  expect(await screen.findByRole('heading', { name: 'Payment' })).toBeOnTheScreen();
  expect(http.getRequests('POST /bookings')).toMatchObject([
    { body: { productId: 'long-stay', plate: 'KWI482', expectedTotalCents: 6000 } },
  ]);
});

it("shows the server's reason beside an invalid time, and blocks payment", async () => {
  await renderForm({
    responses: { 'POST /parking/quotes': buildFieldProblem('exitAt', 'Too long.') },
  });

  expect(await screen.findByText('Too long.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: CONTINUE })).toBeDisabled();
});

it('keeps a rejected plate beside its error', async () => {
  const { user, pressButton } = await renderForm({
    responses: { 'POST /bookings': buildFieldProblem('plate', 'Check the plate.') },
  });
  await user.paste(await screen.findByLabelText('Licence plate'), 'TOOLONG12');

  await pressButton(CONTINUE);

  expect(await screen.findByText('Check the plate.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Licence plate')).toHaveDisplayValue('TOOLONG12');
});

it('asks before Back discards a typed plate', async () => {
  const { user, pressButton } = await renderForm();
  await user.paste(await screen.findByLabelText('Licence plate'), 'KWI482');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it('closes without asking after only a change of car park', async () => {
  const { navigation, pressButton, user } = await renderForm();
  await user.press(await screen.findByRole('radio', { name: /^Valet/ }));

  await pressButton('Back');

  expect(navigation.getCurrentRoute()?.name).not.toBe('ParkingBooking');
});

it('quotes again when the price has changed', async () => {
  const { http, pressButton } = await renderForm({
    responses: { 'POST /bookings': buildProblem(409, 'price_changed') },
  });
  await screen.findByText('3 days × $20.00');
  http.on('POST /parking/quotes', buildQuote({ totalCents: 7500 }));

  await pressButton(CONTINUE);

  expect(await screen.findByText('$75.00')).toBeOnTheScreen();
});

it('reuses the idempotency key after a lost response', async () => {
  const { http, pressButton } = await renderForm({
    responses: { 'POST /bookings': NETWORK_ERROR },
  });

  await pressButton(CONTINUE);
  await pressButton(CONTINUE);

  await waitFor(() => expect(http.getRequests('POST /bookings')).toHaveLength(2));
  const [first, second] = http.getRequests('POST /bookings');
  expect(second.headers['idempotency-key']).toBe(first.headers['idempotency-key']);
});

it('starts no second booking while an earlier payment is being checked', async () => {
  const booking = buildPendingBooking({
    pendingPayment: buildPendingPayment({ isProcessing: true }),
  });
  const { http, pressButton } = await renderForm({
    bookings: [booking],
    responses: {
      [`DELETE /bookings/${BOOKING_ID}/payment-intent`]: buildProblem(409, 'payment_in_progress'),
      [`POST /bookings/${BOOKING_ID}/confirm`]: booking,
    },
  });

  await pressButton(CONTINUE);

  expect(await screen.findByRole('heading', { name: 'Checking your payment' })).toBeOnTheScreen();
  expect(http.getRequests('POST /bookings')).toEqual([]);
});

it('loads a payment that another device started, when the server refuses a second', async () => {
  const { http, store, pressButton } = await renderForm({
    responses: { 'POST /bookings': buildProblem(409, 'payment_in_progress') },
  });
  await screen.findByText('3 days × $20.00');
  http.on('GET /bookings', { bookings: [buildPendingBooking()] });

  await pressButton(CONTINUE);

  await waitFor(() => expect(selectBookings(store.getState())).toMatchObject([{ id: BOOKING_ID }]));
});

it('warns about a booking on the same dates', async () => {
  await renderForm({ bookings: [buildBooking({ entryAt: '2027-01-15T10:00:00+13:00' })] });

  expect(await screen.findByText(/You already have Long stay booked/)).toBeOnTheScreen();
});

it('shows the cancellation deadline before payment', async () => {
  await renderForm();

  expect(await screen.findByText('Free cancellation until Tue 19 Jan, 10:00.')).toBeOnTheScreen();
});

it('shows prices but takes no booking without a gateway', async () => {
  await renderForm({
    responses: { 'GET /parking/products': { ...PARKING_CATALOGUE, isPaymentAvailable: false } },
  });

  expect(await screen.findByText('3 days × $20.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Booking unavailable' })).toBeDisabled();
});

it('leaves the form when its booking is confirmed after Back from Payment', async () => {
  const { http, store, pressButton } = await renderForm();
  await pressButton(CONTINUE);
  await screen.findByRole('heading', { name: 'Payment' });
  await pressButton('Back');
  http.on('GET /bookings', { bookings: [buildBooking()] });

  await act(() => store.dispatch(refreshBookings()));

  expect(await screen.findByRole('heading', { name: 'You’re booked' })).toBeOnTheScreen();
});

describe('a return flight that lands after the exit, when the suggested exit fails to load', () => {
  const WARNING = 'NZ102 lands after this exit time, and we couldn’t work out a new one.';

  async function renderFormWithArrival() {
    const flight = buildFlight({
      flightIata: 'NZ102',
      direction: 'arrival',
      scheduled: '2027-01-17T15:05:00+13:00',
    });
    return renderForm({
      responses: {
        'GET /flights': buildFlightBoard({
          direction: 'arrival',
          date: '2027-01-17',
          flights: [flight],
        }),
        'GET /parking/exit-suggestion': NETWORK_ERROR,
      },
    });
  }

  async function selectReturnFlight(pressButton) {
    await pressButton(/Add your return flight/);
    await pressButton(/^NZ102/);
  }

  it('shows a warning', async () => {
    const { pressButton } = await renderFormWithArrival();

    await selectReturnFlight(pressButton);

    expect(await screen.findByText(WARNING)).toBeOnTheScreen();
  });

  it('keeps the exit that the user picked', async () => {
    const { user, pressButton } = await renderFormWithArrival();
    await pressButton(/^Change exit/);
    await user.paste(await screen.findByLabelText('Auckland time'), '14:00');
    await pressButton('Confirm');

    await selectReturnFlight(pressButton);

    await screen.findByText(WARNING);
    expect(screen.getByLabelText('Change exit Sun 17 Jan, 14:00')).toBeOnTheScreen();
  });

  it('sets the exit on Retry', async () => {
    const { http, pressButton } = await renderFormWithArrival();
    await selectReturnFlight(pressButton);
    await screen.findByText(WARNING);
    http.on('GET /parking/exit-suggestion', { exitAt: '2027-01-17T16:15:00+13:00' });

    await pressButton('Retry');

    expect(await screen.findByLabelText('Change exit Sun 17 Jan, 16:15')).toBeOnTheScreen();
  });
});

it('offers no return flight before the day of entry', async () => {
  const { pressButton } = await renderForm();
  await pressButton(/Add your return flight/);

  await pressButton('Previous day');
  await pressButton('Previous day');
  await pressButton('Previous day');

  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled();
});
