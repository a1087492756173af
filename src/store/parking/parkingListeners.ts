import { isAnyOf } from '@reduxjs/toolkit';

import type { Booking } from '../../api/generated';
import { selectIsForeground } from '../device/deviceSelectors';
import { appForegrounded, appStarted, connectionRestored } from '../device/deviceSlice';
import { selectFlightById } from '../flights/flightsSelectors';
import { signedIn } from '../session/sessionActions';
import { followFlight } from '../trips/tripsThunks';
import type { AppStartListening, RootState } from '../types';
import { selectBookingById, selectBookings } from './parkingSelectors';
import { refreshBookings, refreshParkingCatalogue } from './parkingThunks';

function getReturnFlightId(booking: Booking): string | undefined {
  return booking.state === 'confirmed' ? booking.returnFlight?.id : undefined;
}

function hasReturnFlightChanged(state: RootState, previousState: RootState): boolean {
  return selectBookings(state)
    .flatMap(booking => getReturnFlightId(booking) ?? [])
    .some(id => selectFlightById(state, id) !== selectFlightById(previousState, id));
}

/** Skips a booking that the device has only just loaded: its flight may have been unfollowed. */
function listNewReturnFlightIds(state: RootState, previousState: RootState): string[] {
  return selectBookings(state).flatMap(booking => {
    const flightId = getReturnFlightId(booking);
    const previousBooking = selectBookingById(previousState, booking.id);
    const isNew = flightId && previousBooking && getReturnFlightId(previousBooking) !== flightId;
    return isNew ? flightId : [];
  });
}

export function registerParkingListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, connectionRestored, signedIn),
    async effect(_action, { dispatch, getState }) {
      if (selectIsForeground(getState())) await dispatch(refreshBookings());
    },
  });

  // Loads before Parking is opened, so that its prices show at once and offline.
  startListening({
    matcher: isAnyOf(appStarted, connectionRestored),
    async effect(_action, { dispatch, getState }) {
      if (selectIsForeground(getState())) await dispatch(refreshParkingCatalogue());
    },
  });

  // The server decides whether the changed flight now lands after the exit.
  startListening({
    predicate: (_action, state, previousState) =>
      state.device.isStarted && hasReturnFlightChanged(state, previousState),
    async effect(_action, { dispatch }) {
      await dispatch(refreshBookings());
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      state.parking.bookingsById !== previousState.parking.bookingsById,
    effect(_action, { dispatch, getState, getOriginalState }) {
      const flightIds = listNewReturnFlightIds(getState(), getOriginalState());
      for (const flightId of flightIds) dispatch(followFlight(flightId));
    },
  });
}
