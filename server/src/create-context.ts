import type { ServerContext, ServerDependencies } from './context.js';
import { NotificationListener } from './database/notifications.js';
import { EventBroadcaster } from './events/event-broadcaster.js';
import { FlightBoardCache } from './flights/flight-board-cache.js';
import { ProcessRateLimiter } from './http/rate-limit.js';

export async function createContext(dependencies: ServerDependencies): Promise<ServerContext> {
  const notifications = new NotificationListener(
    dependencies.config.DATABASE_URL,
    dependencies.logger,
  );
  const context = {
    ...dependencies,
    notifications,
    flightBoardCache: new FlightBoardCache(dependencies, notifications),
    eventBroadcaster: new EventBroadcaster(dependencies, notifications),
    processRateLimiter: new ProcessRateLimiter(),
  };
  await notifications.connect();
  return context;
}

export async function closeContext(context: ServerContext): Promise<void> {
  context.eventBroadcaster.close();
  context.mailTransport.close();
  await context.notifications.close();
  await context.database.$client.end();
}
