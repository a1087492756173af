import type { Route } from '../../src/http/route.js';
import type { DevServices } from '../dev-services.js';

export function createTravelTimeDevRoutes(_devServices: DevServices): Route[] {
  return [];
}
