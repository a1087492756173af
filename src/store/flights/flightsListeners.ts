import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../../api/generated';
import { getDateKey } from '../../lib';
import { appForegrounded, appStarted } from '../device/deviceSlice';
import type { AppStartListening } from '../types';
import { flightCachePruned } from './flightsSlice';

export function registerFlightsListeners(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, api.endpoints.listFlights.matchFulfilled),
    effect(_action, { dispatch, getState, extra: { clock } }) {
      const { follows, itineraries } = getState().trips;
      dispatch(
        flightCachePruned({
          today: getDateKey(clock.now()),
          retainedFlightIds: [...Object.keys(follows), ...Object.keys(itineraries)],
        }),
      );
    },
  });
}
