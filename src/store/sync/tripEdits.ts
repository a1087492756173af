import type { UnknownAction } from '@reduxjs/toolkit';

import { selectFollow, selectItinerary } from '../trips/tripsSelectors';
import {
  flightFollowed,
  flightUnfollowed,
  followNotifyChanged,
  itineraryDeleted,
  itinerarySaved,
} from '../trips/tripsSlice';
import type { RootState } from '../types';
import type { TripEdit } from './syncSlice';

/** Returns the edit that repeats `action` on the server, or null if `action` edits no trip. */
export function createTripEdit(
  action: UnknownAction,
  previousState: RootState,
  now: Date,
): TripEdit | null {
  if (flightFollowed.match(action)) {
    return { kind: 'saveFollow', flightId: action.payload.flightId, follow: action.payload };
  }
  if (followNotifyChanged.match(action)) {
    const { flightId, notify } = action.payload;
    const follow = selectFollow(previousState, flightId);
    return follow ? { kind: 'saveFollow', flightId, follow: { ...follow, notify } } : null;
  }
  if (itinerarySaved.match(action)) {
    const { flightId } = action.payload;
    const updatedAt = calculateEditTime(previousState, flightId, action.payload.updatedAt);
    return { kind: 'saveItinerary', flightId, itinerary: { ...action.payload, updatedAt } };
  }
  if (flightUnfollowed.match(action) || itineraryDeleted.match(action)) {
    const { flightId } = action.payload;
    return {
      kind: flightUnfollowed.match(action) ? 'deleteFollow' : 'deleteItinerary',
      flightId,
      deletedAt: calculateEditTime(previousState, flightId, now.toISOString()),
    };
  }
  return null;
}

/**
 * The server keeps the later edit. On a device with a slow clock, `deviceTime` can precede the
 * records that the edit replaces, so the result is never earlier than those.
 */
function calculateEditTime(previousState: RootState, flightId: string, deviceTime: string): string {
  const times = [
    deviceTime,
    selectFollow(previousState, flightId)?.createdAt,
    selectItinerary(previousState, flightId)?.updatedAt,
  ];
  return new Date(Math.max(...times.map(time => (time ? Date.parse(time) : 0)))).toISOString();
}
