import type { WatchedTrip } from '../../domain/alerts';
import { selectFeedUpdatedAt } from '../flights/flightsSelectors';
import { selectTrips } from '../trips/journeySelectors';
import { selectFollow, selectItineraries, selectIsFollowing } from '../trips/tripsSelectors';
import type { RootState } from '../types';
import type { NotificationPurpose } from './notificationsSlice';

/** `requestable`: the system prompt can still appear. `refused`: only system settings can help. */
export type PermissionState = 'unknown' | 'granted' | 'requestable' | 'refused';

export function selectPermissionState(state: RootState): PermissionState {
  const { permissions, hasRefusedPermission } = state.notifications;
  if (!permissions) return 'unknown';
  if (permissions.status === 'granted') return 'granted';
  return hasRefusedPermission ? 'refused' : 'requestable';
}

export function selectCanScheduleExactAlarms(state: RootState): boolean {
  return state.notifications.permissions?.canScheduleExactAlarms ?? true;
}

export function selectIsReminderChannelBlocked(state: RootState): boolean {
  return state.notifications.permissions?.isReminderChannelBlocked ?? false;
}

export function selectShouldExplainPermission(state: RootState, purpose: NotificationPurpose) {
  return (
    selectPermissionState(state) === 'requestable' &&
    !state.notifications.explainedPurposes.includes(purpose)
  );
}

export const selectScheduledReminders = (state: RootState) =>
  state.notifications.scheduledReminders;

export const selectHasDeviceError = (state: RootState) => state.notifications.hasDeviceError;

export function selectWatchedTrips(state: RootState, now: Date): WatchedTrip[] {
  return selectTrips(state, now).map(trip => ({
    ...trip,
    areAlertsOn: selectFollow(state, trip.flight.id)?.notify ?? false,
    dataTime: selectFeedUpdatedAt(state, trip.flight.id) ?? trip.flight.updatedAt,
  }));
}

/** Returns the flights whose journey cannot be calculated, as after a cache was lost offline. */
export function selectUncalculatedFlightIds(state: RootState, now: Date): string[] {
  const calculatedIds = selectTrips(state, now).map(({ journey }) => journey?.flight.id);
  return Object.values(selectItineraries(state))
    .filter(({ flightId, remindersOn }) => remindersOn && selectIsFollowing(state, flightId))
    .map(({ flightId }) => flightId)
    .filter(flightId => !calculatedIds.includes(flightId));
}
