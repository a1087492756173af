import { expect, test } from '../fixtures';
import { NZ101_ID, planJourney } from '../support/journeys';

test('a codeshare, while the first refresh is in flight', async ({ app, page, captureScreen }) => {
  await app.open();
  await planJourney(app);
  await page.evaluate(
    payload =>
      window.godwitPreview.runtime.store.dispatch({ type: 'trips/codeshareChosen', payload }),
    { flightId: NZ101_ID, codeshareIata: 'SQ4281' },
  );
  await app.setForeground(false);
  await app.setTime('2027-01-12T10:00:00+13:00');
  await page.route(`**/flights/${NZ101_ID}`, () => {});

  await app.restart({ link: `godwit://journey/${NZ101_ID}` });
  await app.setForeground(true);
  await expect(page.getByText('NZ101 / SQ4281')).toBeVisible();
  await captureScreen('journey-updating');

  await app.restart();
  await expect(page.getByText('Also sold as SQ4281')).toBeVisible();
  await captureScreen('home-updating');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a flight that the server does not have', async ({ app, page, captureScreen }) => {
  const flightId = 'NZ999-2027-01-14-departure';
  await app.open();
  await page.evaluate(
    payload =>
      window.godwitPreview.runtime.store.dispatch({ type: 'trips/flightFollowed', payload }),
    { flightId, notify: true, createdAt: '2027-01-12T09:00:00+13:00' },
  );
  await expect(page.getByText(/We can’t find NZ999/)).toBeVisible();
  await captureScreen('home-missing-flight');

  await app.navigate('JourneySetup', { flightId });
  await expect(page.getByText('We can’t find that flight')).toBeVisible();
  await captureScreen('setup-missing-flight');
});

test('a screen that throws', async ({ app, page, captureScreen }) => {
  await app.open();
  // Journey cannot render without its route parameters.
  await app.navigate('Journey');
  await expect(page.getByRole('button', { name: 'Back to Home' })).toBeVisible();
  await captureScreen('error');
});
