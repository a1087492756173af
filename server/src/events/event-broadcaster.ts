import type { ServerDependencies } from '../context.js';
import type { NotificationListener } from '../database/notifications.js';

export class EventBroadcaster {
  constructor(_dependencies: ServerDependencies, _notifications: NotificationListener) {}

  /** Ends every open stream. Safe to call repeatedly. */
  close(): void {}
}
