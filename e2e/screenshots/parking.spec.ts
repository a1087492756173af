import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { signInNewMember } from '../support/accounts';
import { pressButton } from '../support/buttons';
import { NZ101_ID, planJourney } from '../support/journeys';
import {
  createPaidBooking,
  expectHeading,
  payFromForm,
  pickTime,
  RETURN_FLIGHT_ID,
  setPaymentOutcome,
} from '../support/parking';

const expectText = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).filter({ visible: true }).last()).toBeVisible();

const scrollTo = (page: Page, text: string | RegExp) =>
  page
    .getByText(text)
    .filter({ visible: true })
    .last()
    .evaluate(element => element.scrollIntoView());

test('parking as a guest', async ({ app, page, captureScreen }) => {
  await page.route('**/parking/products', () => {});
  await app.open();
  await app.openTab('Parking');
  await expect(page.getByRole('progressbar', { name: 'Loading car parks' })).toBeVisible();
  await captureScreen('parking-loading');
  await app.navigate('ParkingBooking');
  await captureScreen('parking-form-loading');

  await page.route('**/parking/products', route => route.fulfill({ status: 500 }));
  await app.restart();
  await app.openTab('Parking');
  await expectHeading(page, 'We couldn’t load the car parks');
  await captureScreen('parking-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await pressButton(page, 'Retry');
  await expectText(page, 'park from');
  await captureScreen('parking-guest');

  await pressButton(page, 'Book parking');
  await expectText(page, '3 days × $20.00');
  await captureScreen('parking-form-guest');

  await pressButton(page, /Add your return flight/);
  await expectText(page, 'No schedule for that day yet');
  await captureScreen('parking-return-flight-no-schedule');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 9, y: 90 } });

  await pressButton(page, /^Change exit/);
  await captureScreen('parking-picker');
  await pressButton(page, 'Confirm');
  await pickTime(page, 'exit', 'Thu 14 Jan', '08:00');
  await expectText(page, 'Choose an exit time after your entry time.');
  await captureScreen('parking-form-invalid');

  await app.goOffline();
  await page.getByRole('radio', { name: /^Valet/ }).click();
  await expectText(page, 'We couldn’t get a price');
  await captureScreen('parking-form-offline');

  await pressButton(page, 'Back');
  await expectHeading(page, 'Discard changes?');
  await captureScreen('parking-form-discard');

  await pressButton(page, 'Discard');
  await expectText(page, 'Car parks');
  await captureScreen('parking-guest-offline');

  await app.goOnline();
  await page.route('**/parking/products', async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), isPaymentAvailable: false },
    });
  });
  await app.restart();
  await app.openTab('Parking');
  await expectText(page, 'Booking isn’t available in the app yet');
  await captureScreen('parking-unavailable');
  await pressButton(page, 'Price a stay');
  await expectText(page, '3 days × $20.00');
  await captureScreen('parking-form-unavailable');
});

