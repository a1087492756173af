import { subMinutes } from 'date-fns/subMinutes';

import { toEpochMs, type Instant } from '../../lib';
import { getMovementTime, type Journey } from '../journey';
import { createEarlyMessage, createLeaveMessage, getReminderIds } from './reminderText';
import type { NotificationMessage, Reminder, ReminderSource } from './types';

const EARLY_REMINDER_MINUTES = 15;

/** The OS rejects a past trigger, and one this close can be past by the time it is scheduled. */
const SCHEDULING_MARGIN_MS = 3_000;

/** Android holds 50 pending notifications, and the test reminder needs one of them. */
const MAX_REMINDER_COUNT = 49;

export function canSchedule(triggerAt: Instant, now: Date): boolean {
  return toEpochMs(triggerAt) > now.getTime() + SCHEDULING_MARGIN_MS;
}

/** Returns whether the user still has to leave for `journey`, at a known time. */
export function isLeavePending(journey: Journey): boolean {
  return journey.state === 'active' && journey.hasTravelTime && journey.progress === null;
}

export function needsReminders(journey: Journey): boolean {
  return journey.itinerary.remindersOn && isLeavePending(journey);
}

export function getReminderTimes({ leaveBy }: Journey): [early: Date, leave: Date] {
  return [subMinutes(leaveBy, EARLY_REMINDER_MINUTES), leaveBy];
}

/** Returns the reminders that the device should hold, soonest first. */
export function listExpectedReminders(sources: ReminderSource[], now: Date): Reminder[] {
  return sources
    .filter(({ journey }) => needsReminders(journey))
    .flatMap(source => {
      const [earlyTime, leaveTime] = getReminderTimes(source.journey);
      return [
        { ...createEarlyMessage(source, earlyTime), triggerAt: earlyTime.toISOString() },
        { ...createLeaveMessage(source, leaveTime), triggerAt: leaveTime.toISOString() },
      ];
    })
    .filter(({ triggerAt }) => canSchedule(triggerAt, now))
    .sort((first, second) => toEpochMs(first.triggerAt) - toEpochMs(second.triggerAt))
    .slice(0, MAX_REMINDER_COUNT);
}

/**
 * Returns the reminder to show at once because the device still holds it although its time has
 * come: leave-by has moved into the past, or the OS is late. The same pass cancels the trigger,
 * so it shows only once.
 */
export function findOverdueReminder(
  source: ReminderSource,
  pendingReminders: Reminder[],
  now: Date,
): NotificationMessage | null {
  const { journey } = source;
  const isTooLate = now >= journey.targetTime && now >= getMovementTime(journey.flight);
  if (!needsReminders(journey) || isTooLate) return null;

  const ids = getReminderIds(journey.flight.id);
  const [earlyTime, leaveTime] = getReminderTimes(journey);
  if (!canSchedule(leaveTime, now)) {
    const isPending = pendingReminders.some(({ id }) => id === ids.leave);
    return isPending ? createLeaveMessage(source, now) : null;
  }
  // A user who edited the journey after `earlyTime` has already seen how little time is left.
  const isEarlyOverdue =
    !canSchedule(earlyTime, now) &&
    pendingReminders.some(({ id }) => id === ids.early) &&
    toEpochMs(journey.itinerary.updatedAt) < earlyTime.getTime();
  return isEarlyOverdue ? createEarlyMessage(source, now) : null;
}
