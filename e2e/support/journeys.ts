import { expect, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';

export const NZ101_ID = 'NZ101-2027-01-12-departure';
export const FJ413_ID = 'FJ413-2027-01-12-arrival';

export async function chooseStartAddress(page: Page, address = '12 Queen Street'): Promise<void> {
  await page.getByRole('textbox', { name: 'Start address' }).fill(address);
  await page.getByRole('group', { name: 'Matching addresses' }).getByRole('button').first().click();
}

/** Saves a journey from 12 Queen Street with the default settings, and leaves Journey open. */
export async function planJourney(
  app: AppDriver,
  { flightId = NZ101_ID, hasCheckedBag = false } = {},
): Promise<void> {
  const { page } = app;
  await app.navigate('JourneySetup', { flightId });
  await chooseStartAddress(page);
  if (flightId.endsWith('departure')) {
    await page.getByRole('radio', { name: hasCheckedBag ? 'Yes' : 'No', exact: true }).click();
  }
  await page.getByRole('button', { name: /^Save (journey|pick-up)/ }).click();
  await expect(page.getByRole('group', { name: 'Your steps' })).toBeVisible();
}

/** A row's name is "<title>, <time>, <duration>, <source>". */
export function getStepRow(page: Page, title: string) {
  return page.getByRole('button', { name: new RegExp(`^${title}, `) });
}

export async function editStepMinutes(page: Page, title: string, minutes: number): Promise<void> {
  await getStepRow(page, title).click();
  await page.getByRole('textbox', { name: 'Minutes' }).fill(String(minutes));
  await page.getByRole('button', { name: 'Save minutes' }).click();
  await expect(getStepRow(page, title)).toHaveAccessibleName(new RegExp(`, ${minutes} min, `));
}
