import type { Page } from '@playwright/test';

import { expect, test as baseTest } from './fixtures';
import { signInNewMember } from './support/accounts';
import { signInStaff } from './support/admin';
import { getStepRow, planJourney } from './support/journeys';
import { convertPointsToVoucher, openOutlet } from './support/rewards';

const test = baseTest.extend<{ adminPage: Page }>({
  /** An operator's desktop browser, beside the phone in `page`. */
  adminPage: async ({ browser, server }, use) => {
    const context = await browser.newContext({ viewport: { width: 1280, height: 860 } });
    const page = await context.newPage();
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    // Chromium reports a Content-Security-Policy violation only on the console.
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    await signInStaff(page, server, 'operator');
    await use(page);
    await context.close();
    expect(errors).toEqual([]);
  },
});

async function openSection(adminPage: Page, name: string) {
  await adminPage.getByRole('navigation').getByRole('link', { name, exact: true }).click();
}

async function openNewOutletForm(adminPage: Page) {
  await openSection(adminPage, 'Outlets');
  await adminPage.getByRole('link', { name: 'New outlet' }).click();
  await adminPage.waitForLoadState();
}

async function addOutlet(adminPage: Page, name: string) {
  await openNewOutletForm(adminPage);
  await adminPage.getByLabel('Name').fill(name);
  await adminPage.getByLabel('Speciality').fill('Brunch');
  await adminPage.getByLabel('Description').fill('Eggs, pastries and coffee.');
  await adminPage.getByLabel('Directions').fill('Level 1, opposite gate 10');
  for (const option of ['Food and drink', 'International', 'Coffee']) {
    await adminPage.getByRole('radio', { name: option }).check();
  }
  await adminPage.getByLabel('Monday opens', { exact: true }).fill('6:30');
  await adminPage.getByLabel('Monday closes', { exact: true }).fill('9pm');
  await adminPage.getByRole('button', { name: 'Copy Monday to every day' }).click();
  await adminPage.getByRole('button', { name: 'Add outlet' }).click();
  await expect(adminPage.getByRole('status')).toHaveText(`${name} added.`);
}

async function addOffer(adminPage: Page, title: string, outletLabel: string) {
  await openSection(adminPage, 'Offers');
  await adminPage.getByRole('link', { name: 'New offer' }).click();
  await adminPage.getByLabel('Title').fill(title);
  await adminPage.getByLabel('Description').fill('With any hot drink.');
  await adminPage.getByLabel('Outlet').selectOption({ label: outletLabel });
  await adminPage.getByLabel('Last day').fill('2027-03-31');
  await adminPage.getByRole('button', { name: 'Add offer' }).click();
  await expect(adminPage.getByRole('status')).toHaveText(`${title} added.`);
}

test('a wait published in two taps moves leave-by on an open Journey', async ({
  app,
  page,
  server,
  adminPage,
}) => {
  await server.api.put('/dev/traffic', { fixedMinutes: 40 });
  await app.open();
  await planJourney(app);
  await expect(getStepRow(page, 'Leave home')).toHaveAccessibleName(/, 11:26, /);
  await openSection(adminPage, 'Screening');

  const terminal = adminPage.getByRole('region', { name: 'International' });
  await terminal.getByRole('radio', { name: '40 min' }).click();
  await terminal.getByRole('button', { name: 'Publish' }).click();

  await expect(getStepRow(page, 'Leave home')).toHaveAccessibleName(/, 11:00, /);
});

test('an open app shows a new outlet with its offer', async ({ app, page, server, adminPage }) => {
  await app.open();
  await signInNewMember(app, server);

  await addOutlet(adminPage, 'Kōwhai <b>Kitchen');
  await addOffer(adminPage, 'Free cheese scone', 'Kōwhai <b>Kitchen (International)');

  await app.setForeground(false);
  await app.setTime('2027-01-12T10:00:00+13:00');
  await app.setForeground(true);
  await openOutlet(app, 'Kōwhai <b>Kitchen');
  await expect(page.getByText('Free cheese scone').last()).toBeVisible();
  await expect(page.getByText(/06:30\s?–\s?21:00/).first()).toBeVisible();
});

test('a voucher that staff redeem shows as redeemed in the app', async ({
  app,
  page,
  server,
  adminPage,
}) => {
  await app.open();
  await signInNewMember(app, server, { pointsBalance: 2500 });
  await app.openTab('Rewards');
  await convertPointsToVoucher(page);
  const code = await page.getByText(/^\w{4}-\w{4}-\w{4}$/).innerText();

  await openSection(adminPage, 'Redeem');
  await adminPage.getByLabel('Voucher or benefit code').fill(code);
  await adminPage.getByRole('button', { name: 'Check' }).click();
  await adminPage.getByRole('button', { name: 'Redeem voucher' }).click();

  await expect(page.getByText('Redeemed', { exact: true }).last()).toBeInViewport();
});

test('a scan replaces a code that was not found', async ({ adminPage, server }) => {
  // Chromium logs the page's 404 status as a console error.
  adminPage.removeAllListeners('console');
  await adminPage.goto(`${server.url}/admin/redeem?code=ABCD`);

  await adminPage.keyboard.type('K7M2-9QXD-35CD');

  await expect(adminPage.getByLabel('Voucher or benefit code')).toHaveValue('K7M2-9QXD-35CD');
});

test('the hours editor copies a split day to every day', async ({ adminPage }) => {
  await openNewOutletForm(adminPage);
  await adminPage.getByRole('button', { name: 'Add a period on Monday' }).click();
  await adminPage.getByLabel('Monday opens, period 2').fill('17:00');

  await adminPage.getByRole('button', { name: 'Copy Monday to every day' }).click();

  const copiedInput = adminPage.getByRole('textbox', { name: 'Sunday opens, period 2' });
  await expect(copiedInput).toHaveValue('17:00');
});

test('a gate range added after removing an unscreened one is screened', async ({ adminPage }) => {
  await openSection(adminPage, 'Terminals');
  await adminPage.getByRole('link', { name: 'Edit Domestic' }).click();
  await adminPage.waitForLoadState();
  await adminPage.getByRole('button', { name: 'Remove range 2' }).click();

  await adminPage.getByRole('button', { name: 'Add a range' }).click();

  await expect(adminPage.getByRole('switch', { name: 'Screened, range 2' })).toBeChecked();
});

test('leaving a form with unsaved input asks first', async ({ adminPage }) => {
  await openNewOutletForm(adminPage);
  await adminPage.getByLabel('Name').pressSequentially('Kea');
  const dialogPromise = adminPage.waitForEvent('dialog').then(dialog => dialog.dismiss());

  await adminPage.getByRole('link', { name: 'Cancel' }).click({ noWaitAfter: true });

  await dialogPromise;
  await expect(adminPage.getByLabel('Name')).toHaveValue('Kea');
});
