import type { Clock } from '../lib/clock.js';
import type { TravelTimeProvider } from './travel-time-provider.js';

export function createValhallaProvider(_routingUrl: string, _clock: Clock): TravelTimeProvider {
  return {};
}
