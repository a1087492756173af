import { expect, test } from './fixtures';
import {
  createMember,
  fillField,
  readEmailCode,
  signInMember,
  signInNewMember,
  submitSignInForm,
  waitForMail,
} from './support/accounts';
import { pressExactButton } from './support/buttons';
import { NZ101_ID } from './support/journeys';

test('sign-up completes with the code from the SMTP inbox', async ({ app, page, server }) => {
  await app.open();
  await pressExactButton(app.page, 'Profile');
  await pressExactButton(app.page, 'Create account');
  await fillField(app, 'Name', "Mānia O'Connor");
  await fillField(app, 'Email', ' Mania@Example.com ');
  await fillField(app, 'Password', 'kuaka over the harbour');
  await pressExactButton(app.page, 'Email me a code');

  const code = await readEmailCode(server, 'mania@example.com', 'Your Godwit sign-up code');
  await fillField(app, '6-digit code', code);

  await expect(page.getByText("Mānia O'Connor", { exact: true })).toBeVisible();
  await expect(page.getByText('mania@example.com', { exact: true })).toBeVisible();
});

test('a password reset completes with the code from the SMTP inbox', async ({
  app,
  page,
  server,
}) => {
  const { email } = await createMember(server);
  await app.open();
  await pressExactButton(app.page, 'Profile');
  await pressExactButton(app.page, 'Sign in');
  await pressExactButton(app.page, 'Forgot password?');
  await fillField(app, 'Email', email);
  await pressExactButton(app.page, 'Email me a code');

  const code = await readEmailCode(server, email, 'Your Godwit password reset code');
  await fillField(app, '6-digit code', code);
  await fillField(app, 'New password', 'a brand new password');
  await pressExactButton(app.page, 'Save and sign in');

  await expect(page.getByText(email, { exact: true })).toBeVisible();
  const login = await server.api.post('/auth/login', { email, password: 'a brand new password' });
  expect(login.status).toBe(200);
});

test('sign-in ignores the case and surrounding spaces of the email', async ({
  app,
  page,
  server,
}) => {
  const { email, password } = await createMember(server);
  await app.open();
  await pressExactButton(app.page, 'Profile');
  await pressExactButton(app.page, 'Sign in');

  await submitSignInForm(app, { email: ` ${email.toUpperCase()} `, password });

  await expect(page.getByText(email, { exact: true })).toBeVisible();
});

test('a member saves an overseas number after the access token has expired', async ({
  app,
  page,
  server,
}) => {
  await app.open();
  await signInNewMember(app, server);
  await app.setTime('2027-01-12T11:00:00+13:00');
  await app.restart();

  await pressExactButton(app.page, 'Profile');
  await pressExactButton(app.page, /Contact details/);
  await fillField(app, 'Phone (optional)', '+44 (0)20 7946 0958');
  await pressExactButton(app.page, 'Save');

  await expect(page.getByRole('button', { name: /\+44 \(0\)20 7946 0958/ })).toBeVisible();
});

test('deleting the account signs out the other phone', async ({ app, secondApp, server }) => {
  await app.open();
  await secondApp.open();
  const { email, password } = await signInNewMember(app, server);
  await signInMember(secondApp, server, { email, password });

  await app.navigate('DeleteAccount');
  await pressExactButton(app.page, 'Delete my account');
  await fillField(app, 'Password', password);
  await pressExactButton(app.page, 'Delete account');
  await expect(app.page.getByText('Your account has been deleted')).toBeVisible();
  await secondApp.restart();

  await expect(secondApp.page.getByRole('dialog', { name: /been signed out/ })).toBeVisible();
});

test('a follower is emailed when the feed cancels the flight', async ({ server }) => {
  const credentials = await createMember(server);
  const { data: session } = await server.api.post('/auth/login', credentials);
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  await server.api.put(`/follows/${NZ101_ID}`, {}, { headers });

  await server.api.patch(`/dev/flights/${NZ101_ID}`, { status: 'cancelled' });

  const mail = await waitForMail(server, credentials.email, 'NZ101 to Sydney is cancelled');
  expect(mail.text).toContain('Contact Air New Zealand before you come to the airport.');
});
