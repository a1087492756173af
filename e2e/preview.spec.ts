import { expect, test } from './fixtures';

test('the app clock follows the server after an offline restart', async ({ app, page }) => {
  await app.open();
  await app.setTime('2027-01-14T18:00:00+13:00');
  await app.goOffline();

  await app.restart();

  const now = await page.evaluate(() => window.godwitPreview.clock.now().toISOString());
  expect(now).toMatch(/^2027-01-14T05:0/);
});

test.describe('the dev panel on a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test.beforeEach(async ({ server, page }) => {
    await page.goto(`${process.env.PREVIEW_URL}?apiPort=${new URL(server.url).port}`);
  });

  test('takes the app offline', async ({ page }) => {
    await page.getByRole('switch', { name: 'Offline' }).click();

    const appFrame = page.mainFrame().childFrames()[0];
    await expect
      .poll(() => appFrame.evaluate(() => window.godwitPreview.runtime.store.getState().device))
      .toMatchObject({ isOnline: false });
  });

  test('signs in a seeded member with one tap', async ({ page }) => {
    await page.getByRole('button', { name: 'Silver' }).click();

    await expect(page.frameLocator('iframe').getByText('Kia ora, Sam')).toBeVisible();
  });
});
