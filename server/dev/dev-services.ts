import type { DevClock } from './dev-clock.js';
import type { FakePaymentGateway } from './fake-payment-gateway.js';
import type { FeedSimulator } from './feed-simulator/feed-simulator.js';
import type { SimulatedTravelTimeProvider } from './simulated-travel-time-provider.js';

/** The fakes that the `/dev` routes control. */
export interface DevServices {
  clock: DevClock;
  feedSimulator: FeedSimulator;
  paymentGateway: FakePaymentGateway;
  travelTimeProvider: SimulatedTravelTimeProvider;
}
