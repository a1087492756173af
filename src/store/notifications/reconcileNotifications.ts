import { shallowEqual } from 'react-redux';

import { createLateReturnAlert, planImmediateNotifications } from '../../domain/alerts';
import {
  getReminderIds,
  isReminderId,
  listExpectedReminders,
  type NotificationMessage,
} from '../../domain/reminders';
import { isDeviceZoneDifferent, toEpochMs } from '../../lib';
import type { NotificationService, ScheduledNotification } from '../../services';
import { selectLateReturnBookings } from '../parking/parkingSelectors';
import type { AppThunk, RootState } from '../types';
import { selectUncalculatedFlightIds, selectWatchedTrips } from './notificationsSelectors';
import {
  notificationHistoryChanged,
  permissionsChanged,
  reconciliationFinished,
  scheduledRemindersChanged,
} from './notificationsSlice';
import { SerialTaskQueue } from './SerialTaskQueue';

const queuesByService = new WeakMap<NotificationService, SerialTaskQueue>();

/**
 * Shows what has changed, and makes the device's scheduled reminders equal the expected ones.
 * Passes never overlap, because each reads the device and then writes to it. Never rejects.
 */
export function reconcileNotifications(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { notifications }) => {
    const queue = queuesByService.get(notifications) ?? new SerialTaskQueue();
    queuesByService.set(notifications, queue);
    return queue.enqueue(async () => {
      const isComplete = await dispatch(runPass()).catch(() => false);
      dispatch(reconciliationFinished({ hasDeviceError: !isComplete }));
    });
  };
}

/** Resolves to false if the device rejected a call. The remaining calls are still made. */
function runPass(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, { notifications, clock }) => {
    const permissions = await notifications.getPermissions();
    const pendingReminders = await getPendingReminders(notifications);
    const state = getState();
    const now = clock.now();

    // Android drops alarms on a force stop or a revoked permission, and still lists them. This is
    // also true at start-up, when the stored permissions are null.
    const mustRescheduleAll = !shallowEqual(permissions, state.notifications.permissions);
    if (mustRescheduleAll) dispatch(permissionsChanged(permissions));

    const { history } = state.notifications;
    const trips = selectWatchedTrips(state, now);
    const onceOnlyAlerts = selectLateReturnBookings(state).flatMap(
      booking => createLateReturnAlert(booking, now) ?? [],
    );
    const plan = planImmediateNotifications(
      { trips, onceOnlyAlerts, pendingReminders, history },
      now,
    );

    const isGranted = permissions.status === 'granted';
    const expected = isGranted ? listDeviceReminders(state, pendingReminders, now) : [];
    const obsolete = pendingReminders.filter(({ id }) => !expected.some(item => item.id === id));
    const outdated = expected.filter(
      reminder =>
        mustRescheduleAll || !pendingReminders.some(item => isSameReminder(item, reminder)),
    );
    const immediate = [
      ...plan.alerts.map(alert => ({
        ...addZoneNote(alert, now),
        channel: 'flightAlerts' as const,
      })),
      ...plan.reminders.map(reminder => ({
        ...addZoneNote(reminder, now),
        channel: 'reminders' as const,
      })),
    ];

    // Cancel first: it frees pending slots, and a due trigger shares its id with its replacement.
    const hasCancelled = await settleCalls(
      obsolete.map(({ id }) => notifications.cancelScheduled(id)),
    );
    const [hasDisplayed, hasScheduled] = await Promise.all([
      settleCalls((isGranted ? immediate : []).map(item => notifications.display(item))),
      settleCalls(outdated.map(reminder => notifications.schedule(reminder))),
    ]);
    // After a rejected alert the history stays as it was, so that the next pass shows it again.
    if (hasDisplayed && !isDeepEqual(plan.history, history)) {
      dispatch(notificationHistoryChanged(plan.history));
    }

    const scheduledReminders = await getPendingReminders(notifications);
    if (!isDeepEqual(scheduledReminders, state.notifications.scheduledReminders)) {
      dispatch(scheduledRemindersChanged(scheduledReminders));
    }
    return hasCancelled && hasDisplayed && hasScheduled;
  };
}

/** A notification appears beside the device's own clock, which can be in another time zone. */
function addZoneNote<Message extends NotificationMessage>(message: Message, now: Date): Message {
  if (!isDeviceZoneDifferent(now)) return message;
  return { ...message, body: `${message.body} All times are Auckland time.` };
}

/** Waits for every call, and resolves to whether all of them succeeded. */
async function settleCalls(calls: Promise<void>[]): Promise<boolean> {
  return (await Promise.allSettled(calls)).every(({ status }) => status === 'fulfilled');
}

async function getPendingReminders(notifications: NotificationService) {
  return (await notifications.getScheduled())
    .filter(({ id }) => isReminderId(id))
    .sort((first, second) => toEpochMs(first.triggerAt) - toEpochMs(second.triggerAt));
}

/** A journey that cannot be calculated keeps the future reminders that it already has. */
function listDeviceReminders(
  state: RootState,
  pendingReminders: ScheduledNotification[],
  now: Date,
): ScheduledNotification[] {
  const sources = selectWatchedTrips(state, now).flatMap(({ journey, dataTime }) =>
    journey ? { journey, dataTime } : [],
  );
  const keptIds = selectUncalculatedFlightIds(state, now).flatMap(flightId =>
    Object.values(getReminderIds(flightId)),
  );
  return [
    ...listExpectedReminders(sources, now).map(item => ({
      ...addZoneNote(item, now),
      channel: 'reminders' as const,
    })),
    ...pendingReminders.filter(
      ({ id, triggerAt }) => keptIds.includes(id) && toEpochMs(triggerAt) > now.getTime(),
    ),
  ];
}

function isSameReminder(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return (
    first.id === second.id &&
    first.title === second.title &&
    first.body === second.body &&
    toEpochMs(first.triggerAt) === toEpochMs(second.triggerAt)
  );
}

/** Avoids a storage write and a render when a pass changes nothing. */
function isDeepEqual<Value>(first: Value, second: Value): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
