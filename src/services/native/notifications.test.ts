import { AlarmType, EventType } from '@notifee/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createNotificationService } from './notifications';

// Only the native module is mocked, so notifee's own validation runs as it does on Android.
jest.mock('@notifee/react-native', () => {
  const { NativeModules, Platform } = jest.requireActual('react-native');
  Platform.OS = 'android';
  NativeModules.NotifeeApiModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(),
    createChannel: jest.fn(),
    createTriggerNotification: jest.fn(),
    displayNotification: jest.fn(),
    getChannel: jest.fn(),
    getInitialNotification: jest.fn(),
    getNotificationSettings: jest.fn(),
    getTriggerNotifications: jest.fn(),
  };
  return jest.requireActual('@notifee/react-native');
});

const nativeModule = NativeModules.NotifeeApiModule;

const REMINDER = {
  id: 'leave-now',
  channel: 'reminders',
  title: 'Leave now for NZ101',
  body: 'Allow time for Fish & Chips <T1>',
  url: 'godwit://journey/NZ101-2027-01-12-departure',
  triggerAt: '2027-01-12T11:35:00+13:00',
};

function setNativeSettings({ authorizationStatus = 1, alarm = 1 }) {
  nativeModule.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
    android: { alarm },
  });
}

async function scheduleReminder() {
  await createNotificationService().schedule(REMINDER);
  const [notification, trigger] = nativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

function emitNativeEvent(type, notification) {
  DeviceEventEmitter.emit('app.notifee.notification-event', { type, detail: { notification } });
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-12T09:41:00+13:00') });
  jest.clearAllMocks();
  nativeModule.createChannel.mockResolvedValue();
  nativeModule.createTriggerNotification.mockResolvedValue();
  nativeModule.displayNotification.mockResolvedValue();
  nativeModule.getChannel.mockResolvedValue(null);
  nativeModule.getInitialNotification.mockResolvedValue(null);
  setNativeSettings({});
});

afterEach(() => jest.restoreAllMocks());

it('schedules an exact alarm that fires while the phone is idle', async () => {
  const { trigger } = await scheduleReminder();

  expect(trigger).toMatchObject({
    timestamp: Date.parse('2027-01-11T22:35:00Z'),
    alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
  });
});

it('schedules an inexact alarm without the exact-alarm permission', async () => {
  setNativeSettings({ alarm: 0 });

  const { trigger } = await scheduleReminder();

  expect(trigger.alarmManager.type).toBe(AlarmType.SET_AND_ALLOW_WHILE_IDLE);
});

it('rejects a trigger in the past', async () => {
  jest.setSystemTime(new Date('2027-01-12T11:36:00+13:00'));

  await expect(scheduleReminder()).rejects.toThrow('must be in the future');
});

it('gives a notification its channel, icon and press action', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.android).toMatchObject({
    channelId: 'reminders',
    pressAction: { id: 'default', launchActivity: 'default' },
    smallIcon: 'ic_notification',
  });
});

it('creates a high-importance channel to display a notification', async () => {
  await createNotificationService().display({ ...REMINDER, channel: 'flightAlerts' });

  expect(nativeModule.createChannel).toHaveBeenCalledWith(
    expect.objectContaining({ id: 'flightAlerts', name: 'Flight alerts', importance: 4 }),
  );
});

it('escapes text that Android would render as HTML', async () => {
  const { notification } = await scheduleReminder();

  expect(notification.body).toBe('Allow time for Fish &amp; Chips &lt;T1>');
});

it('leaves text unescaped on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const { notification } = await scheduleReminder();

  expect(notification.body).toBe('Allow time for Fish & Chips <T1>');
});

it('lists a pending notification as it was scheduled', async () => {
  nativeModule.getTriggerNotifications.mockResolvedValue([await scheduleReminder()]);

  expect(await createNotificationService().getScheduled()).toEqual([REMINDER]);
});

it.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('maps authorization status %i to %s', async (authorizationStatus, expectedStatus) => {
  setNativeSettings({ authorizationStatus });

  expect((await createNotificationService().getPermissions()).status).toBe(expectedStatus);
});

it('reports the link of a pressed notification', async () => {
  const { notification } = await scheduleReminder();
  const listener = jest.fn();
  createNotificationService().subscribeToPress(listener);

  emitNativeEvent(EventType.PRESS, notification);

  expect(listener.mock.calls).toEqual([['godwit://journey/NZ101-2027-01-12-departure']]);
});

it('does not report a dismissed notification as pressed', async () => {
  const { notification } = await scheduleReminder();
  const listener = jest.fn();
  createNotificationService().subscribeToPress(listener);

  emitNativeEvent(EventType.DISMISSED, notification);

  expect(listener).not.toHaveBeenCalled();
});

it('returns a press that preceded every subscriber as the initial URL, once', async () => {
  const { notification } = await scheduleReminder();
  const service = createNotificationService();

  emitNativeEvent(EventType.PRESS, notification);

  expect([await service.getInitialUrl(), await service.getInitialUrl()]).toEqual([
    'godwit://journey/NZ101-2027-01-12-departure',
    null,
  ]);
});

it('returns the link of the notification that launched the app', async () => {
  nativeModule.getInitialNotification.mockResolvedValue(await scheduleReminder());

  expect(await createNotificationService().getInitialUrl()).toBe(
    'godwit://journey/NZ101-2027-01-12-departure',
  );
});

it('returns the link of the launching notification only once', async () => {
  nativeModule.getInitialNotification.mockResolvedValue(await scheduleReminder());
  const service = createNotificationService();
  await service.getInitialUrl();

  expect(await service.getInitialUrl()).toBeNull();
});

it('reports that the user has turned off the reminder channel', async () => {
  nativeModule.getChannel.mockResolvedValue({ id: 'reminders', blocked: true });

  const permissions = await createNotificationService().getPermissions();

  expect(permissions.isReminderChannelBlocked).toBe(true);
});
