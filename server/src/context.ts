import type { Transporter } from 'nodemailer';
import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './database/database.js';
import type { NotificationListener } from './database/notifications.js';
import type { EventBroadcaster } from './events/event-broadcaster.js';
import type { FlightBoardCache } from './flights/flight-board-cache.js';
import type { ProcessRateLimiter } from './http/rate-limit.js';
import type { Clock } from './lib/clock.js';
import type { PaymentGateway } from './payments/payment-gateway.js';
import type { TravelTimeProvider } from './travel-times/travel-time-provider.js';

/** What an entry point supplies: real services in a release, fakes in development and tests. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  mailTransport: Transporter;
  /** `null` disables bookings. */
  paymentGateway: PaymentGateway | null;
  /** `null` makes every travel time a typical duration. */
  travelTimeProvider: TravelTimeProvider | null;
  /** Lets the admin's session cookie travel over plain HTTP. The release entry never sets it. */
  allowsInsecureCookies?: boolean;
}

/** The first parameter of every service function. */
export interface ServerContext extends ServerDependencies {
  notifications: NotificationListener;
  flightBoardCache: FlightBoardCache;
  eventBroadcaster: EventBroadcaster;
  processRateLimiter: ProcessRateLimiter;
}
