import { expect, test } from '../fixtures';
import { NZ101_ID, planJourney } from '../support/journeys';

test.use({ notificationPermission: 'undetermined' });

test('notifications', async ({ app, page, server, captureScreen }) => {
  await app.open();
  await app.navigate('NotificationSettings');
  await expect(page.getByText('No reminders set')).toBeVisible();
  await captureScreen('notifications-settings-off');

  await app.restart({ link: `godwit://flight/${NZ101_ID}` });
  await page.getByRole('switch', { name: 'Follow this flight' }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('notifications-permission-sheet');

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('notifications-flight-off');

  await planJourney(app);
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen('notifications-journey-off');

  await page.getByRole('button', { name: 'Turn on' }).last().click();
  await expect.poll(() => app.getScheduledNotifications()).toHaveLength(2);
  await captureScreen('notifications-journey-on');

  await app.navigate('NotificationSettings');
  await expect(page.getByText('Leave now for NZ101')).toBeVisible();
  await captureScreen('notifications-settings');

  await page.getByText(/^Reminders still arrive/).scrollIntoViewIfNeeded();
  await server.api.patch(`/dev/flights/${NZ101_ID}`, { delayMinutes: 30 });
  await expect(page.getByTestId('notification-banner')).toBeVisible();
  await captureScreen('notifications-settings-end');
});