test('booking and paying', async ({ app, page, server, captureScreen }) => {
  await app.open();
  const { headers } = await signInNewMember(app, server);
  await server.api.patch('/me', { savedPlates: ['KWI482'] }, { headers });
  await app.restart();
  await planJourney(app);
  await app.navigate('ParkingBooking', { flightId: NZ101_ID });
  await page.getByRole('checkbox', { name: /Exterior wash/ }).click();
  await expectText(page, '$85.00');
  await page.getByRole('radiogroup', { name: 'Car park' }).scrollIntoViewIfNeeded();
  await captureScreen('parking-form');

  await pickTime(page, 'entry', 'Tue 12 Jan', '12:00');
  await pickTime(page, 'exit', 'Thu 14 Jan', '15:00');
  await pressButton(page, /Add your return flight/);
  // Focusing a field that is still off screen makes the browser scroll the sheet's container.
  await expect(page.getByLabel('Search arrivals')).toBeInViewport();
  await page.getByLabel('Search arrivals').fill('sydney');
  await expectText(page, 'NZ102');
  await captureScreen('parking-return-flight');
  await page.route('**/parking/exit-suggestion*', route => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await pressButton(page, /NZ102/);
  await expectText(page, /lands after this exit time/);
  await expect(page.getByText('Your flight home')).toBeHidden();
  await captureScreen('parking-form-exit-unknown');
  await pressButton(page, 'Retry');
  await page.getByRole('radio', { name: 'Another car' }).click();
  await page.getByRole('textbox', { name: 'Licence plate' }).fill('xyz 789');
  await scrollTo(page, /can’t be cancelled/);
  await captureScreen('parking-form-price');

  await pressButton(page, 'Continue to payment');
  await expectHeading(page, 'Payment');
  await captureScreen('parking-payment');
  await setPaymentOutcome(page, 'declined');
  await pressButton(page, 'Pay $85.00');
  await expectText(page, 'Your payment was declined');
  await captureScreen('parking-declined');

  await setPaymentOutcome(page, 'timeout');
  await payFromForm(page, '$85.00');
  await expectHeading(page, 'Checking your payment');
  await captureScreen('parking-checking');
  await page.evaluate(() => window.godwitPreview.payments.resolveTimeout('captured'));
  await expectHeading(page, 'You’re booked');
  await captureScreen('parking-confirmation');

  await pressButton(page, 'View journey');
  await server.api.patch(`/dev/flights/${NZ101_ID}`, { status: 'cancelled' });
  await expectText(page, 'Your parking is still booked');
  await captureScreen('parking-flight-cancelled');

  await app.navigate('ParkingBooking');
  await pressButton(page, 'Continue to payment');
  await expectHeading(page, 'Payment');
  await app.restart();
  await app.openTab('Parking');
  await expectText(page, 'Finish your payment');
  await captureScreen('parking-resume');
  await pressButton(page, 'Pay $60.00');
  await app.setTime('2027-01-12T10:30:00+13:00');
  await expectHeading(page, 'Time ran out');
  await captureScreen('parking-expired');
});

test('managing bookings', async ({ app, page, server, captureScreen }) => {
  await app.open();
  const member = await signInNewMember(app, server);
  const laterBooking = await createPaidBooking(server, member, {
    productId: 'valet',
    groomingIds: ['full-groom'],
  });
  const booking = await createPaidBooking(server, member, {
    entryAt: '2027-01-12T16:00:00+13:00',
    exitAt: '2027-01-14T16:00:00+13:00',
    returnFlightId: RETURN_FLIGHT_ID,
  });
  await app.openTab('Parking');
  await expectText(page, '2 upcoming bookings');
  await captureScreen('parking-bookings');

  await app.navigate('BookingDetail', { bookingId: laterBooking.id });
  await captureScreen('parking-detail');
  await pressButton(page, /Change plate/);
  await page.getByRole('textbox', { name: 'Licence plate' }).fill('TOO LONG 1');
  await pressButton(page, 'Save plate');
  await expectText(page, 'A plate has 1 to 7 letters and numbers.');
  await captureScreen('parking-plate');
  await page.getByRole('button', { name: 'Dismiss' }).click({ position: { x: 9, y: 90 } });
  await pressButton(page, 'Cancel booking');
  await expect(page.getByRole('button', { name: 'Keep booking' })).toBeInViewport();
  await captureScreen('parking-cancel');
  await pressButton(page, /^Cancel and refund/);
  await expectText(page, '$296.00 refunded');
  await captureScreen('parking-refunded');

  await app.restart();
  await app.openTab('Parking');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen('parking-past');

  await app.navigate('BookingDetail', { bookingId: booking.id });
  await scrollTo(page, /The cut-off was/);
  await captureScreen('parking-cancel-closed');

  await app.setTime('2027-01-14T09:00:00+13:00');
  await server.api.patch(`/dev/flights/${RETURN_FLIGHT_ID}`, { delayMinutes: 180 });
  await app.restart();
  await app.openTab('Parking');
  await expectText(page, 'NZ102 lands after your parking ends');
  await captureScreen('parking-late-return');
  await page.getByRole('button', { name: 'Extend', exact: true }).click();
  await expectText(page, '1 more day');
  await captureScreen('parking-extend');
  await pressButton(page, 'Continue to payment');
  await expectHeading(page, 'Payment');
  await captureScreen('parking-extend-payment');
  await pressButton(page, 'Pay $20.00');
  await expectText(page, /^Extended to/);
  await app.goOffline();
  await app.restart();
  await app.navigate('BookingDetail', { bookingId: booking.id });
  await expectText(page, /Last updated/);
  await captureScreen('parking-detail-offline');

  await app.navigate('BookingDetail', { bookingId: 'unknown' });
  await expectHeading(page, 'We can’t find that booking');
  await captureScreen('parking-missing');
});
