import { describe, expect, it } from 'vitest';
import { getProfile, requestSignUpCode, signIn } from '../../test/auth-requests.js';
import { createMember } from '../../test/create-member.js';
import { createTestContext } from '../../test/test-context.js';
import { deleteExpiredCredentialsJob } from './auth.jobs.js';
import { emailCodes, memberSessions } from './auth.table.js';

function refreshSession(api, { refreshToken }) {
  return api.post('/auth/refresh').send({ refreshToken });
}

describe('POST /auth/login', () => {
  it('ignores the case and surrounding spaces of the email', async () => {
    const { api, context } = await createTestContext();
    const { password } = await createMember(context, { email: 'sam@example.com' });

    const response = await signIn(api, { email: ' Sam@Example.com ', password });

    expect(response.body.user.email).toBe('sam@example.com');
  });

  it('answers alike for a wrong password and an unknown email', async () => {
    const { api, context } = await createTestContext();
    const { email } = await createMember(context);

    const wrongPassword = await signIn(api, { email, password: 'not the password' });
    const unknownEmail = await signIn(api, { email: 'x@example.com', password: 'any password' });

    expect(wrongPassword.body).toMatchObject({ status: 401, code: 'invalid_credentials' });
    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('accepts twenty concurrent sign-ins to one account', async () => {
    const { api, context } = await createTestContext();
    const member = await createMember(context);

    const responses = await Promise.all(Array.from({ length: 20 }, () => signIn(api, member)));

    expect(responses.map(response => response.status)).toEqual(Array(20).fill(200));
  });

  describe('after twenty wrong passwords', () => {
    async function createLimitedMember() {
      const testContext = await createTestContext();
      const member = await createMember(testContext.context);
      const credentials = { email: member.email, password: 'not the password' };
      await Promise.all(Array.from({ length: 20 }, () => signIn(testContext.api, credentials)));
      return { ...testContext, member };
    }

    it('refuses the account in another server process too', async () => {
      const { context, member } = await createLimitedMember();
      const environment = { DATABASE_URL: context.config.DATABASE_URL };
      const otherProcess = await createTestContext({ environment });

      const response = await signIn(otherProcess.api, member);

      expect(response.status).toBe(429);
      expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
    });

    it('still signs in another member from the same IP address', async () => {
      const { api, context } = await createLimitedMember();

      expect((await signIn(api, await createMember(context))).status).toBe(200);
    });
  });
});

describe('an access token', () => {
  it.each([
    [14, 200],
    [15, 401],
  ])('that is %i minutes old gets %i', async (ageMinutes, expectedStatus) => {
    const { api, clock, context } = await createTestContext();
    const member = await createMember(context);

    clock.advanceMinutes(ageMinutes);

    expect((await getProfile(api, member)).status).toBe(expectedStatus);
  });
});

describe('POST /auth/refresh', () => {
  it('returns a new refresh token and a valid access token', async () => {
    const { api, clock, context } = await createTestContext();
    const member = await createMember(context);
    clock.advanceMinutes(60);

    const { body: session } = await refreshSession(api, member);

    expect(session.refreshToken).not.toBe(member.refreshToken);
    expect((await getProfile(api, session)).status).toBe(200);
  });

  it('returns the same refresh token to a retry after 30 seconds', async () => {
    const { api, clock, context } = await createTestContext();
    const member = await createMember(context);
    const { body: firstSession } = await refreshSession(api, member).expect(200);

    clock.set('2027-01-12T09:41:30+13:00');
    const { body: retriedSession } = await refreshSession(api, member);

    expect(retriedSession.refreshToken).toBe(firstSession.refreshToken);
  });

  it('revokes the session when a token is reused after 31 seconds', async () => {
    const { api, clock, context } = await createTestContext();
    const member = await createMember(context);
    const { body: session } = await refreshSession(api, member).expect(200);

    clock.set('2027-01-12T09:41:31+13:00');
    await refreshSession(api, member).expect(401);

    expect((await getProfile(api, session)).status).toBe(401);
    expect((await refreshSession(api, session)).status).toBe(401);
  });

  it.each([
    ['2028-01-12T09:41:00+13:00', 200],
    ['2028-03-12T09:41:00+13:00', 401],
  ])('answers a session that was idle until %s with %i', async (now, expectedStatus) => {
    const { api, clock, context } = await createTestContext();
    const member = await createMember(context);

    clock.set(now);

    expect((await refreshSession(api, member)).status).toBe(expectedStatus);
  });
});

describe('POST /auth/logout', () => {
  it('rejects the access token on the next request', async () => {
    const { api, context } = await createTestContext();
    const member = await createMember(context);

    await api.post('/auth/logout').send({ refreshToken: member.refreshToken }).expect(204);

    expect((await getProfile(api, member)).status).toBe(401);
  });

  it("keeps the member's other device signed in", async () => {
    const { api, context } = await createTestContext();
    const member = await createMember(context);
    const { body: otherSession } = await signIn(api, member);

    await api.post('/auth/logout').send({ refreshToken: member.refreshToken }).expect(204);

    expect((await getProfile(api, otherSession)).status).toBe(200);
  });
});

describe('deleteExpiredCredentialsJob', () => {
  it('deletes an expired session and keeps a current one', async () => {
    const { clock, context } = await createTestContext();
    await createMember(context);
    clock.set('2028-03-12T09:41:00+13:00');
    const currentMember = await createMember(context);

    await deleteExpiredCredentialsJob.run(context);

    const sessions = await context.database.select().from(memberSessions);
    expect(sessions.map(session => session.userId)).toEqual([currentMember.id]);
  });

  it('deletes an abandoned sign-up and keeps a recent one', async () => {
    const testContext = await createTestContext();
    await requestSignUpCode(testContext, { email: 'old@example.com' });
    testContext.clock.set('2027-01-14T09:41:00+13:00');
    await requestSignUpCode(testContext, { email: 'new@example.com' });

    await deleteExpiredCredentialsJob.run(testContext.context);

    const codes = await testContext.context.database.select().from(emailCodes);
    expect(codes.map(code => code.email)).toEqual(['new@example.com']);
  });
});
