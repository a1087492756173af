import { describe, expect, it } from 'vitest';
import {
  getProfile,
  requestResetCode,
  requestSignUpCode,
  signIn,
} from '../../test/auth-requests.js';
import { createMember } from '../../test/create-member.js';
import { createTestContext } from '../../test/test-context.js';
import { hashPassword, verifyPassword } from './password-hash.service.js';

const NEW_PASSWORD = 'a brand new password';

function confirmReset(api, email, code) {
  return api.post('/auth/password-reset/confirm').send({ email, code, password: NEW_PASSWORD });
}

function changePassword(api, member, currentPassword) {
  return api
    .put('/me/password')
    .set(member.headers)
    .send({ currentPassword, newPassword: NEW_PASSWORD });
}

describe('password reset', () => {
  async function createMemberWithResetCode() {
    const testContext = await createTestContext();
    const member = await createMember(testContext.context);
    return { ...testContext, member, code: await requestResetCode(testContext, member.email) };
  }

  it('answers 202 and sends nothing for an unknown email', async () => {
    const { api, runDueJobs, sentMails } = await createTestContext();

    await api.post('/auth/password-reset').send({ email: 'nobody@example.com' }).expect(202);
    await runDueJobs();

    expect(sentMails).toEqual([]);
  });

  it('replaces the password', async () => {
    const { api, member, code } = await createMemberWithResetCode();

    await confirmReset(api, member.email, code).expect(200);

    expect((await signIn(api, member)).status).toBe(401);
    expect((await signIn(api, { email: member.email, password: NEW_PASSWORD })).status).toBe(200);
  });

  it('revokes every earlier session', async () => {
    const { api, member, code } = await createMemberWithResetCode();

    const { body: newSession } = await confirmReset(api, member.email, code);

    expect((await getProfile(api, member)).status).toBe(401);
    expect((await getProfile(api, newSession)).status).toBe(200);
  });

  it('rejects a code that was already used', async () => {
    const { api, member, code } = await createMemberWithResetCode();
    await confirmReset(api, member.email, code).expect(200);

    expect((await confirmReset(api, member.email, code)).body.code).toBe('invalid_code');
  });

  it("rejects another member's code", async () => {
    const { api, context, code } = await createMemberWithResetCode();
    const otherMember = await createMember(context);

    expect((await confirmReset(api, otherMember.email, code)).body.code).toBe('invalid_code');
  });

  it('rejects a sign-up code', async () => {
    const testContext = await createTestContext();
    const code = await requestSignUpCode(testContext);
    await createMember(testContext.context, { email: 'sam@example.com' });

    const response = await confirmReset(testContext.api, 'sam@example.com', code);

    expect(response.body.code).toBe('invalid_code');
  });
});

describe('PUT /me/password', () => {
  it('replaces the password', async () => {
    const { api, context } = await createTestContext();
    const member = await createMember(context);

    await changePassword(api, member, member.password).expect(204);

    expect((await signIn(api, { email: member.email, password: NEW_PASSWORD })).status).toBe(200);
  });

  it("revokes every session except the caller's", async () => {
    const { api, context } = await createTestContext();
    const member = await createMember(context);
    const { body: otherSession } = await signIn(api, member);

    await changePassword(api, member, member.password).expect(204);

    expect((await getProfile(api, member)).status).toBe(200);
    expect((await getProfile(api, otherSession)).status).toBe(401);
  });

  it('emails the member about the change', async () => {
    const { api, context, runDueJobs, sentMails } = await createTestContext();
    const member = await createMember(context);

    await changePassword(api, member, member.password).expect(204);
    await runDueJobs();

    expect(sentMails).toMatchObject([
      { to: member.email, subject: 'Your Godwit password was changed' },
    ]);
  });

  it('answers a wrong current password with 403 and a field error', async () => {
    const { api, context } = await createTestContext();

    const response = await changePassword(api, await createMember(context), 'not the password');

    expect(response.body).toMatchObject({ status: 403, errors: [{ field: 'currentPassword' }] });
  });
});

describe('verifyPassword', () => {
  it('matches a macron that was typed as a combining character', async () => {
    const passwordHash = await hashPassword('T\u0101maki Makaurau');

    expect(await verifyPassword(passwordHash, 'Ta\u0304maki Makaurau')).toBe(true);
  });
});
