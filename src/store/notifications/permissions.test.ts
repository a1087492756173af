import { waitFor } from '@testing-library/react-native';

import { startNotificationRuntime } from '../../../test/startNotificationRuntime';
import { enableNotifications } from './notificationsThunks';

/** Android reports `denied` before the first request too. */
async function startWithoutPermission() {
  const app = await startNotificationRuntime();
  app.services.notifications.permissions.set({ status: 'denied', canScheduleExactAlarms: true });
  await app.restart();
  return app;
}

describe('the notification permission', () => {
  it('is requested from the system until a refusal is stored', async () => {
    const app = await startWithoutPermission();
    const requestPermission = jest.spyOn(app.services.notifications, 'requestPermission');

    await app.dispatch(enableNotifications());

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('leads to system settings after a refusal, also after a restart', async () => {
    const app = await startWithoutPermission();
    await app.dispatch(enableNotifications());
    await app.restart();

    await app.dispatch(enableNotifications());

    expect(app.services.notifications.openedSettings.get()).toEqual(['notifications']);
  });

  it('restores the reminders on return from system settings', async () => {
    const app = await startWithoutPermission();
    const { appState, notifications } = app.services;
    appState.isInForeground.set(false);

    notifications.permissions.set({ status: 'granted', canScheduleExactAlarms: true });
    appState.isInForeground.set(true);

    await waitFor(() => expect(app.getTriggerTimes()).toHaveLength(2));
  });
});

describe('the push token', () => {
  it('is the same at each start', async () => {
    const app = await startNotificationRuntime();

    await app.restart();

    const [firstToken] = app.services.push.registeredTokens.get();
    expect(app.services.push.registeredTokens.get()).toEqual([firstToken, firstToken]);
  });
});
