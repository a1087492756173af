import { expect, test } from './fixtures';
import { editStepMinutes, getStepRow, NZ101_ID, planJourney } from './support/journeys';
import { followFlight, openOutlet } from './support/rewards';

test('adding time at an outlet moves leave-by as the sheet said it would', async ({
  app,
  page,
}) => {
  await app.open();
  await planJourney(app);
  await editStepMinutes(page, 'Drive', 40);
  await editStepMinutes(page, 'Security', 20);
  await app.restart();
  await openOutlet(app, 'Tide & Table');

  await page.getByRole('button', { name: 'Add time to itinerary' }).click();
  await page.getByRole('button', { name: 'Increase time here' }).click();
  await expect(page.getByRole('dialog')).toContainText(/leave home by11:20.*with this stop11:15/s);
  await page.getByRole('button', { name: 'Add 35 min' }).click();

  await app.navigate('Journey', { flightId: NZ101_ID });
  await expect(getStepRow(page, 'Tide & Table')).toHaveAccessibleName(/35 min/);
  await expect(getStepRow(page, 'Drive')).toHaveAccessibleName(/^Drive, 11:15, /);
});

test.describe('6 hours and 1 minute before a followed departure', () => {
  // The clock runs, so the test starts earlier and sets 07:59 just before it looks.
  test.use({ startTime: '2027-01-12T07:30:00+13:00' });

  test('the assistant is absent, and appears a minute later', async ({ app, page }) => {
    await app.open();
    await followFlight(app, NZ101_ID);
    const assistantHeading = page.getByRole('heading', { name: 'On your way to gate 12' });

    await app.setTime('2027-01-12T07:59:00+13:00');
    await expect(page.getByText('in 6 h 1 min')).toBeVisible();
    await expect(assistantHeading).toBeHidden();

    await app.setTime('2027-01-12T08:00:00+13:00');
    await expect(assistantHeading).toBeVisible();
  });
});

test('Explore searches, filters and opens an outlet after an offline restart', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openTab('Explore');
  await expect(page.getByText('Aurora Beauty Hall')).toBeVisible();

  await app.goOffline();
  await app.restart();
  await app.openTab('Explore');
  await expect(page.getByText(/You’re offline\. Last updated 09:\d\d/)).toBeVisible();
  await page.getByRole('radio', { name: 'Tax-free' }).click();
  await openOutlet(app, 'Hive & Meadow');

  await expect(page.getByText('Level 1, under the skylight in the departures hall')).toBeVisible();
});
