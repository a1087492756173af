import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context.js';
import type { Executor } from '../database/database.js';
import { findFlights } from '../flights/flights.service.js';
import { defineJob, enqueueJob } from '../jobs/job.js';
import { enqueueMail } from '../mail/mail.service.js';
import { findUsersByIds } from '../users/users.service.js';
import { buildFlightChangeMail } from './flight-change.mails.js';
import { compareWithBaseline } from './flight-changes.js';
import { follows } from './follows.table.js';

export const emailFlightFollowersJob = defineJob({
  name: 'email-flight-followers',
  payloadSchema: z.object({ flightId: z.string() }),
  run: (context, { flightId }) => emailFlightFollowers(context, flightId),
});

/** Queues one job per changed flight that a member follows. Call it in the poll's transaction. */
export async function enqueueFlightChangeEmails(
  executor: Executor,
  changeEvents: { flightId: string }[],
): Promise<void> {
  const flightIds = [...new Set(changeEvents.map(event => event.flightId))];
  if (flightIds.length === 0) return;

  const followedFlights = await executor
    .selectDistinct({ flightId: follows.flightId })
    .from(follows)
    .where(and(inArray(follows.flightId, flightIds), isNull(follows.deletedAt)));
  for (const payload of followedFlights) {
    await enqueueJob(executor, emailFlightFollowersJob, payload);
  }
}

/** Compares states, not events, so a repeated or reordered job sends nothing twice. */
async function emailFlightFollowers(context: ServerContext, flightId: string): Promise<void> {
  await context.database.transaction(async transaction => {
    const followRows = await transaction
      .select()
      .from(follows)
      .where(and(eq(follows.flightId, flightId), isNull(follows.deletedAt)))
      .orderBy(follows.userId)
      .for('update');
    const [flight] = await findFlights(transaction, [flightId]);
    if (!flight) return;

    const userIds = followRows.map(follow => follow.userId);
    const followers = await findUsersByIds(transaction, userIds);
    const followersById = new Map(followers.map(user => [user.id, user]));

    for (const { userId, notify, alertBaseline } of followRows) {
      const now = context.clock.now();
      const { changes, nextBaseline } = compareWithBaseline(alertBaseline, flight, now);
      if (isDeepStrictEqual(nextBaseline, alertBaseline)) continue;

      await transaction
        .update(follows)
        .set({ alertBaseline: nextBaseline })
        .where(and(eq(follows.userId, userId), eq(follows.flightId, flightId)));
      const follower = followersById.get(userId);
      if (changes.length > 0 && notify && follower?.emailAlertsOn) {
        await enqueueMail(transaction, buildFlightChangeMail(follower.email, flight, changes));
      }
    }
  });
}
