import { createSelector } from '@reduxjs/toolkit';

import type { Booking, Itinerary } from '../../api/generated';
import { isBookingForItinerary } from '../../domain/parking';
import { toEpochMs } from '../../lib';
import { selectFlightById } from '../flights/flightsSelectors';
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

export function selectConfirmedBookingForItinerary(
  state: RootState,
  itinerary: Itinerary,
): Booking | undefined {
  const flight = selectFlightById(state, itinerary.flightId);
  if (!flight) return undefined;
  return selectBookings(state).find(
    booking => booking.state === 'confirmed' && isBookingForItinerary(booking, itinerary, flight),
  );
}

/** Returns the confirmed bookings whose return flight lands after their exit time. */
export const selectLateReturnBookings = createSelector([selectBookings], bookings =>
  bookings.filter(booking => booking.state === 'confirmed' && booking.returnFlight?.landsAfterExit),
);
