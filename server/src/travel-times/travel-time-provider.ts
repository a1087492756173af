import type { Position } from '../lib/position.js';
import type { TravelMode } from './travel-times.dto.js';

export interface RouteRequest {
  origin: Position;
  destination: Position;
  mode: TravelMode;
  departAt: Date;
}

export interface RouteDuration {
  durationMinutes: number;
  /** Whether current speeds affected `durationMinutes`. */
  isLive: boolean;
}

export interface TravelTimeProvider {
  /** Rejects when there is no route or no answer. The error's message holds no position. */
  getRouteDuration(request: RouteRequest): Promise<RouteDuration>;
}
