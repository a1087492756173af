import { combineReducers } from '@reduxjs/toolkit';

import { baseApi } from '../api/baseApi';
import type { KeyValueStorage } from '../services';
import { deviceReducer } from './device/deviceSlice';
import { createSettingsReducer } from './settings/settingsSlice';
import { createAirportReducer } from './airport/airportSlice';
import { createFlightsReducer } from './flights/flightsSlice';
import { createNotificationsReducer } from './notifications/notificationsSlice';
import { createOutletsReducer } from './outlets/outletsSlice';
import { createParkingReducer } from './parking/parkingSlice';
import { createRewardsReducer } from './rewards/rewardsSlice';
import { createSessionReducer } from './session/sessionSlice';
import { createSyncReducer } from './sync/syncSlice';
import { createTravelTimesReducer } from './travelTimes/travelTimesSlice';
import { createTripsReducer } from './trips/tripsSlice';

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    device: deviceReducer,
    settings: createSettingsReducer(storage),
    airport: createAirportReducer(storage),
    flights: createFlightsReducer(storage),
    notifications: createNotificationsReducer(storage),
    outlets: createOutletsReducer(storage),
    parking: createParkingReducer(storage),
    rewards: createRewardsReducer(storage),
    session: createSessionReducer(storage),
    sync: createSyncReducer(storage),
    travelTimes: createTravelTimesReducer(storage),
    trips: createTripsReducer(storage),
  });
}
