import type { Executor } from '../database/database.js';
import { sendNotification } from '../database/notifications.js';

// An id has at most 28 bytes, which keeps a payload under PostgreSQL's 8,000-byte limit.
const MAX_IDS_PER_NOTIFICATION = 200;

/** Sends at least one notification, since boards change even when no known flight does. */
export async function notifyFlightsChanged(executor: Executor, flightIds: string[]): Promise<void> {
  let offset = 0;
  do {
    const payload = flightIds.slice(offset, offset + MAX_IDS_PER_NOTIFICATION).join(',');
    await sendNotification(executor, 'flights', payload);
    offset += MAX_IDS_PER_NOTIFICATION;
  } while (offset < flightIds.length);
}

export function parseNotifiedFlightIds(payload: string): string[] {
  return payload === '' ? [] : payload.split(',');
}
