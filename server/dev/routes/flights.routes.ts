import type { Route } from '../../src/http/route.js';
import type { DevServices } from '../dev-services.js';

export function createFlightDevRoutes(_devServices: DevServices): Route[] {
  return [];
}
