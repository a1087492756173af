import type { Clock } from '../../src/lib/clock.js';
import { startFeedServer, type FeedServer } from './feed-server.js';
import { SimulatedAirport } from './simulated-airport.js';

export interface FeedSimulator extends FeedServer {
  airport: SimulatedAirport;
}

export async function startFeedSimulator(clock: Clock): Promise<FeedSimulator> {
  const airport = new SimulatedAirport(clock);
  return Object.assign(await startFeedServer(airport), { airport });
}
