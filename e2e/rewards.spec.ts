import { expect, test } from './fixtures';
import { signInNewMember } from './support/accounts';
import { convertPointsToVoucher, runSql } from './support/rewards';

const VOUCHER_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

test.beforeEach(async ({ app, server }) => {
  await app.open();
  await signInNewMember(app, server, { pointsBalance: 2500, tierPoints: 3200 });
  await app.openTab('Rewards');
});

test('converting NZD 20 from 2,500 points leaves 500 and a voucher for 12 months', async ({
  page,
}) => {
  await convertPointsToVoucher(page);

  const sheet = page.getByRole('dialog', { name: 'Your $20 voucher' });
  await expect(sheet.getByText(VOUCHER_CODE_PATTERN)).toBeInViewport();
  await expect(sheet).toContainText(/ready to spend.*Expires12 Jan 2028.*Points left500/s);
  await sheet.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('500', { exact: true })).toBeVisible();
  await expect(page.getByText('Expires 12 Jan 2028')).toBeVisible();
});

test('a conversion whose response is lost makes one voucher when retried', async ({ page }) => {
  await page.route('**/vouchers/convert', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await convertPointsToVoucher(page);
  await expect(page.getByText(/We couldn’t confirm your voucher/)).toBeVisible();

  await page.getByRole('button', { name: 'Convert 2,000 points' }).click();

  await expect(page.getByRole('dialog', { name: 'Your $20 voucher' })).toContainText(
    'Points left500',
  );
});

test('the member card and a voucher are readable after an offline restart', async ({
  app,
  page,
}) => {
  await convertPointsToVoucher(page);
  const code = await page.getByText(VOUCHER_CODE_PATTERN).innerText();

  await app.goOffline();
  await app.restart();
  await app.openTab('Rewards');

  await page.getByRole('button', { name: /^\$20 voucher/ }).click();
  await expect(page.getByRole('img', { name: `QR code for ${code}` })).toBeInViewport();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Show member card' }).click();
  await expect(page.getByRole('img', { name: /^QR code for \d{4} \d{4}$/ })).toBeInViewport();
});

test('a used benefit’s code shows as redeemed when staff redeem it', async ({ page, server }) => {
  await page.getByRole('button', { name: 'Use Free exterior wash' }).click();
  await page.getByRole('button', { name: 'Get my code' }).click();
  await expect(page.getByText('show this to staff')).toBeInViewport();

  await runSql(server, 'update benefit_passes set redeemed_at = created_at');

  await expect(page.getByText('Redeemed', { exact: true })).toBeInViewport();
});
