import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

import type { Session, Voucher } from '../../src/api/generated';
import { createMember } from './accounts';
import type { TestServer } from './TestServer';

const STAFF_PASSWORD = 'godwit-dev-password';

type Headers = Record<string, string>;

export async function signInStaff(page: Page, server: TestServer, role: 'operator' | 'retailer') {
  await page.goto(`${server.url}/admin`);
  await page.getByLabel('Email').fill(`${role}@example.com`);
  await page.getByLabel('Password').fill(STAFF_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page).not.toHaveURL(/sign-in/);
}

/** Creates a member who uses only the API. */
export async function createApiMember(server: TestServer, pointsBalance = 0) {
  const credentials = await createMember(server, { pointsBalance, tierPoints: pointsBalance });
  const { data: session } = await server.api.post<Session>('/auth/login', credentials);
  return { user: session.user, headers: { Authorization: `Bearer ${session.accessToken}` } };
}

export async function issueVoucher(server: TestServer, headers: Headers): Promise<Voucher> {
  const options = { headers: { ...headers, 'Idempotency-Key': randomUUID() } };
  return (await server.api.post('/vouchers/convert', { valueCents: 2000 }, options)).data;
}
