import type { Page } from '@playwright/test';

import { buildItinerary } from '../../test/builders/journey';
import { expect, test } from '../fixtures';
import { pressButton } from '../support/buttons';
import {
  chooseStartAddress,
  FJ413_ID,
  getStepRow,
  NZ101_ID,
  planJourney,
} from '../support/journeys';

function waitForSheetButton(page: Page, name: string) {
  return expect(page.getByRole('dialog').getByRole('button', { name })).toBeInViewport({
    ratio: 0.9,
  });
}

test.beforeEach(async ({ server }) => {
  await server.api.put('/dev/traffic', { fixedMinutes: 34 });
  await server.api.put('/dev/screening/I', { waitMin: 14 });
});

test('planning', async ({ app, page, captureScreen }) => {
  await app.open();
  await expect(page.getByText('14 min')).toBeVisible();
  await captureScreen('home-empty');

  await app.navigate('JourneySetup', { flightId: NZ101_ID });
  await app.denyLocation();
  await pressButton(page, 'Use current location');
  await pressButton(page, 'Save journey');
  await captureScreen('setup-location-denied');

  await page.getByRole('textbox', { name: 'Start address' }).fill('12 Queen');
  await expect(page.getByRole('group', { name: 'Matching addresses' })).toBeVisible();
  await captureScreen('setup-suggestions');

  await chooseStartAddress(page);
  await expect(page.getByText('Live traffic')).toBeVisible();
  await captureScreen('setup');

  await pressButton(page, 'Save journey');
  await waitForSheetButton(page, 'No, carry-on only');
  await captureScreen('setup-bag-question');

  await pressButton(page, 'Yes, I’m checking a bag');
  await expect(getStepRow(page, 'Bag drop')).toBeVisible();
  await captureScreen('journey');

  await getStepRow(page, 'Bag drop').click();
  await waitForSheetButton(page, 'Save minutes');
  await captureScreen('journey-edit-step');
  await pressButton(page, 'Save minutes');

  await pressButton(page, 'Add other step');
  await waitForSheetButton(page, 'Add step');
  await captureScreen('journey-add-step');
  await page.getByRole('textbox', { name: 'What is it?' }).fill('Petrol');
  await pressButton(page, 'Add step');

  await pressButton(page, 'Add parking');
  await waitForSheetButton(page, 'Add parking time');
  await captureScreen('journey-add-parking');
  await pressButton(page, 'Add parking time');

  await pressButton(page, 'Journey options');
  await waitForSheetButton(page, 'Delete journey');
  await captureScreen('journey-menu');
  await pressButton(page, 'Delete journey');
  await waitForSheetButton(page, 'Keep journey');
  await captureScreen('journey-delete');
  await pressButton(page, 'Keep journey');

  await pressButton(page, 'Back');
  await captureScreen('home-journey');
});

test('the day of travel', async ({ app, page, server, captureScreen }) => {
  const changeFlight = (changes: object) => server.api.patch(`/dev/flights/${NZ101_ID}`, changes);
  const setTime = async (time: string) => {
    await app.setTime(`2027-01-${time}:00+13:00`);
    await server.api.put('/dev/feed', { mode: 'normal' });
    await app.runBackgroundRefresh();
  };
  await app.open();
  await page.addStyleTag({ content: '[data-testid="notification-banner"] { visibility: hidden }' });
  await planJourney(app, { hasCheckedBag: true });

  await server.api.put('/dev/traffic', { fixedMinutes: 85 });
  await changeFlight({ delayMinutes: 60 });
  await setTime('12T10:15');
  await expect(page.getByText('Heavy traffic, live')).toBeVisible();
  await captureScreen('journey-delayed-heavy-traffic');
  await pressButton(page, 'Back');
  await captureScreen('home-delayed');
  await app.navigate('Journey', { flightId: NZ101_ID });

  await changeFlight({ status: 'cancelled' });
  await expect(page.getByText('Your reminders have stopped').last()).toBeVisible();
  await captureScreen('journey-cancelled');
  await pressButton(page, 'Back');
  await captureScreen('home-cancelled');

  await server.api.put('/dev/traffic', { fixedMinutes: 34 });
  await changeFlight({ status: 'scheduled', delayMinutes: 0 });
  await app.navigate('Journey', { flightId: NZ101_ID });
  await setTime('12T11:25');
  await pressButton(page, 'I’ve left');
  await captureScreen('journey-on-track');

  await setTime('12T12:55');
  await getStepRow(page, 'Security').click();
  await pressButton(page, /^I’m through security/);
  await captureScreen('journey-short-of-time');

  await setTime('12T13:15');
  await expect(page.getByText('You’re 5 min behind')).toBeVisible();
  await captureScreen('journey-behind');
  await pressButton(page, 'Back');
  await captureScreen('home-progress');

  await app.navigate('Journey', { flightId: NZ101_ID });
  await getStepRow(page, 'Walk to gate 12').click();
  await pressButton(page, /^I’m at the gate/);
  await expect(page.getByText('all steps done').last()).toBeVisible();
  await captureScreen('journey-at-gate');

  await setTime('12T14:30');
  await expect(page.getByText('This flight has left Auckland')).toBeVisible();
  await captureScreen('journey-departed');

  await setTime('13T15:00');
  await expect(page.getByText('This trip has ended')).toBeVisible();
  await captureScreen('journey-expired');
});

