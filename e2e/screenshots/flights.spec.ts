import { expect, test } from '../fixtures';

const NZ101_ID = 'NZ101-2027-01-12-departure';
const FJ413_ID = 'FJ413-2027-01-12-arrival';

test('flight board', async ({ app, page, server, captureScreen }) => {
  const searchField = page.getByRole('searchbox', { name: 'Search flights' });
  await server.api.patch('/dev/flights/NZ5007-2027-01-12-departure', { status: 'cancelled' });
  await server.api.patch(`/dev/flights/${FJ413_ID}`, { delayMinutes: 90 });
  await app.open();
  await app.openTab('Flights');
  await expect(page.getByRole('button', { name: 'Earlier flights' })).toBeVisible();
  await captureScreen('flights-departures');

  await searchField.fill('Wellington');
  await captureScreen('flights-search');

  await searchField.fill('sq 4281');
  await expect(page.getByText('Also sold as SQ4281')).toBeVisible();
  await captureScreen('flights-codeshare');

  await searchField.fill('FJ413');
  await expect(page.getByText('Arrivals tomorrow')).toBeVisible();
  await captureScreen('flights-suggestions');

  await page.getByRole('button', { name: /Arrivals today/ }).click();
  await searchField.fill('Fiji');
  await captureScreen('flights-arrivals');

  await searchField.fill('Atlantis');
  await expect(page.getByRole('heading', { name: 'No arrivals found' })).toBeVisible();
  await captureScreen('flights-no-results');

  await page.getByRole('button', { name: 'Show all flights' }).click();
  await app.goOffline();
  await expect(page.getByText(/You’re offline/).last()).toBeVisible();
  await captureScreen('flights-offline');

  await page.getByRole('radio', { name: 'Thu 14 Jan' }).click();
  await expect(page.getByRole('heading', { name: 'We couldn’t load flights' })).toBeVisible();
  await captureScreen('flights-error');
});

test('flight board without data', async ({ app, page, captureScreen }) => {
  await page.route('**/flights?*', () => {});
  await app.open();
  await app.openTab('Flights');
  await expect(page.getByRole('progressbar', { name: 'Loading flights' })).toBeVisible();
  await captureScreen('flights-loading');

  await page.route('**/flights?*', async route => {
    const response = await route.fetch();
    const board = { ...(await response.json()), flights: [], isScheduleAvailable: false };
    await route.fulfill({ response, json: board });
  });
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(page.getByRole('heading', { name: 'Schedule not available yet' })).toBeVisible();
  await captureScreen('flights-no-schedule');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('stale flights before the first response', async ({ app, page, captureScreen }) => {
  const row = page.getByRole('button', { name: /^NZ101 to Sydney/ });
  await app.open();
  await app.openTab('Flights');
  await page.getByRole('searchbox', { name: 'Search flights' }).fill('NZ101');
  await expect(row).toBeVisible();
  await app.setForeground(false);
  await page.route('**/flights**', () => {});
  await app.setTime('2027-01-12T09:55:00+13:00');

  await app.setForeground(true);
  await expect(page.getByText(/^last updated 09:4\d$/)).toBeVisible();
  await captureScreen('flights-updating');

  await row.click();
  await captureScreen('flight-detail-updating');
});

test('flight detail', async ({ app, page, server, captureScreen }) => {
  await app.open({ link: `godwit://flight/${NZ101_ID}` });
  await expect(page.getByRole('button', { name: 'Plan journey' })).toBeVisible();
  await captureScreen('flight-detail');

  await page.getByRole('switch', { name: 'Follow this flight' }).click();
  await server.api.patch(`/dev/flights/${NZ101_ID}`, { gate: '15' });
  await server.api.patch(`/dev/flights/${NZ101_ID}`, { delayMinutes: 30 });
  await expect(page.getByText('Delayed to 14:30', { exact: true })).toBeVisible();
  await captureScreen('flight-detail-delayed');

  await server.api.patch(`/dev/flights/${NZ101_ID}`, { status: 'cancelled' });
  await expect(page.getByRole('button', { name: 'Find another flight' })).toBeVisible();
  await expect(page.getByTestId('notification-banner')).toBeHidden();
  await captureScreen('flight-detail-cancelled');

  await server.api.patch(`/dev/flights/${FJ413_ID}`, { delayMinutes: 90 });
  await app.navigate('FlightDetail', { flightId: FJ413_ID });
  await expect(page.getByRole('button', { name: 'Plan pick-up' })).toBeVisible();
  await app.goOffline();
  await captureScreen('flight-detail-arrival-offline');

  await app.navigate('FlightDetail', { flightId: 'NZ9999-2027-01-12-departure' });
  await expect(page.getByRole('heading', { name: 'We couldn’t load this flight' })).toBeVisible();
  await captureScreen('flight-detail-error');

  await app.goOnline();
  await expect(page.getByRole('heading', { name: 'We can’t find that flight' })).toBeVisible();
  await captureScreen('flight-detail-not-found');
});
