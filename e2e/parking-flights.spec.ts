import { expect, test } from './fixtures';
import { signInNewMember } from './support/accounts';
import { pressButton } from './support/buttons';
import { planJourney } from './support/journeys';
import {
  createPaidBooking,
  expectHeading,
  listGatewayIntents,
  payFromForm,
  pickTime,
  RETURN_FLIGHT_ID,
} from './support/parking';

test('a late return flight alerts the member, who extends for the difference', async ({
  app,
  page,
  server,
}) => {
  await app.open();
  await signInNewMember(app, server);
  await app.navigate('ParkingBooking');
  await pickTime(page, 'entry', 'Tue 12 Jan', '16:00');
  await pressButton(page, /Add your return flight/);
  await pressButton(page, 'Previous day');
  await page.getByRole('searchbox', { name: 'Search arrivals' }).fill('nz102');
  await pressButton(page, /^NZ102/);
  await expect(page.getByRole('button', { name: 'Change exit Thu 14 Jan, 16:00' })).toBeVisible();
  await payFromForm(page, '$40.00');
  await pressButton(page, 'Done');

  await app.setTime('2027-01-14T09:00:00+13:00');
  await server.api.patch(`/dev/flights/${RETURN_FLIGHT_ID}`, { delayMinutes: 180 });
  const findAlert = async () =>
    (await app.getDisplayedNotifications()).find(({ url }) => url?.includes('booking'));
  await expect.poll(findAlert).toMatchObject({ title: 'NZ102 lands after your parking ends' });

  await app.restart({ link: (await findAlert())?.url ?? undefined });
  await page.getByRole('button', { name: 'Extend', exact: true }).click();
  await payFromForm(page, '$20.00');

  await expect(page.getByText('Extended to Thu 14 Jan, 19:00')).toBeVisible();
  expect(await listGatewayIntents(server)).toMatchObject([
    { status: 'captured', amountCents: 4000 },
    { status: 'captured', amountCents: 2000 },
  ]);
});

test('cancelling an extended booking refunds both payments', async ({ app, page, server }) => {
  await app.open();
  const { id } = await createPaidBooking(server, await signInNewMember(app, server));
  await app.navigate('BookingDetail', { bookingId: id });
  await pressButton(page, /Extend your stay/);
  await pickTime(page, 'new exit', 'Sun 24 Jan', '01:00');
  await payFromForm(page, '$20.00');
  await expectHeading(page, 'Long stay');

  await pressButton(page, 'Cancel booking');
  await pressButton(page, 'Cancel and refund $80.00');

  await expect(page.getByText('$80.00 refunded')).toBeVisible();
  expect(await listGatewayIntents(server)).toMatchObject([
    { refundedCents: 6000 },
    { refundedCents: 2000 },
  ]);
});

test('a cancelled flight’s journey offers to cancel its parking', async ({ app, page, server }) => {
  const flightId = 'NZ101-2027-01-13-departure';
  await app.open();
  await createPaidBooking(server, await signInNewMember(app, server), {
    flightId,
    entryAt: '2027-01-13T11:30:00+13:00',
    exitAt: '2027-01-16T11:30:00+13:00',
  });
  await app.restart();
  await planJourney(app, { flightId });

  await server.api.patch(`/dev/flights/${flightId}`, { status: 'cancelled' });

  await expect(page.getByText('Your parking is still booked')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel booking' })).toBeEnabled();
  expect(await listGatewayIntents(server)).toMatchObject([{ refundedCents: 0 }]);
});
