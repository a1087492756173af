import { expect, test } from './fixtures';
import { NZ101_ID, planJourney } from './support/journeys';

test.beforeEach(async ({ server }) => {
  await server.api.put('/dev/traffic', { fixedMinutes: 40 });
  await server.api.put('/dev/screening/I', { waitMin: 20 });
});

/** Travel 40, check-in 5, screening 20, dining 30, walk 10 and buffer 15: leave by 11:20. */
async function planFixedJourney(app) {
  await app.open();
  await planJourney(app);
  await expect(app.page.getByText('Remind me at 11:05 and 11:20')).toBeVisible();
}

async function getDisplayedTitles(app) {
  return (await app.getDisplayedNotifications()).map(({ title }) => title);
}

async function getTriggerTimes(app) {
  return (await app.getScheduledNotifications()).map(({ triggerAt }) => triggerAt).sort();
}

const DELIVERY_ROUTES = {
  async 'the event stream'(app, server, change) {
    // Without the flight route, the 60-second refresh cannot deliver the change.
    await app.page.route(`**/flights/${NZ101_ID}`, route => route.abort());
    await server.api.patch(`/dev/flights/${NZ101_ID}`, change);
  },
  async 'a push message'(app, server, change) {
    // The stream and the refresh timers stop in the background.
    await app.setForeground(false);
    await server.api.patch(`/dev/flights/${NZ101_ID}`, change);
    await app.emitPushMessage({ flightId: NZ101_ID });
  },
};

for (const [routeName, deliverChange] of Object.entries(DELIVERY_ROUTES)) {
  test(`a 30-minute delay moves leave-by and notifies, through ${routeName}`, async ({
    app,
    page,
    server,
  }) => {
    await planFixedJourney(app);

    await deliverChange(app, server, { delayMinutes: 30 });

    await expect(page.getByText('Remind me at 11:35 and 11:50')).toBeVisible();
    await expect.poll(() => getDisplayedTitles(app)).toEqual(['Leave by 11:50, 30 min later']);
    await expect
      .poll(() => getTriggerTimes(app))
      .toEqual(['2027-01-11T22:35:00.000Z', '2027-01-11T22:50:00.000Z']);
  });

  test(`a cancellation cancels the journey and alerts, through ${routeName}`, async ({
    app,
    page,
    server,
  }) => {
    await planFixedJourney(app);

    await deliverChange(app, server, { status: 'cancelled' });

    await expect(
      page.getByText('Flight cancelled').filter({ visible: true }).first(),
    ).toBeVisible();
    await expect.poll(() => getDisplayedTitles(app)).toEqual(['NZ101 to Sydney is cancelled']);
    await expect.poll(() => getTriggerTimes(app)).toEqual([]);
  });
}

test('tapping a delivered reminder opens its journey', async ({ app, page }) => {
  await planFixedJourney(app);
  await app.restart();

  await app.setTime('2027-01-12T11:05:00+13:00');
  await page.getByRole('button', { name: /^Leave in 1\d minutes for NZ101/ }).click();

  await expect(page.getByRole('group', { name: 'Your steps' })).toBeVisible();
});

test('a reminder’s link opens the journey from an offline cold start', async ({ app, page }) => {
  await planFixedJourney(app);
  const [{ url }] = await app.getScheduledNotifications();
  await app.goOffline();

  await app.restart({ link: url });

  await expect(page.getByText('Remind me at 11:05 and 11:20')).toBeVisible();
});

test('a flight link opens the flight on first launch', async ({ app, page }) => {
  await app.open({ link: `godwit://flight/${NZ101_ID}` });

  await expect(page.getByRole('switch', { name: 'Follow this flight' })).toBeVisible();
});
