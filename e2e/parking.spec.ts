import { expect, test } from './fixtures';
import { createMember, signInNewMember, submitSignInForm } from './support/accounts';
import { pressButton } from './support/buttons';
import { getStepRow, NZ101_ID, planJourney } from './support/journeys';
import {
  createPaidBooking,
  expectHeading,
  listGatewayIntents,
  payFromForm,
  pickTime,
  setPaymentOutcome,
} from './support/parking';

test('three days of long stay with a wash cost $85 and join the journey', async ({
  app,
  page,
  server,
}) => {
  await app.open();
  await signInNewMember(app, server);
  await planJourney(app);
  await app.navigate('ParkingBooking', { flightId: NZ101_ID });

  await page.getByRole('checkbox', { name: /Exterior wash/ }).click();
  await expect(page.getByText('$85.00')).toBeVisible();
  await payFromForm(page, '$85.00');
  await expectHeading(page, 'You’re booked');
  await pressButton(page, 'View journey');

  await expect(getStepRow(page, 'Parking: Long stay')).toHaveAccessibleName(/25 min, Booked/);
  expect(await listGatewayIntents(server)).toMatchObject([
    { status: 'captured', amountCents: 8500 },
  ]);
});

test('a declined payment shows a toast, books nothing and keeps the form', async ({
  app,
  page,
  server,
}) => {
  await app.open();
  const { headers } = await signInNewMember(app, server);
  await setPaymentOutcome(page, 'declined');
  await app.navigate('ParkingBooking');
  await page.getByRole('checkbox', { name: /Exterior wash/ }).click();

  await payFromForm(page, '$85.00');

  await expect(page.getByText('Your payment was declined')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Exterior wash/ })).toBeChecked();
  expect((await server.api.get('/bookings', { headers })).data.bookings).toEqual([]);
});

test('a booking cannot be cancelled 10 hours before entry', async ({ app, page, server }) => {
  await app.open();
  const member = await signInNewMember(app, server);
  await createPaidBooking(server, member);
  await app.setTime('2027-01-20T00:00:00+13:00');
  await app.openTab('Parking');

  await pressButton(page, /Show code/);

  await expect(page.getByRole('button', { name: 'Cancel booking' })).toBeDisabled();
  await expect(page.getByText(/can’t be cancelled within 24 hours of entry/)).toBeVisible();
});

test('cancelling refunds the payment and removes the parking step', async ({
  app,
  page,
  server,
}) => {
  const flightId = 'NZ101-2027-01-14-departure';
  await app.open();
  const { id } = await createPaidBooking(server, await signInNewMember(app, server), {
    flightId,
    entryAt: '2027-01-14T11:00:00+13:00',
    exitAt: '2027-01-17T11:00:00+13:00',
  });
  await app.restart();
  await planJourney(app, { flightId });
  await expect(getStepRow(page, 'Parking: Long stay')).toBeVisible();

  await app.navigate('BookingDetail', { bookingId: id });
  await pressButton(page, 'Cancel booking');
  await pressButton(page, 'Cancel and refund $60.00');
  await expect(page.getByText('$60.00 refunded')).toBeVisible();
  await app.navigate('Journey', { flightId });

  await expect(getStepRow(page, 'Leave home')).toBeVisible();
  await expect(getStepRow(page, 'Parking: Long stay')).toBeHidden();
  expect(await listGatewayIntents(server)).toMatchObject([{ refundedCents: 6000 }]);
});

test('a guest signs in and continues with the same values', async ({ app, page, server }) => {
  const credentials = await createMember(server);
  await app.open();
  await app.openTab('Parking');
  await pressButton(page, /^Valet/);
  await pickTime(page, 'exit', 'Sat 16 Jan', '08:30');
  await page.getByRole('textbox', { name: 'Licence plate' }).fill('xyz 789');

  await pressButton(page, 'Continue to payment');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign in' }).click();
  await submitSignInForm(app, credentials);

  await expect(page.getByRole('button', { name: 'Pay $138.00' })).toBeVisible();
  await expect(page.getByText('Plate XYZ789')).toBeVisible();
});

test('a booking’s code opens offline after a restart', async ({ app, page, server }) => {
  await app.open();
  const { code } = await createPaidBooking(server, await signInNewMember(app, server));
  await app.openTab('Parking');
  await expect(page.getByText(code)).toBeVisible();

  await app.goOffline();
  await app.restart();
  await app.openTab('Parking');
  await pressButton(page, /Show code/);

  await expect(page.getByRole('img', { name: `QR code for ${code}` })).toBeVisible();
});

test.describe('a payment that times out', () => {
  test.beforeEach(async ({ app, page, server }) => {
    await app.open();
    await signInNewMember(app, server);
    await setPaymentOutcome(page, 'timeout');
    await app.navigate('ParkingBooking');
    await payFromForm(page, '$60.00');
    await expectHeading(page, 'Checking your payment');
  });

  test('is confirmed once, after both the server and the app are killed', async ({
    app,
    page,
    server,
  }) => {
    const [intent] = await listGatewayIntents(server);
    await server.stop();
    await server.start('2027-01-12T09:47:00+13:00');
    await app.restart();
    await app.openTab('Parking');
    await page.getByRole('button', { name: 'View', exact: true }).click();
    await expectHeading(page, 'Checking your payment');

    await server.api.post(`/dev/payment-intents/${intent.id}`, { outcome: 'captured' });

    await expectHeading(page, 'You’re booked');
    expect(await listGatewayIntents(server)).toMatchObject([
      { status: 'captured', refundedCents: 0 },
    ]);
  });

  test('is refunded if it is captured after the hold ends', async ({ app, page, server }) => {
    await app.setTime('2027-01-12T10:30:00+13:00');
    await expectHeading(page, 'Time ran out');

    await page.evaluate(() => window.godwitPreview.payments.resolveTimeout('captured'));
    await server.runJob('reconcile-payments');
    await server.runJob('retry-refunds');

    expect(await listGatewayIntents(server)).toMatchObject([{ refundedCents: 6000 }]);
  });
});
