import { describe, expect, it } from 'vitest';
import {
  createAdminClient,
  createAdminContext,
  createStaff,
  getInputValue,
  getPageText,
  STAFF_PASSWORD,
} from '../../../test/admin-client.js';
import { createMember } from '../../../test/create-member.js';
import { createTestContext } from '../../../test/test-context.js';

const CREDENTIALS = { email: 'aroha@example.com', password: STAFF_PASSWORD };

async function createSignInContext() {
  const testContext = await createTestContext();
  await createStaff(testContext.context, { email: CREDENTIALS.email });
  return { ...testContext, client: await createAdminClient(testContext) };
}

describe('sign-in', () => {
  it('ignores the case and spacing of the email', async () => {
    const { client } = await createSignInContext();

    await client.post('/sign-in', { ...CREDENTIALS, email: ' Aroha@Example.com ' });

    await client.get('/overview').expect(200);
  });

  it('returns to the page that was requested', async () => {
    const { client } = await createSignInContext();
    const { headers } = await client.get('/valet?date=2027-01-20');

    const response = await client.post(headers.location.replace('/admin', ''), CREDENTIALS);

    expect(response.headers.location).toBe('/admin/valet?date=2027-01-20');
  });

  it('ignores a return path on another origin', async () => {
    const { client } = await createSignInContext();

    const response = await client.post('/sign-in?next=//example.com', CREDENTIALS);

    expect(response.headers.location).toBe('/admin/');
  });

  it('explains a wrong password', async () => {
    const { client } = await createSignInContext();

    const response = await client.post('/sign-in', { ...CREDENTIALS, password: 'wrong' });

    expect(getPageText(response)).toContain('do not match a staff account');
  });

  it('keeps only the email after a wrong password', async () => {
    const { client } = await createSignInContext();

    const response = await client.post('/sign-in', { ...CREDENTIALS, password: 'wrong' });

    expect(getInputValue(response, 'email')).toBe('aroha@example.com');
    expect(getInputValue(response, 'password')).toBe('');
  });

  it("refuses a member's credentials", async () => {
    const { client, context } = await createSignInContext();
    const { email, password } = await createMember(context);

    await client.post('/sign-in', { email, password }).expect(401);
  });

  it('refuses a form without a CSRF token', async () => {
    const { client } = await createSignInContext();

    await client.post('/sign-in', { ...CREDENTIALS, csrfToken: '' }).expect(403);
  });

  it('refuses the correct password after 10 wrong ones', async () => {
    const { client } = await createSignInContext();
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await client.post('/sign-in', { ...CREDENTIALS, password: 'wrong' }).expect(401);
    }

    const response = await client.post('/sign-in', CREDENTIALS).expect(429);

    expect(getPageText(response)).toContain('Too many attempts');
  });

  it('does not sign in the session id that was used before', async () => {
    const { api } = await createSignInContext();
    const page = await api.get('/admin/sign-in');
    const cookie = page.headers['set-cookie'];
    const form = { ...CREDENTIALS, csrfToken: getInputValue(page, 'csrfToken') };

    await api.post('/admin/sign-in').set('Cookie', cookie).type('form').send(form).expect(303);

    await api.get('/admin/overview').set('Cookie', cookie).expect(303);
  });
});

describe('a session', () => {
  it('ends at sign-out', async () => {
    const { operator } = await createAdminContext();

    await operator.post('/sign-out');

    await operator.get('/overview').expect(303);
  });

  it('survives a sign-out request without a CSRF token', async () => {
    const { operator } = await createAdminContext();

    await operator.post('/sign-out', { csrfToken: '' }).expect(403);

    await operator.get('/overview').expect(200);
  });

  it('ends 12 hours after sign-in', async () => {
    const { operator, clock } = await createAdminContext();

    clock.advanceMinutes(12 * 60);

    await operator.get('/overview').expect(303);
  });

  it('says that a form sent after it ended was not saved', async () => {
    const { operator, clock } = await createAdminContext();
    clock.advanceMinutes(12 * 60);

    const response = await operator.post('/screening', { terminal: 'I', waitMin: 20 }).redirects(1);

    expect(getPageText(response)).toContain('that change was not saved');
  });
});

describe('with the release dependencies', () => {
  const releaseOptions = { allowsInsecureCookies: undefined, environment: { TRUST_PROXY: '1' } };

  it('sets an HttpOnly, Secure and SameSite cookie', async () => {
    const { api } = await createTestContext(releaseOptions);

    const response = await api.get('/admin/sign-in').set('X-Forwarded-Proto', 'https');

    expect(response.headers['set-cookie'][0]).toMatch(/; HttpOnly; Secure; SameSite=Lax$/);
  });

  it('explains that plain HTTP cannot be used', async () => {
    const { api } = await createTestContext(releaseOptions);

    const response = await api.get('/admin/sign-in').expect(403);

    expect(getPageText(response)).toContain('The admin needs a secure connection');
  });
});
