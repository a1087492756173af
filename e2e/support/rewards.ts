import type { Page } from '@playwright/test';
import pg from 'pg';

import type { AppDriver } from './AppDriver';
import type { TestServer } from './TestServer';

/** Changes data as staff would, without signing in to the admin. */
export async function runSql(server: TestServer, statement: string): Promise<void> {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Starts on Rewards, and leaves the new voucher's sheet open. */
export async function convertPointsToVoucher(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Convert points' }).click();
  await page.getByRole('button', { name: 'Convert to a $20 voucher' }).click();
  await page.getByRole('button', { name: 'Convert 2,000 points' }).click();
}

export async function openOutlet(app: AppDriver, name: string): Promise<void> {
  await app.navigate('Tabs', { screen: 'Explore' });
  await app.page.getByRole('searchbox', { name: 'Search outlets' }).fill(name);
  await app.page.getByRole('button', { name: new RegExp(`^${name}, `) }).click();
}

export async function followFlight(app: AppDriver, flightId: string): Promise<void> {
  await app.navigate('FlightDetail', { flightId });
  await app.page.getByRole('switch', { name: /^Follow/ }).click();
  await app.page.getByRole('button', { name: 'Back' }).click();
}
