export const SIGN_UP_REQUEST = {
  email: 'sam@example.com',
  password: 'a long sign-up password',
  name: 'Sam Taylor',
};

/** Delivers queued mail and returns the six-digit code in the latest one. */
export async function readLatestCode({ runDueJobs, sentMails }) {
  await runDueJobs();
  return /^\d{6}$/m.exec(sentMails.at(-1).text)[0];
}

export async function requestSignUpCode(testContext, overrides = {}) {
  await testContext.api
    .post('/auth/signup')
    .send({ ...SIGN_UP_REQUEST, ...overrides })
    .expect(202);
  return readLatestCode(testContext);
}

export async function requestResetCode(testContext, email) {
  await testContext.api.post('/auth/password-reset').send({ email }).expect(202);
  return readLatestCode(testContext);
}

export function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

export function signIn(api, { email, password }) {
  return api.post('/auth/login').send({ email, password });
}

export function getProfile(api, { accessToken }) {
  return api.get('/me').auth(accessToken, { type: 'bearer' });
}
