import type { Page } from '@playwright/test';

import { expect, test, type AppDriver } from './fixtures';
import {
  chooseStartAddress,
  editStepMinutes,
  FJ413_ID,
  getStepRow,
  NZ101_ID,
  planJourney,
} from './support/journeys';

test.beforeEach(async ({ server }) => {
  await server.api.put('/dev/traffic', { fixedMinutes: 40 });
  await server.api.put('/dev/screening/I', { waitMin: 20 });
});

function expectLeaveBy(page: Page, time: string) {
  return expect(getStepRow(page, 'Leave home')).toHaveAccessibleName(new RegExp(`, ${time}, `));
}

/** Travel 40, screening 20, dining 30 and buffer 15, with no check-in or walk. */
async function planReferenceJourney(app: AppDriver) {
  await planJourney(app);
  await editStepMinutes(app.page, 'Check-in', 0);
  await editStepMinutes(app.page, 'Walk to gate 12', 0);
}

test('a fresh install prompts the user to follow a flight', async ({ app, page }) => {
  await app.open();

  await expect(
    page.getByRole('heading', { name: 'Follow a flight to start planning' }),
  ).toBeVisible();
});

test('a 14:00 international departure leaves home at 11:35', async ({ app, page }) => {
  await app.open();

  await planReferenceJourney(app);

  await expectLeaveBy(page, '11:35');
});

test.describe('on a phone set to Los Angeles time', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('leave-by is 11:35 Auckland time', async ({ app, page }) => {
    await app.open();

    await planReferenceJourney(app);

    await expectLeaveBy(page, '11:35');
    await expect(page.getByText('NZ101 · Sydney · 14:00 Auckland time')).toBeVisible();
  });
});

test('Home shows the codeshare number that found a followed flight', async ({ app, page }) => {
  await app.open();
  await app.openTab('Flights');
  await page.getByRole('searchbox', { name: 'Search flights' }).fill('SQ 4281');
  await page.getByRole('button', { name: /Also sold as SQ4281/ }).click();
  await page.getByRole('switch', { name: 'Follow this flight' }).click();

  await app.restart();

  await expect(page.getByRole('button', { name: /NZ101 to Sydney/ })).toContainText('SQ4281');
});

test('without location permission, saving needs a typed address', async ({ app, page }) => {
  await app.open();
  await app.denyLocation();
  await app.navigate('JourneySetup', { flightId: NZ101_ID });
  await page.getByRole('button', { name: 'Use current location' }).click();
  await expect(page.getByText('Location is off for Godwit')).toBeVisible();

  await page.getByRole('button', { name: 'Save journey' }).click();
  await expect(page.getByText('Enter your start address.')).toBeVisible();

  await chooseStartAddress(page, '118 ponsonby rd');
  await page.getByRole('button', { name: 'Save journey' }).click();
  await page.getByRole('button', { name: 'No, carry-on only' }).click();

  await expect(getStepRow(page, 'Leave home')).toContainText('118 Ponsonby Road');
});

test('a journey is on Home after a restart without a network', async ({ app, page }) => {
  await app.open();
  await planJourney(app);
  await app.goOffline();

  await app.restart();

  await expect(page.getByRole('button', { name: /NZ101 to Sydney/ })).toContainText('11:20');
  await expect(page.getByText(/Last updated/)).toBeVisible();
});

test('Home does not move when the first response replaces stale data', async ({
  app,
  page,
  server,
}) => {
  await app.open();
  await planJourney(app);
  await page.getByRole('button', { name: 'Back' }).click();
  await app.setForeground(false);
  await app.setTime('2027-01-12T10:00:00+13:00');
  await server.api.put('/dev/feed', { mode: 'normal' });
  const card = page.getByRole('button', { name: /NZ101 to Sydney/ });
  await expect(page.getByText(/Last updated/)).toBeVisible();
  const staleBounds = await card.boundingBox();

  await app.setForeground(true);
  await expect(page.getByText(/Last updated/)).toBeHidden();

  expect(await card.boundingBox()).toEqual(staleBounds);
});

test('an unreachable server leaves planning working', async ({ app, page, server }) => {
  await app.open();
  await app.navigate('JourneySetup', { flightId: NZ101_ID });
  const addressField = page.getByRole('textbox', { name: 'Start address' });
  await expect(addressField).toBeVisible();
  await server.stop();

  await addressField.fill('7 Beach Road');
  await expect(page.getByText(/Can’t reach Godwit/)).toBeVisible();
  await page.getByRole('button', { name: 'Save journey' }).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill('50');
  await page.getByRole('button', { name: 'Save minutes' }).click();
  await page.getByRole('button', { name: 'No, carry-on only' }).click();

  await expectLeaveBy(page, '11:10');
});

test('a longer screening wait moves leave-by earlier', async ({ app, page, server }) => {
  await app.open();
  await planJourney(app);

  await server.api.put('/dev/screening/I', { waitMin: 45 });

  await expectLeaveBy(page, '10:55');
});

test('failed traffic keeps the last travel time as an estimate', async ({ app, page, server }) => {
  await app.open();
  await planJourney(app);

  await server.api.put('/dev/traffic', { isFailing: true });
  await app.runBackgroundRefresh();

  await expect(getStepRow(page, 'Drive')).toHaveAccessibleName(/40 min, Estimate, from 09:4\d/);
});

test('a pick-up delayed past midnight leaves at Wed 01:15', async ({ app, page, server }) => {
  await server.api.put('/dev/traffic', { fixedMinutes: 25 });
  await app.open();
  await planJourney(app, { flightId: FJ413_ID });
  await editStepMinutes(page, 'Buffer', 0);

  await server.api.patch(`/dev/flights/${FJ413_ID}`, { delayMinutes: 90 });

  await expectLeaveBy(page, 'Wed, 01:15');
});

test('a diverted pick-up stops its reminders and says why', async ({ app, page, server }) => {
  await app.open();
  await planJourney(app, { flightId: FJ413_ID });
  await expect.poll(() => app.getScheduledNotifications()).toHaveLength(2);

  await server.api.patch(`/dev/flights/${FJ413_ID}`, { status: 'diverted' });

  await expect(page.getByText(/It’s landing somewhere else/)).toBeVisible();
  await expect.poll(() => app.getScheduledNotifications()).toEqual([]);
});

test('marking security late offers less dining, then reports the lost time', async ({
  app,
  page,
}) => {
  await app.open();
  await planJourney(app);
  await app.setTime('2027-01-12T12:55:00+13:00');

  await getStepRow(page, 'Security').click();
  await page.getByRole('button', { name: /^I’m through security/ }).click();
  await expect(page.getByText(/Shorten shopping and dining to 15 min/)).toBeVisible();

  await app.setTime('2027-01-12T13:15:00+13:00');
  await expect(page.getByText('You’re 5 min behind')).toBeVisible();
});
