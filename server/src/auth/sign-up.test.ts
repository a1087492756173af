import { describe, expect, it } from 'vitest';
import {
  createWrongCode,
  getProfile,
  requestSignUpCode,
  SIGN_UP_REQUEST,
  signIn,
} from '../../test/auth-requests.js';
import { createMember } from '../../test/create-member.js';
import { dumpDatabase } from '../../test/dump-database.js';
import { createTestContext } from '../../test/test-context.js';

function verifyCode(api, code) {
  return api.post('/auth/verify').send({ email: 'sam@example.com', code });
}

describe('POST /auth/signup', () => {
  it('creates no account before the code is entered', async () => {
    const testContext = await createTestContext();
    await requestSignUpCode(testContext);

    const response = await signIn(testContext.api, SIGN_UP_REQUEST);

    expect(response.status).toBe(401);
  });

  it('answers alike for a registered and an unknown email', async () => {
    const { api, context } = await createTestContext();
    const { email } = await createMember(context);

    const registered = await api.post('/auth/signup').send({ ...SIGN_UP_REQUEST, email });
    const unknown = await api.post('/auth/signup').send(SIGN_UP_REQUEST);

    expect([registered.status, registered.text]).toEqual([202, '']);
    expect([unknown.status, unknown.text]).toEqual([202, '']);
  });

  it('emails a registered address a notice in place of a code', async () => {
    const { api, context, runDueJobs, sentMails } = await createTestContext();
    const { email } = await createMember(context);

    await api.post('/auth/signup').send({ ...SIGN_UP_REQUEST, email });
    await runDueJobs();

    expect(sentMails.map(mail => mail.subject)).toEqual(['You already have a Godwit account']);
  });

  it('names each invalid field', async () => {
    const { api } = await createTestContext();

    const response = await api
      .post('/auth/signup')
      .send({ email: 'sam@', password: '123456789', name: ' ' });

    expect(response.body.errors).toEqual([
      { field: 'email', message: 'Enter an email address like name@example.com.' },
      { field: 'password', message: 'Use at least 10 characters.' },
      { field: 'name', message: 'Enter your name.' },
    ]);
  });

  it('refuses a sixth code for one address within an hour', async () => {
    const { api } = await createTestContext();
    for (let count = 0; count < 5; count += 1) {
      await api.post('/auth/signup').send(SIGN_UP_REQUEST).expect(202);
    }

    const response = await api.post('/auth/signup').send(SIGN_UP_REQUEST);

    expect(response.status).toBe(429);
  });

  it('stores no code while the mail is waiting for a retry', async () => {
    const attemptedMails = [];
    const sendMail = async mail => {
      attemptedMails.push(mail);
      throw new Error('SMTP is unavailable');
    };
    const testContext = await createTestContext({ mailTransport: { sendMail, close() {} } });

    const code = await requestSignUpCode({ ...testContext, sentMails: attemptedMails });

    const dump = await dumpDatabase(testContext.context);
    expect(dump).toContain('SMTP is unavailable');
    expect(dump).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});

describe('POST /auth/verify', () => {
  it('creates a Base member and starts a session', async () => {
    const testContext = await createTestContext();
    const code = await requestSignUpCode(testContext, { name: " Mānia  O'Connor-Tāne " });

    const { body: session } = await verifyCode(testContext.api, code);

    expect((await getProfile(testContext.api, session)).body).toMatchObject({
      email: 'sam@example.com',
      name: "Mānia O'Connor-Tāne",
      tier: 'Base',
      pointsBalance: 0,
      memberNumber: expect.stringMatching(/^\d{8}$/),
    });
  });

  it('accepts a code once among concurrent requests', async () => {
    const testContext = await createTestContext();
    const code = await requestSignUpCode(testContext);

    const responses = await Promise.all([1, 2, 3].map(() => verifyCode(testContext.api, code)));

    expect(responses.map(response => response.status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [14, 200],
    [15, 400],
  ])('answers a code that is %i minutes old with %i', async (ageMinutes, expectedStatus) => {
    const testContext = await createTestContext();
    const code = await requestSignUpCode(testContext);

    testContext.clock.advanceMinutes(ageMinutes);

    expect((await verifyCode(testContext.api, code)).status).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('answers the right code after %i wrong ones with %i', async (wrongCount, expectedStatus) => {
    const testContext = await createTestContext();
    const code = await requestSignUpCode(testContext);

    for (let count = 0; count < wrongCount; count += 1) {
      await verifyCode(testContext.api, createWrongCode(code)).expect(400);
    }

    expect((await verifyCode(testContext.api, code)).status).toBe(expectedStatus);
  });

  it('activates only the password that was submitted with the code', async () => {
    const testContext = await createTestContext();
    const laterRequest = { ...SIGN_UP_REQUEST, password: 'another long password' };
    const code = await requestSignUpCode(testContext);
    await requestSignUpCode(testContext, laterRequest);

    await verifyCode(testContext.api, code).expect(200);

    expect((await signIn(testContext.api, SIGN_UP_REQUEST)).status).toBe(200);
    expect((await signIn(testContext.api, laterRequest)).status).toBe(401);
  });

  it('leaves no password, code or token in the logs or the database', async () => {
    const testContext = await createTestContext();
    const code = await requestSignUpCode(testContext);
    const { body: session } = await verifyCode(testContext.api, code);
    await getProfile(testContext.api, session).expect(200);
    await signIn(testContext.api, SIGN_UP_REQUEST).expect(200);

    const output = testContext.logLines.join('') + (await dumpDatabase(testContext.context));

    expect(output).toContain('$argon2id$');
    expect(output).not.toContain(SIGN_UP_REQUEST.password);
    expect(output).not.toContain(`"${code}"`);
    expect(output).not.toContain(session.accessToken);
    expect(output).not.toContain(session.refreshToken);
  });
});
