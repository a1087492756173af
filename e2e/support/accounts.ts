import { expect } from '@playwright/test';

import type { Credentials, Session } from '../../src/api/generated';
import type { AppDriver } from './AppDriver';
import type { TestServer } from './TestServer';

interface MemberPoints {
  pointsBalance?: number;
  tierPoints?: number;
}

/** Creates a verified member named Sam Taylor. */
export async function createMember(
  server: TestServer,
  points: MemberPoints = {},
): Promise<Credentials> {
  return (await server.api.post<Credentials>('/dev/members', points)).data;
}

/** Signs the open app in without the form. `headers` authenticates the test's own API calls. */
export async function signInMember(app: AppDriver, server: TestServer, credentials: Credentials) {
  const { data: session } = await server.api.post<Session>('/auth/login', credentials);
  await app.page.evaluate(async ({ user, ...tokens }) => {
    const { services, store } = window.godwitPreview.runtime;
    await services.tokenStorage.save(tokens);
    store.dispatch({ type: 'session/signedIn', payload: user });
  }, session);
  const headers = { Authorization: `Bearer ${session.accessToken}` };
  return { ...credentials, user: session.user, headers };
}

export async function signInNewMember(app: AppDriver, server: TestServer, points?: MemberPoints) {
  return signInMember(app, server, await createMember(server, points));
}

/** Completes the sign-in screen, which must be open. */
export async function submitSignInForm({ page }: AppDriver, { email, password }: Credentials) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Password', { exact: true }).press('Enter');
}

export interface InboxMail {
  subject: string;
  text: string;
  html: string;
  to: { address: string }[];
}

/** Waits for the SMTP inbox to hold a mail to `address` with `subject`, and returns the latest. */
export async function waitForMail(
  server: TestServer,
  address: string,
  subject: string,
): Promise<InboxMail> {
  async function findMail() {
    const { data: mails } = await server.api.get<InboxMail[]>(`${server.mailInboxUrl}/email`);
    return mails.filter(mail => mail.to[0].address === address && mail.subject === subject).pop();
  }
  await expect.poll(findMail, { message: `Mail "${subject}" to ${address}` }).toBeDefined();
  return findMail();
}

export async function readEmailCode(server: TestServer, address: string, subject: string) {
  const { text } = await waitForMail(server, address, subject);
  return /^\d{6}$/m.exec(text)[0];
}

export function fillField({ page }: AppDriver, label: string, value: string): Promise<void> {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(value);
}
