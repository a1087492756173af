import type { Page } from '@playwright/test';

import { expect, test } from '../fixtures';
import { signInNewMember } from '../support/accounts';
import { pressExactButton } from '../support/buttons';
import { captureScreen } from '../support/captureScreen';
import { chooseStartAddress, getStepRow, NZ101_ID } from '../support/journeys';
import { openOutlet } from '../support/rewards';

const LONG_MEMBER_NAME = 'Alexandria Te Whiu-Featherstonehaugh';
const LONG_OUTLET_NAME = 'Harbour Roast Espresso Bar and Bakehouse';

/** Tall enough to show most of a scrolling screen in one picture. */
const VIEWPORT_HEIGHT = 1700;

const DEVICES = [
  { name: 'large-text', width: 320, fontScale: 2 },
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

/** Returns each visible word that is split across lines. An email address may be. */
function listBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords = [];
    const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = textNodes.nextNode(); node; node = textNodes.nextNode()) {
      if (node.parentElement.closest('[aria-hidden="true"]')) continue;
      for (const { 0: word, index } of node.textContent.matchAll(/[^\s–-]+/g)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set(Array.from(range.getClientRects(), rectangle => rectangle.top));
        if (lineTops.size > 1 && !word.includes('@')) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}

for (const { name, width, fontScale } of DEVICES) {
  test.describe(name, () => {
    test.use({ viewport: { width, height: VIEWPORT_HEIGHT }, deviceScaleFactor: 1 });

    async function checkScreen(page: Page, screenName: string) {
      await captureScreen(page, `${name}-${screenName}`);
      expect.soft(await listBrokenWords(page), screenName).toEqual([]);
    }

    test.beforeEach(async ({ app, page }) => {
      await lengthenNamesInResponses(page);
      app.fontScale = fontScale;
      await app.open();
    });

    test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

    test('flight and journey', async ({ app, page }) => {
      await app.openTab('Flights');
      await expect(page.getByRole('button', { name: 'Earlier flights' })).toBeVisible();
      await checkScreen(page, 'flights');

      await app.navigate('FlightDetail', { flightId: NZ101_ID });
      await expect(page.getByRole('button', { name: 'Plan journey' })).toBeVisible();
      await checkScreen(page, 'flight-detail');

      await app.navigate('JourneySetup', { flightId: NZ101_ID });
      await chooseStartAddress(page);
      await page.getByRole('radio', { name: 'Yes', exact: true }).click();
      await checkScreen(page, 'journey-setup');

      await page.getByRole('button', { name: /^Save journey/ }).click();
      await expect(page.getByRole('group', { name: 'Your steps' })).toBeVisible();
      await checkScreen(page, 'journey');

      await getStepRow(page, 'Bag drop').click();
      await expect(page.getByRole('button', { name: 'Save minutes' })).toBeInViewport();
      await checkScreen(page, 'step-sheet');
      await pressExactButton(app.page, 'Save minutes');

      await pressExactButton(app.page, 'Add other step');
      await expect(page.getByRole('button', { name: 'Add step' })).toBeInViewport();
      await checkScreen(page, 'add-step-sheet');

      await app.navigate('Tabs', { screen: 'Home' });
      await checkScreen(page, 'home');
    });

    test('account, parking and outlets', async ({ app, page, server }) => {
      await app.navigate('Auth', { screen: 'SignIn' });
      await checkScreen(page, 'sign-in');

      const { headers } = await signInNewMember(app, server, {
        pointsBalance: 18_450,
        tierPoints: 3200,
      });
      await server.api.patch('/me', { name: LONG_MEMBER_NAME }, { headers });
      await app.restart();
      await app.openTab('Rewards');
      await expect(page.getByText('1,800 tier points to Gold')).toBeVisible();
      await checkScreen(page, 'rewards');

      await app.openTab('Explore');
      await expect(page.getByText('Aurora Beauty Hall')).toBeVisible();
      await checkScreen(page, 'explore');

      await app.openTab('Parking');
      await expect(page.getByText('park from')).toBeVisible();
      await checkScreen(page, 'parking');

      await page.getByRole('button', { name: 'Book parking' }).click();
      await expect(page.getByText('3 days × $20.00').last()).toBeVisible();
      await checkScreen(page, 'parking-booking');

      await openOutlet(app, LONG_OUTLET_NAME);
      await checkScreen(page, 'outlet');

      await app.navigate('Profile');
      await checkScreen(page, 'profile');
    });
  });
}
