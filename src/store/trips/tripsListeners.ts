import { isAnyOf } from '@reduxjs/toolkit';

import { isInRefreshWindow } from '../../domain/journey';
import { MILLISECONDS_PER_MINUTE } from '../../lib';
import { selectIsForeground, selectIsOnline } from '../device/deviceSelectors';
import {
  appBackgrounded,
  appForegrounded,
  appStarted,
  connectionLost,
  connectionRestored,
} from '../device/deviceSlice';
import { eventStreamConnected } from '../events/eventActions';
import { selectFlightById } from '../flights/flightsSelectors';
import { refreshFlight } from '../flights/flightsThunks';
import type { AppStartListening } from '../types';
import { selectJourneys } from './journeySelectors';
import { refreshFollowedFlights, refreshTrips } from './refreshThunks';
import { selectFollows } from './tripsSelectors';
import { flightFollowed, tripsReplaced } from './tripsSlice';

const LIVE_DATA_INTERVAL_MINUTES = 5;

export function registerTripsListeners(startListening: AppStartListening): void {
  // Polls followed flights every minute, and traffic and screening too as leave-by approaches.
  startListening({
    matcher: isAnyOf(
      appStarted,
      appForegrounded,
      appBackgrounded,
      connectionRestored,
      connectionLost,
    ),
    effect: async (_action, { cancelActiveListeners, delay, dispatch, getState, extra }) => {
      cancelActiveListeners();
      if (!selectIsForeground(getState()) || !selectIsOnline(getState())) return;

      void dispatch(refreshTrips());
      for (let elapsedMinutes = 1; ; elapsedMinutes += 1) {
        // `delay` throws, which ends the loop, when a later action cancels this listener.
        await delay(MILLISECONDS_PER_MINUTE);
        const now = extra.clock.now();
        const isLiveDataDue =
          elapsedMinutes % LIVE_DATA_INTERVAL_MINUTES === 0 &&
          selectJourneys(getState(), now).some(journey => isInRefreshWindow(journey, now));
        void dispatch(isLiveDataDue ? refreshTrips() : refreshFollowedFlights());
      }
    },
  });

  // The stream replays nothing, so changes made while it was closed must be fetched.
  startListening({
    actionCreator: eventStreamConnected,
    effect: (_action, { dispatch }) => dispatch(refreshTrips()),
  });

  // A follow from another device, or from a booking, can name a flight that is not cached.
  startListening({
    matcher: isAnyOf(tripsReplaced, flightFollowed),
    effect: async (_action, { dispatch, getState }) => {
      const state = getState();
      const uncachedFlightIds = Object.keys(selectFollows(state)).filter(
        flightId => !selectFlightById(state, flightId),
      );
      await Promise.all(uncachedFlightIds.map(flightId => dispatch(refreshFlight(flightId))));
    },
  });
}
