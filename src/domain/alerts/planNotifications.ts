import { toEpochMs } from '../../lib';
import type { Trip } from '../journey';
import {
  detectLeaveByMove,
  findOverdueReminder,
  needsReminders,
  type LeaveByBaseline,
  type NotificationMessage,
  type Reminder,
} from '../reminders';
import { createFlightAlert } from './alertText';
import { detectFlightChanges, type FlightBaseline, type FlightChange } from './flightChanges';

export interface WatchedTrip extends Trip {
  /** The follow's own switch. */
  areAlertsOn: boolean;
  /** When the server last confirmed the flight. */
  dataTime: string;
}

/** An alert that shows the first time that its `id` is listed. */
export interface OnceOnlyAlert extends NotificationMessage {
  /** After this instant the alert no longer shows, and its id is forgotten. */
  expiresAt: string;
}

/** What the user has been told. It holds only current trips and alerts, so it stays small. */
export interface NotificationHistory {
  baselinesByFlightId: Record<string, { flight: FlightBaseline; leaveBy: LeaveByBaseline | null }>;
  expiryByAlertId: Record<string, string>;
}

export interface NotificationInputs {
  trips: WatchedTrip[];
  onceOnlyAlerts: OnceOnlyAlert[];
  pendingReminders: Reminder[];
  history: NotificationHistory;
}

export interface NotificationPlan {
  reminders: NotificationMessage[];
  alerts: NotificationMessage[];
  history: NotificationHistory;
}

function planReminder(trip: WatchedTrip, inputs: NotificationInputs, now: Date) {
  const { journey, dataTime, flight } = trip;
  if (!journey || !needsReminders(journey)) return { baseline: null, message: null };
  const source = { journey, dataTime };
  const previous = inputs.history.baselinesByFlightId[flight.id]?.leaveBy ?? undefined;
  const { baseline, message } = detectLeaveByMove(source, previous, now);
  return {
    baseline,
    message: message ?? findOverdueReminder(source, inputs.pendingReminders, now),
  };
}

function shouldAlert(trip: WatchedTrip, change: FlightChange, hasReminder: boolean): boolean {
  // A reminder states the flight's new time, so one delay gives one notification.
  if (change.kind === 'time' && hasReminder) return false;
  // A journey's reminders never stop silently.
  return trip.areAlertsOn || (change.kind === 'status' && trip.journey?.state === 'cancelled');
}

/** Returns the notifications to show now, and the history that records them as shown. */
export function planImmediateNotifications(
  inputs: NotificationInputs,
  now: Date,
): NotificationPlan {
  const { baselinesByFlightId, expiryByAlertId } = inputs.history;
  const unexpiredAlertEntries = Object.entries(expiryByAlertId).filter(
    ([, expiresAt]) => toEpochMs(expiresAt) > now.getTime(),
  );
  const plan: NotificationPlan = {
    reminders: [],
    alerts: [],
    history: {
      baselinesByFlightId: {},
      expiryByAlertId: Object.fromEntries(unexpiredAlertEntries),
    },
  };

  for (const trip of inputs.trips) {
    const { flight } = trip;
    const reminder = planReminder(trip, inputs, now);
    const { baseline, changes } = detectFlightChanges(
      flight,
      baselinesByFlightId[flight.id]?.flight,
      now,
    );
    const alertedChanges = changes.filter(change =>
      shouldAlert(trip, change, reminder.message !== null),
    );
    if (reminder.message) plan.reminders.push(reminder.message);
    plan.alerts.push(...alertedChanges.map(change => createFlightAlert(trip, change, now)));
    plan.history.baselinesByFlightId[flight.id] = { flight: baseline, leaveBy: reminder.baseline };
  }

  for (const { expiresAt, ...alert } of inputs.onceOnlyAlerts) {
    if (toEpochMs(expiresAt) <= now.getTime()) continue;
    if (!(alert.id in expiryByAlertId)) plan.alerts.push(alert);
    plan.history.expiryByAlertId[alert.id] = expiresAt;
  }
  return plan;
}
