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
import * as filters from './storage/sliceFilters';
import { createSyncReducer } from './sync/syncSlice';
import { createTravelTimesReducer } from './travelTimes/travelTimesSlice';
import { tripRefreshReducer } from './trips/tripRefreshSlice';
import { createTripsReducer } from './trips/tripsSlice';

export function createRootReducer(storage: KeyValueStorage) {
  return combineReducers({
    [baseApi.reducerPath]: baseApi.reducer,
    device: deviceReducer,
    settings: createSettingsReducer(storage, filters.settingsFilters),
    airport: createAirportReducer(storage, filters.airportFilters),
    flights: createFlightsReducer(storage, filters.flightsFilters),
    notifications: createNotificationsReducer(storage, filters.notificationsFilters),
    outlets: createOutletsReducer(storage, filters.outletsFilters),
    parking: createParkingReducer(storage, filters.parkingFilters),
    rewards: createRewardsReducer(storage, filters.rewardsFilters),
    session: createSessionReducer(storage, filters.sessionFilters),
    sync: createSyncReducer(storage, filters.syncFilters),
    travelTimes: createTravelTimesReducer(storage, filters.travelTimesFilters),
    tripRefresh: tripRefreshReducer,
    trips: createTripsReducer(storage, filters.tripsFilters),
  });
}
