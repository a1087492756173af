import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { formatCount, formatDuration, formatTimeWithDay, type Instant } from '../../lib';
import { createDeepLinkUrl } from '../deepLinks';
import { describeRoute } from '../flights';
import { getMovementTime } from '../journey';
import type { NotificationMessage, ReminderSource } from './types';

export function getReminderIds(flightId: string) {
  return { early: `reminder:${flightId}:early`, leave: `reminder:${flightId}:leave` };
}

export function isReminderId(id: string): boolean {
  return id.startsWith('reminder:');
}

/** Times name their day unless it is the day of `shownAt`. The lock screen shows no address. */
function describeBasis({ journey, dataTime }: ReminderSource, shownAt: Instant): string {
  const { flight, kind, deadline, bagDropCutoff } = journey;
  const departureVerb = flight.estimated ? 'now departs' : 'departs';
  const arrivalVerb = flight.actual ? 'landed' : 'lands';
  const verb = kind === 'pickup' ? arrivalVerb : departureVerb;
  const time = formatTimeWithDay(getMovementTime(flight), shownAt);
  // Without the cut-off, a delayed departure time would suggest that the reminder is too early.
  const bagDropNote =
    deadline === 'bagDrop' && bagDropCutoff
      ? `Bag drop closes at ${formatTimeWithDay(bagDropCutoff, shownAt)}. `
      : '';
  return `${bagDropNote}${describeRoute(flight)} ${verb} at ${time}. Based on information from ${formatTimeWithDay(dataTime, shownAt)}.`;
}

function describePurpose({ journey }: ReminderSource): string {
  return `${journey.kind === 'pickup' ? 'to meet' : 'for'} ${journey.flight.flightIata}`;
}

function createJourneyUrl({ journey }: ReminderSource): string {
  return createDeepLinkUrl('journey', journey.flight.id);
}

export function createEarlyMessage(source: ReminderSource, shownAt: Instant): NotificationMessage {
  const { leaveBy, flight } = source.journey;
  const remainingMinutes = differenceInMinutes(leaveBy, shownAt, { roundingMethod: 'round' });
  return {
    id: getReminderIds(flight.id).early,
    title: `Leave in ${formatCount(Math.max(1, remainingMinutes), 'minute')} ${describePurpose(source)}`,
    body: `Leave by ${formatTimeWithDay(leaveBy, shownAt)}. ${describeBasis(source, shownAt)}`,
    url: createJourneyUrl(source),
  };
}

export function createLeaveMessage(source: ReminderSource, shownAt: Instant): NotificationMessage {
  const { leaveBy, flight } = source.journey;
  const lateness =
    differenceInMinutes(shownAt, leaveBy) > 0
      ? `Your time to leave was ${formatTimeWithDay(leaveBy, shownAt)}. `
      : '';
  return {
    id: getReminderIds(flight.id).leave,
    title: `Leave now ${describePurpose(source)}`,
    body: `${lateness}${describeBasis(source, shownAt)}`,
    url: createJourneyUrl(source),
  };
}

/** Returns "Leave by 12:05, 30 min later". `moveMinutes` is negative for an earlier time. */
export function describeLeaveByMove(leaveBy: Date, moveMinutes: number, now: Date): string {
  const text = `Leave by ${formatTimeWithDay(leaveBy, now)}`;
  if (moveMinutes === 0) return text;
  return `${text}, ${formatDuration(Math.abs(moveMinutes))} ${moveMinutes > 0 ? 'later' : 'earlier'}`;
}

export function createMoveMessage(
  source: ReminderSource,
  moveMinutes: number,
  now: Date,
): NotificationMessage {
  const { leaveBy, flight } = source.journey;
  return {
    id: `leave-by:${flight.id}`,
    title: describeLeaveByMove(leaveBy, moveMinutes, now),
    body: describeBasis(source, now),
    url: createJourneyUrl(source),
  };
}
