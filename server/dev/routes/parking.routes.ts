import type { Route } from '../../src/http/route.js';
import type { DevServices } from '../dev-services.js';

export function createParkingDevRoutes(_devServices: DevServices): Route[] {
  return [];
}
