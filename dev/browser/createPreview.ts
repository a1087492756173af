import { createHttpClient } from '../../src/api/httpClient';
import { navigationRef } from '../../src/navigation/navigationRef';
import { startRuntime } from '../../src/runtime';
import type { EventStreamService } from '../../src/services';
import { createDevTools, type DevContextValue } from '../devContext';
import { createDeviceFakes, type DeviceFakes } from '../fakes/deviceFakes';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { disconnectStreamWhileOffline, failRequestsWhileOffline } from '../fakes/offlineNetwork';
import { SchematicPinMap } from '../fakes/SchematicPinMap';
import { browserStorage, persistObservable } from './browserStorage';
import { ServerClock } from './ServerClock';

const CLOCK_SYNC_INTERVAL_MS = 2_000;
const NOTIFICATION_CHECK_INTERVAL_MS = 500;

export interface Preview extends DevContextValue {
  device: DeviceFakes;
  clock: ServerClock;
  navigation: typeof navigationRef;
}

declare global {
  interface Window {
    /** The running app, for the dev panel in the parent frame and for end-to-end tests. */
    godwitPreview: Preview;
  }
}

export async function createPreview(
  apiUrl: string,
  eventStream: EventStreamService,
  initialUrl: string | null,
): Promise<Preview> {
  const devTools = createDevTools(apiUrl);
  const clock = new ServerClock(devTools.devServer);
  const device = createDeviceFakes(clock);
  const { connectivity, linking, location, notifications, tokenStorage } = device;
  linking.initialUrl = initialUrl;
  notifications.permissions.set({
    status: 'undetermined',
    canScheduleExactAlarms: true,
    isReminderChannelBlocked: false,
  });

  persistObservable('clockOffsetMs', clock.offsetMs);
  persistObservable('isOnline', connectivity.isOnline);
  persistObservable('location', location.result);
  persistObservable('notificationPermissions', notifications.permissions);
  persistObservable('scheduledNotifications', notifications.scheduled);
  persistObservable('displayedNotifications', notifications.displayed);
  persistObservable('tokens', tokenStorage.tokens);

  await clock.synchronize();
  setInterval(() => void clock.synchronize(), CLOCK_SYNC_INTERVAL_MS);
  setInterval(() => notifications.deliverDueNotifications(), NOTIFICATION_CHECK_INTERVAL_MS);

  const runtime = startRuntime({
    ...device,
    clock,
    eventStream: disconnectStreamWhileOffline(eventStream, connectivity.isOnline),
    httpClient: failRequestsWhileOffline(createHttpClient(apiUrl), connectivity.isOnline),
    storage: browserStorage,
    DateTimePicker: FakeDateTimePicker,
    PinMap: SchematicPinMap,
    createPaymentService: devTools.payments.createPaymentService,
    push: devTools.push,
  });

  return { ...devTools, runtime, device, clock, navigation: navigationRef };
}
