import { differenceInHours } from 'date-fns/differenceInHours';
import type { Clock } from '../src/lib/clock.js';
import { calculateDistanceKm } from '../src/lib/position.js';
import type {
  RouteDuration,
  RouteRequest,
  TravelTimeProvider,
} from '../src/travel-times/travel-time-provider.js';
import { calculateTypicalMinutes } from '../src/travel-times/typical-duration.js';

const LIVE_HORIZON_HOURS = 6;
const VARIATION_RATIO = 0.1;
const VARIATION_PERIOD_MS = 90 * 60_000;

export interface TrafficSettings {
  isFailing: boolean;
  /** Replaces every duration, as a live one. */
  fixedMinutes: number | null;
}

/** Varies the typical duration slowly with the clock, as live traffic would. */
export class SimulatedTravelTimeProvider implements TravelTimeProvider {
  settings: TrafficSettings = { isFailing: false, fixedMinutes: null };

  constructor(private readonly clock: Clock) {}

  getRouteDuration({ origin, destination, mode, departAt }: RouteRequest): Promise<RouteDuration> {
    const { isFailing, fixedMinutes } = this.settings;
    if (isFailing) return Promise.reject(new Error('Simulated routing failure'));
    if (fixedMinutes !== null) {
      return Promise.resolve({ durationMinutes: fixedMinutes, isLive: true });
    }

    const now = this.clock.now();
    const distanceKm = calculateDistanceKm(origin, destination);
    const isLive = mode !== 'transit' && differenceInHours(departAt, now) < LIVE_HORIZON_HOURS;
    const phase = (2 * Math.PI * now.getTime()) / VARIATION_PERIOD_MS;
    const factor = isLive ? 1 + VARIATION_RATIO * Math.sin(phase) : 1;
    const durationMinutes = calculateTypicalMinutes(distanceKm, mode, departAt) * factor;
    return Promise.resolve({ durationMinutes, isLive });
  }
}
