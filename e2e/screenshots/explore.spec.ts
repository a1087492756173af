import { expect, test } from '../fixtures';
import { signInNewMember } from '../support/accounts';
import { FJ413_ID, NZ101_ID, planJourney } from '../support/journeys';
import { followFlight, openOutlet } from '../support/rewards';

test('Explore list and map', async ({ app, page, server, captureScreen }) => {
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  await app.open();
  await app.openTab('Explore');
  await expect(page.getByText('Aurora Beauty Hall')).toBeVisible();
  await captureScreen('explore-guest');

  await signInNewMember(app, server, { tierPoints: 3200 });
  await clickButton('Terminal');
  await page.getByRole('radio', { name: 'International' }).click();
  await clickButton('Area');
  await captureScreen('explore-area-filter');
  await page.getByRole('radio', { name: /After security/ }).click();
  await captureScreen('explore-member');

  await page.getByRole('searchbox').fill('snowboards');
  await captureScreen('explore-no-results');
  await clickButton('Clear filters');

  await clickButton('Show map');
  await clickButton('Pin for Harbour Roast');
  await captureScreen('explore-map-international');
  await page.getByRole('radio', { name: 'Domestic' }).click();
  await captureScreen('explore-map-domestic');
  await clickButton('Show list');

  await app.goOffline();
  await captureScreen('explore-offline');
});

test('Explore without stored outlets', async ({ app, page, captureScreen }) => {
  let failRequest = () => {};
  const failure = new Promise<void>(resolve => (failRequest = resolve));
  await page.route('**/outlets', route => failure.then(() => route.abort()));
  await app.open();
  await app.openTab('Explore');
  await captureScreen('explore-loading');
  failRequest();
  await expect(page.getByText('We couldn’t load the outlets')).toBeVisible();
  await captureScreen('explore-error');
});

test('Outlet detail', async ({ app, page, server, captureScreen }) => {
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  await app.open();
  await openOutlet(app, 'Fern & Flax');
  await captureScreen('outlet-tax-free');
  await clickButton('Add time to itinerary');
  await captureScreen('outlet-add-without-flight');
  await clickButton('Find my flight');

  await openOutlet(app, 'Hokey Pokey Parlour');
  await captureScreen('outlet-temporarily-closed');
  await clickButton('Back');
  await openOutlet(app, 'Terminal Chemist');
  await captureScreen('outlet-shop');
  await page.getByText('Sunday').scrollIntoViewIfNeeded();
  await captureScreen('outlet-hours');
  await clickButton('Back');

  await signInNewMember(app, server, { tierPoints: 3200 });
  await planJourney(app);
  await clickButton('Shop or eat');
  await captureScreen('journey-choose-outlet');
  await clickButton(/^Tide & Table/);
  await captureScreen('journey-add-outlet');
  await clickButton('Add 30 min');
  await clickButton('Back');

  await openOutlet(app, 'Harbour Roast');
  await captureScreen('outlet-food');
  await clickButton('Add time to itinerary');
  await captureScreen('outlet-add-time');
  await clickButton('Add 15 min');

  await app.navigate('OutletDetail', { outletId: 'archived' });
  await captureScreen('outlet-archived');
});

test('Day-of assistant', async ({ app, page, captureScreen }) => {
  const captureAssistant = async (name: string, text: string | RegExp) => {
    await app.navigate('Tabs', { screen: 'Home' });
    await page.getByText(text).first().scrollIntoViewIfNeeded();
    await captureScreen(name);
  };
  await app.open();
  await followFlight(app, NZ101_ID);
  await captureAssistant('assistant-without-journey', '30 min free');

  await app.setTime('2027-01-12T13:05:00+13:00');
  await captureAssistant('assistant-no-time', 'No time left for a stop');

  await app.setTime('2027-01-12T09:41:00+13:00');
  await planJourney(app);
  await app.restart();
  await page.getByRole('button', { name: 'Add Harbour Roast' }).click();
  await page.getByRole('button', { name: 'Add Longhaul Books' }).click();
  await captureAssistant('assistant-earlier-start', /If you leave/);

  await app.setTime('2027-01-12T11:25:00+13:00');
  await app.restart();
  await openOutlet(app, 'Tide & Table');
  await page.getByRole('button', { name: 'Add time to itinerary' }).click();
  await expect(page.getByText('This would make you late')).toBeVisible();
  await captureScreen('outlet-add-time-too-late');

  await app.restart();
  await openOutlet(app, 'Bento Bay');
  await page.getByRole('button', { name: 'Add time to itinerary' }).click();
  await expect(page.getByText('This outlet isn’t in your flight’s terminal.')).toBeVisible();
  await captureScreen('outlet-add-time-refused');
});

test('Day-of assistant with no time set aside', async ({ app, page, captureScreen }) => {
  await app.open();
  await followFlight(app, NZ101_ID);
  await app.navigate('JourneySetup', { flightId: NZ101_ID });
  const decreaseButton = page.getByRole('button', { name: /^Decrease shopping/i });
  await decreaseButton.click();
  await decreaseButton.click();
  // Opening the booking form saves the unfinished journey as a draft.
  await page.getByRole('button', { name: /^Book/ }).click();
  await app.restart();
  await page.getByText('No time set aside for a stop').scrollIntoViewIfNeeded();
  await captureScreen('assistant-no-time-set-aside');
});

test.describe('on the evening of a pick-up', () => {
  test.use({ startTime: '2027-01-12T21:00:00+13:00' });

  test('Day-of assistant for a greeter', async ({ app, page, captureScreen }) => {
    await app.open();
    await planJourney(app, { flightId: FJ413_ID });
    await app.restart();
    await page.getByText('While you wait').scrollIntoViewIfNeeded();
    await captureScreen('assistant-pick-up');
  });
});
