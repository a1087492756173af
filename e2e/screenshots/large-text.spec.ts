import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { signInNewMember } from '../support/accounts';
import { chooseStartAddress, NZ101_ID } from '../support/journeys';
import { openOutlet } from '../support/rewards';

const LONG_MEMBER_NAME = 'Alexandria Te Whiu-Featherstonehaugh';
const LONG_OUTLET_NAME = 'Harbour Roast Espresso Bar and Bakehouse';

/** Tall enough to show most of a scrolling screen in one picture. */
const VIEWPORT_HEIGHT = 1700;

const DEVICES = [
  { name: 'large-text', width: 390, fontScale: 2 },
  { name: 'small-phone', width: 320, fontScale: 1 },
];

function lengthenNamesInResponses(page: Page) {
  return page.route(/\/(addresses|flights|outlets)\b/, async route => {
    const response = await route.fetch();
    const body = (await response.text())
      .replaceAll('"Sydney"', '"Bandar Seri Begawan"')
      .replaceAll('Queen Street', 'Queen Street Te Ara o Ngā Tūpuna Esplanade')
      .replaceAll('Harbour Roast', LONG_OUTLET_NAME);
    await route.fulfill({ response, body });
  });
}

for (const { name, width, fontScale } of DEVICES) {
  test.describe(name, () => {
    test.use({ viewport: { width, height: VIEWPORT_HEIGHT }, deviceScaleFactor: 1 });

    test.beforeEach(async ({ app, page }) => {
      await lengthenNamesInResponses(page);
      app.fontScale = fontScale;
      await app.open();
    });

    test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

    test('flight and journey', async ({ app, page, captureScreen }) => {
      await app.openTab('Flights');
      await expect(page.getByRole('button', { name: 'Earlier flights' })).toBeVisible();
      await captureScreen(`${name}-flights`);

      await app.navigate('FlightDetail', { flightId: NZ101_ID });
      await expect(page.getByRole('button', { name: 'Plan journey' })).toBeVisible();
      await captureScreen(`${name}-flight-detail`);

      await app.navigate('JourneySetup', { flightId: NZ101_ID });
      await chooseStartAddress(page);
      await page.getByRole('radio', { name: 'Yes', exact: true }).click();
      await captureScreen(`${name}-journey-setup`);

      await page.getByRole('button', { name: /^Save journey/ }).click();
      await expect(page.getByRole('group', { name: 'Your steps' })).toBeVisible();
      await captureScreen(`${name}-journey`);

      await app.navigate('Tabs', { screen: 'Home' });
      await captureScreen(`${name}-home`);
    });

    test('account, parking and outlets', async ({ app, page, server, captureScreen }) => {
      await app.navigate('Auth', { screen: 'SignIn' });
      await captureScreen(`${name}-sign-in`);

      const { headers } = await signInNewMember(app, server, {
        pointsBalance: 18_450,
        tierPoints: 3200,
      });
      await server.api.patch('/me', { name: LONG_MEMBER_NAME }, { headers });
      await app.restart();
      await app.openTab('Rewards');
      await expect(page.getByText('1,800 tier points to Gold')).toBeVisible();
      await captureScreen(`${name}-rewards`);

      await app.openTab('Explore');
      await expect(page.getByText('Aurora Beauty Hall')).toBeVisible();
      await captureScreen(`${name}-explore`);

      await app.openTab('Parking');
      await expect(page.getByText('park from')).toBeVisible();
      await captureScreen(`${name}-parking`);

      await page.getByRole('button', { name: 'Book parking' }).click();
      await expect(page.getByText('3 days × $20.00').last()).toBeVisible();
      await captureScreen(`${name}-parking-booking`);

      await openOutlet(app, LONG_OUTLET_NAME);
      await captureScreen(`${name}-outlet`);

      await app.navigate('Profile');
      await captureScreen(`${name}-profile`);
    });
  });
}
