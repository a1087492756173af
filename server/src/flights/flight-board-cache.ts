import type { ServerDependencies } from '../context.js';
import type { NotificationListener } from '../database/notifications.js';

export class FlightBoardCache {
  constructor(_dependencies: ServerDependencies, _notifications: NotificationListener) {}
}
