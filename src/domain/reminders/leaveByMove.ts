import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { canSchedule } from './reminderSchedule';
import { createMoveMessage } from './reminderText';
import type { LeaveByBaseline, NotificationMessage, ReminderSource } from './types';

const MOVE_THRESHOLD_MINUTES = 10;

/**
 * Compares leave-by with `baseline`, which advances only when the user learns of the new time, so
 * that small moves add up. The user's own edit needs no message.
 */
export function detectLeaveByMove(
  source: ReminderSource,
  baseline: LeaveByBaseline | undefined,
  now: Date,
): { baseline: LeaveByBaseline; message: NotificationMessage | null } {
  const { leaveBy, itinerary } = source.journey;
  const current = { leaveBy: leaveBy.toISOString(), itineraryUpdatedAt: itinerary.updatedAt };
  const isEdited =
    !baseline || Date.parse(baseline.itineraryUpdatedAt) !== Date.parse(itinerary.updatedAt);
  // "Leave now" reports a time that has passed.
  if (isEdited || !canSchedule(leaveBy, now)) return { baseline: current, message: null };

  const moveMinutes = differenceInMinutes(leaveBy, baseline.leaveBy);
  return Math.abs(moveMinutes) >= MOVE_THRESHOLD_MINUTES
    ? { baseline: current, message: createMoveMessage(source, moveMinutes, now) }
    : { baseline, message: null };
}
