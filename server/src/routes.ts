import { accountDeletionRoutes } from './account-deletion/account-deletion.controller.js';
import { addressRoutes } from './addresses/addresses.controller.js';
import { airportRoutes } from './airport/airport.controller.js';
import { authRoutes } from './auth/auth.controller.js';
import { eventRoutes } from './events/events.controller.js';
import { flightRoutes } from './flights/flights.controller.js';
import { followRoutes } from './follows/follows.controller.js';
import { healthRoutes } from './health/health.controller.js';
import type { Route } from './http/route.js';
import { itineraryRoutes } from './itineraries/itineraries.controller.js';
import { outletRoutes } from './outlets/outlets.controller.js';
import { parkingRoutes } from './parking/parking.controller.js';
import { rewardRoutes } from './rewards/rewards.controller.js';
import { screeningRoutes } from './screening/screening.controller.js';
import { travelTimeRoutes } from './travel-times/travel-times.controller.js';
import { userRoutes } from './users/users.controller.js';

export const routes: Route[] = [
  ...accountDeletionRoutes,
  ...addressRoutes,
  ...airportRoutes,
  ...authRoutes,
  ...eventRoutes,
  ...flightRoutes,
  ...followRoutes,
  ...healthRoutes,
  ...itineraryRoutes,
  ...outletRoutes,
  ...parkingRoutes,
  ...rewardRoutes,
  ...screeningRoutes,
  ...travelTimeRoutes,
  ...userRoutes,
];
