import { registerAirportListeners } from './airport/airportListeners';
import { registerEventsListeners } from './events/eventsListeners';
import { registerFlightsListeners } from './flights/flightsListeners';
import { registerNotificationsListeners } from './notifications/notificationsListeners';
import { registerOutletsListeners } from './outlets/outletsListeners';
import { registerParkingListeners } from './parking/parkingListeners';
import { registerRewardsListeners } from './rewards/rewardsListeners';
import { registerSessionListeners } from './session/sessionListeners';
import { registerSyncListeners } from './sync/syncListeners';
import { registerTravelTimesListeners } from './travelTimes/travelTimesListeners';
import { registerTripsListeners } from './trips/tripsListeners';
import type { AppStartListening } from './types';

export function registerListeners(startListening: AppStartListening): void {
  registerAirportListeners(startListening);
  registerEventsListeners(startListening);
  registerFlightsListeners(startListening);
  registerNotificationsListeners(startListening);
  registerOutletsListeners(startListening);
  registerParkingListeners(startListening);
  registerRewardsListeners(startListening);
  registerSessionListeners(startListening);
  registerSyncListeners(startListening);
  registerTravelTimesListeners(startListening);
  registerTripsListeners(startListening);
}
