import type { Clock } from '../src/lib/clock.js';

export class SimulatedTravelTimeProvider {
  constructor(_clock: Clock) {}
}
