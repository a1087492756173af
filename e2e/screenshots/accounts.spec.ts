import { randomUUID } from 'node:crypto';
import type { Route } from '@playwright/test';

import { expect, test } from '../fixtures';
import { fillField, signInMember, signInNewMember, submitSignInForm } from '../support/accounts';
import { pressExactButton } from '../support/buttons';
import { NZ101_ID } from '../support/journeys';
import { createPaidBooking } from '../support/parking';

async function getSeededLogin(server, tier) {
  const { accounts } = (await server.api.get('/dev/accounts')).data;
  const { email, password } = accounts.find(account => account.tier === tier);
  return { email, password };
}

test('sign-in', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.navigate('Profile');
  await captureScreen('profile-guest');

  await pressExactButton(app.page, /Appearance/);
  await captureScreen('profile-appearance');
  await page.getByRole('radio', { name: /Match this phone/ }).click();

  await pressExactButton(app.page, /About Godwit/);
  await captureScreen('profile-about');
  await pressExactButton(app.page, 'Back');

  await pressExactButton(app.page, /Notifications/);
  await pressExactButton(app.page, /Email alerts/);
  await captureScreen('auth-sheet');

  await pressExactButton(app.page, 'Sign in');
  await captureScreen('auth-sign-in');

  await submitSignInForm(app, { email: 'sam@example.com', password: 'not the password' });
  await expect(page.getByText(/don’t match/)).toBeVisible();
  await captureScreen('auth-sign-in-error');

  await pressExactButton(app.page, 'Forgot password?');
  await captureScreen('auth-forgot-password');

  await pressExactButton(app.page, 'Email me a code');
  await fillField(app, '6-digit code', '4829');
  await captureScreen('auth-reset-password');
});

test('sign-up', async ({ app, page, captureScreen }) => {
  await app.open();
  await app.navigate('Auth', { screen: 'SignUp' });
  await captureScreen('auth-sign-up');

  await fillField(app, 'Name', 'Mānia Te Rangi');
  await fillField(app, 'Email', 'mania@example');
  await fillField(app, 'Password', 'kuaka');
  await pressExactButton(app.page, 'Email me a code');
  await expect(page.getByText('Use at least 10 characters.')).toBeVisible();
  await captureScreen('auth-sign-up-errors');

  await fillField(app, 'Email', 'mania@example.com');
  await fillField(app, 'Password', 'kuaka over the harbour');
  await pressExactButton(app.page, 'Email me a code');
  await fillField(app, '6-digit code', '482');
  await captureScreen('auth-code');

  await fillField(app, '6-digit code', '482913');
  await expect(page.getByText(/That code is wrong/)).toBeVisible();
  await captureScreen('auth-code-error');
});

test('member profile', async ({ app, page, server, captureScreen }) => {
  await app.open();
  await signInMember(app, server, await getSeededLogin(server, 'Platinum'));
  await app.navigate('Profile');
  await captureScreen('profile-member');

  await pressExactButton(app.page, /Contact details/);
  await captureScreen('profile-contact');
  await fillField(app, 'Phone (optional)', '021');
  await pressExactButton(app.page, 'Save');
  await expect(page.getByText(/Enter a phone number like/)).toBeVisible();
  await pressExactButton(app.page, 'Back');
  await captureScreen('profile-contact-discard');
  await pressExactButton(app.page, 'Discard');

  await pressExactButton(app.page, /Change password/);
  await captureScreen('profile-change-password');
  await pressExactButton(app.page, 'Back');

  await pressExactButton(app.page, /Saved plates/);
  await pressExactButton(app.page, 'Remove GODWIT');
  await captureScreen('profile-plates-remove');
  await pressExactButton(app.page, 'Remove plate');
  await expect(page.getByText('No saved plates')).toBeVisible();
  await captureScreen('profile-plates-empty');

  await pressExactButton(app.page, /Add a plate/);
  await captureScreen('profile-plates-add');
  await fillField(app, 'Licence plate', 'KUAKA 2027');
  await pressExactButton(app.page, 'Save plate');
  await expect(page.getByText(/A plate has 1 to 7/)).toBeVisible();
  await captureScreen('profile-plates-add-error');
  await fillField(app, 'Licence plate', 'kwi 482');
  await pressExactButton(app.page, 'Save plate');
  await expect(page.getByRole('button', { name: 'Remove KWI482' })).toBeVisible();
  await captureScreen('profile-plates');
});

test('sign-out', async ({ app, page, server, captureScreen }) => {
  await app.open();
  const member = await signInNewMember(app, server);
  await app.navigate('Profile');
  await pressExactButton(app.page, /Sign out/);
  await captureScreen('profile-sign-out');
  await pressExactButton(app.page, 'Stay signed in');

  await page.route(`**/follows/${NZ101_ID}`, route => route.fulfill({ status: 503 }));
  await app.navigate('FlightDetail', { flightId: NZ101_ID });
  await page.getByRole('switch', { name: /Follow/ }).click();
  await pressExactButton(app.page, 'Back');
  await page.getByText(/waiting to sync/).waitFor();
  await page.getByText(member.user.name, { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen('profile-unsynced');
  await pressExactButton(app.page, /Sign out/);
  await captureScreen('profile-sign-out-unsynced');

  await server.api.delete('/me', { headers: member.headers, data: { password: member.password } });
  await app.restart();
  await expect(page.getByRole('dialog', { name: /been signed out/ })).toBeVisible();
  await captureScreen('auth-session-ended');
});

test('account deletion', async ({ app, page, server, captureScreen }) => {
  await app.open();
  const { headers } = await signInNewMember(app, server, { pointsBalance: 4500, tierPoints: 5200 });
  await createPaidBooking(
    server,
    { headers },
    { entryAt: '2027-01-12T12:00:00+13:00', exitAt: '2027-01-15T10:30:00+13:00' },
  );
  await createPaidBooking(
    server,
    { headers },
    { entryAt: '2027-02-05T06:00:00+13:00', exitAt: '2027-02-09T18:00:00+13:00' },
  );
  await server.api.put(`/follows/${NZ101_ID}`, {}, { headers });
  await server.api.post(
    '/vouchers/convert',
    { valueCents: 2000 },
    { headers: { ...headers, 'Idempotency-Key': randomUUID() } },
  );
  await app.setTime('2027-01-12T12:30:00+13:00');

  const previewRoute = new Promise<Route>(resolve => page.route('**/me/deletion-preview', resolve));
  await app.navigate('DeleteAccount');
  await captureScreen('profile-delete-loading');
  await (await previewRoute).fulfill({ status: 503 });
  await expect(page.getByText('We couldn’t check your account')).toBeVisible();
  await captureScreen('profile-delete-error');

  await page.unroute('**/me/deletion-preview');
  await pressExactButton(app.page, /Retry/);
  await expect(page.getByText('Total refund')).toBeVisible();
  await captureScreen('profile-delete');

  await pressExactButton(app.page, 'Delete my account');
  await fillField(app, 'Password', 'not the password');
  await pressExactButton(app.page, 'Delete account');
  await expect(page.getByText(/your current password/)).toBeVisible();
  await captureScreen('profile-delete-confirm');
});
