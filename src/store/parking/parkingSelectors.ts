import { createSelector } from '@reduxjs/toolkit';

import type { Booking } from '../../api/generated';
import { toEpochMs } from '../../lib';
import type { RootState } from '../types';

export const selectParkingCatalogue = (state: RootState) => state.parking.catalogue;
export const selectBookingsFetchedAt = (state: RootState) => state.parking.bookingsFetchedAt;

export function selectBookingById(state: RootState, bookingId: string): Booking | undefined {
  return state.parking.bookingsById[bookingId];
}

/** Returns the earliest entry first. */
export const selectBookings = createSelector(
  [(state: RootState) => state.parking.bookingsById],
  bookingsById =>
    Object.values(bookingsById).sort(
      (first, second) => toEpochMs(first.entryAt) - toEpochMs(second.entryAt),
    ),
);

/**
 * Returns the paid booking of a journey. `flightId` also finds one that was made before the
 * itinerary existed, or for an itinerary that was since deleted and planned again.
 */
export function selectConfirmedBookingForItinerary(
  state: RootState,
  itineraryId: string | undefined,
  flightId?: string,
): Booking | undefined {
  return selectBookings(state).find(
    booking =>
      booking.state === 'confirmed' &&
      (booking.itineraryId === itineraryId || booking.flightId === flightId),
  );
}

/** Returns the confirmed bookings whose return flight lands after their exit time. */
export const selectLateReturnBookings = createSelector([selectBookings], bookings =>
  bookings.filter(booking => booking.state === 'confirmed' && booking.returnFlight?.landsAfterExit),
);
