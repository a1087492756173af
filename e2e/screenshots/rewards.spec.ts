import { expect, test } from '../fixtures';
import { signInNewMember } from '../support/accounts';
import { convertPointsToVoucher, runSql } from '../support/rewards';

test('Rewards for a member', async ({ app, page, server, captureScreen }) => {
  const clickButton = (name: string | RegExp) => page.getByRole('button', { name }).last().click();
  await app.open();
  await signInNewMember(app, server, { pointsBalance: 2500, tierPoints: 3200 });
  await app.openTab('Rewards');
  await expect(page.getByText('1,800 tier points to Gold')).toBeVisible();
  await captureScreen('rewards-member');

  await clickButton('Show member card');
  await captureScreen('rewards-member-card');
  await clickButton('Done');

  await clickButton('Use Free exterior wash');
  await captureScreen('rewards-benefit-confirmation');
  await clickButton('Get my code');
  await expect(page.getByText('show this to staff')).toBeVisible();
  await captureScreen('rewards-benefit-pass');
  await clickButton('Done');

  await clickButton('Convert points');
  await captureScreen('convert');
  await clickButton('Convert to a $20 voucher');
  await captureScreen('convert-confirmation');
  await page.route('**/vouchers/convert', route => route.abort(), { times: 1 });
  await clickButton('Convert 2,000 points');
  await expect(page.getByText(/We couldn’t confirm your voucher/)).toBeVisible();
  await captureScreen('convert-failed');
  await clickButton('Convert 2,000 points');
  await expect(page.getByText('ready to spend')).toBeVisible();
  await captureScreen('convert-voucher');
  await clickButton('Done');
  await captureScreen('convert-shortfall');
  await clickButton('Back');

  await page.getByText('Free size upgrade').scrollIntoViewIfNeeded();
  await captureScreen('rewards-vouchers-and-offers');
  await clickButton(/15% off NZ wine/);
  await captureScreen('rewards-offer');
  await clickButton('Done');

  await clickButton('All tiers');
  await expect(page.getByText('Your tier', { exact: true })).toBeVisible();
  await captureScreen('rewards-tiers');
  await clickButton('Back');

  await clickButton('Points history');
  await expect(page.getByText('−2,000')).toBeVisible();
  await captureScreen('rewards-history');
});

test('Rewards states', async ({ app, page, server, captureScreen }) => {
  await app.open();
  await app.openTab('Rewards');
  await captureScreen('rewards-guest');

  let failRequest = () => {};
  const failure = new Promise<void>(resolve => (failRequest = resolve));
  await page.route('**/rewards', route => failure.then(() => route.abort()));
  await signInNewMember(app, server, { pointsBalance: 18_450, tierPoints: 18_450 });
  await expect(page.getByLabel('Loading rewards')).toBeVisible();
  await captureScreen('rewards-loading');
  failRequest();
  await expect(page.getByText('We couldn’t load your rewards')).toBeVisible();
  await captureScreen('rewards-error');
  await page.unroute('**/rewards');
  await page.getByRole('button', { name: 'Retry' }).click();

  await convertPointsToVoucher(page);
  await expect(page.getByText('ready to spend')).toBeVisible();
  await runSql(server, "update vouchers set redeemed_at = '2027-01-12T10:00:00+13:00'");
  await expect(page.getByText('already spent')).toBeVisible();
  await captureScreen('voucher-redeemed');
  await page.getByRole('button', { name: 'Done' }).click();

  await app.navigate('Vouchers');
  await captureScreen('vouchers-empty');
  await page.getByRole('radio', { name: 'Redeemed' }).click();
  await captureScreen('vouchers-redeemed');

  await runSql(
    server,
    "update vouchers set redeemed_at = null, expires_at = '2027-01-11T23:59:59+13:00'",
  );
  await app.restart();
  await app.navigate('Vouchers');
  await page.getByRole('radio', { name: 'Expired' }).click();
  await page.getByRole('button', { name: /^\$20 voucher/ }).click();
  await expect(page.getByText('no longer valid')).toBeVisible();
  await captureScreen('voucher-expired');

  await app.goOffline();
  await app.restart();
  await app.openTab('Rewards');
  await captureScreen('rewards-offline');
});

test('Rewards without data', async ({ app, page, server, captureScreen }) => {
  const serverError = { status: 500, headers: { 'Access-Control-Allow-Origin': '*' } };
  let failRequests = () => {};
  const failure = new Promise<void>(resolve => (failRequests = resolve));
  await page.route('**/{rewards/tiers,rewards/transactions*,offers}', route =>
    failure.then(() => route.fulfill(serverError)),
  );
  await app.open();
  await signInNewMember(app, server);

  await app.navigate('Tiers');
  await captureScreen('rewards-tiers-loading');
  failRequests();
  await expect(page.getByText('We couldn’t load the tiers')).toBeVisible();
  await captureScreen('rewards-tiers-error');

  await app.navigate('Tabs', { screen: 'Rewards' });
  await page.getByText('We couldn’t load your offers.').scrollIntoViewIfNeeded();
  await captureScreen('rewards-offers-error');

  await app.navigate('PointsHistory');
  await expect(page.getByText('We couldn’t load your history')).toBeVisible();
  await captureScreen('rewards-history-error');

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No points yet')).toBeVisible();
  await captureScreen('rewards-history-empty');
});
