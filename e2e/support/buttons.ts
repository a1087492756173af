import type { Page } from '@playwright/test';

// A sheet or modal screen is last in the document, so the last match is the one on top.

/** Presses the button whose accessible name contains `name`. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

/** Presses the button whose whole accessible name is `name`. */
export function pressExactButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