test('pick-ups, drafts and offline', async ({ app, page, server, captureScreen }) => {
  await server.api.patch(`/dev/flights/${FJ413_ID}`, { delayMinutes: 90 });
  await app.open();
  await app.navigate('JourneySetup', { flightId: FJ413_ID });
  await chooseStartAddress(page, 'Titirangi');
  await expect(page.getByText('Live traffic')).toBeVisible();
  await captureScreen('pickup-setup');
  await pressButton(page, 'Save pick-up');
  await expect(page.getByText('Their arrival')).toBeVisible();
  await captureScreen('pickup');
  await pressButton(page, 'Back');
  await captureScreen('home-pickup');

  await app.navigate('JourneySetup', { flightId: NZ101_ID });
  await pressButton(page, 'Book parking');
  await app.restart();
  await expect(page.getByText('Finish planning')).toBeVisible();
  await captureScreen('home-draft');
  await app.navigate('Journey', { flightId: NZ101_ID });
  await captureScreen('journey-draft');

  await app.goOffline();
  await pressButton(page, 'Finish planning');
  await pressButton(page, /^Starting from/);
  await page.getByRole('textbox', { name: 'Start address' }).fill('7 Beach Road');
  await expect(page.getByText('We can’t search addresses')).toBeVisible();
  await captureScreen('setup-offline');
  await pressButton(page, 'Save journey');
  await waitForSheetButton(page, 'Save minutes');
  await captureScreen('setup-manual-minutes');

  await page.getByRole('textbox', { name: 'Minutes' }).fill('45');
  await pressButton(page, 'Save minutes');
  await pressButton(page, 'No, carry-on only');
  await expect(getStepRow(page, 'Drive')).toBeVisible();
  await captureScreen('journey-offline');

  await app.navigate('JourneySetup', { flightId: 'NZ6-2027-01-20-departure' });
  await expect(page.getByText('We couldn’t load this flight')).toBeVisible();
  await captureScreen('setup-error');
});

test('loading', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.route(`**/flights/${NZ101_ID}`, () => {});
  await app.navigate('JourneySetup', { flightId: NZ101_ID });
  await expect(page.getByRole('progressbar', { name: 'Loading journey' })).toBeVisible();
  await captureScreen('setup-loading');

  // A restart gives the next screen a request with its full timeout.
  await app.restart();
  // An itinerary from another device can arrive before its flight.
  await page.evaluate(
    payload =>
      window.godwitPreview.runtime.store.dispatch({ type: 'trips/itinerarySaved', payload }),
    buildItinerary(),
  );
  await app.navigate('Journey', { flightId: NZ101_ID });
  await expect(page.getByRole('heading', { name: 'Journey', exact: true })).toBeVisible();
  await captureScreen('journey-loading');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a start that is too far', async ({ app, page, captureScreen }) => {
  await app.open();
  await page.evaluate(() =>
    window.godwitPreview.device.location.result.set({
      status: 'found',
      coordinates: { lat: 34.05, lng: -118.24 },
    }),
  );
  await app.navigate('JourneySetup', { flightId: NZ101_ID });
  await page.getByRole('button', { name: 'Use current location' }).click();
  await expect(page.getByText(/more than 400 km/)).toBeVisible();
  await captureScreen('setup-too-far');
});

test('an early flight by public transport', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.navigate('JourneySetup', { flightId: 'QF140-2027-01-13-departure' });
  await chooseStartAddress(page);
  await page.getByRole('radio', { name: 'Public transport' }).click();
  await page.getByRole('radio', { name: 'Yes', exact: true }).click();
  await page.getByRole('button', { name: 'Save journey' }).click();
  await expect(page.getByText(/Few buses and trains/)).toBeVisible();
  await captureScreen('journey-overnight-transit');
});
