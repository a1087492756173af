import type { ServerContext } from '../../src/context.js';
import { pollFeedNow } from '../../src/flights/feed/feed-poll.service.js';
import { refreshSchedule } from '../../src/flights/feed/schedule.service.js';

/** Fills the board before the first request, without waiting for the recurring jobs. */
export async function seedFlights(context: ServerContext): Promise<void> {
  await pollFeedNow(context);
  await refreshSchedule(context);
}
