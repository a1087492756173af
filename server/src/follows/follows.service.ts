import { max } from 'date-fns/max';
import { and, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import type { Flight } from '../flights/flights.dto.js';
import { createAlertBaseline } from './flight-changes.js';
import type { Follow } from './follows.dto.js';
import { follows, type FollowRow } from './follows.table.js';

/** Identifies a member's records for one flight. */
export interface TripKey {
  userId: string;
  flight: Flight;
}

export async function listFollows(executor: Executor, userId: string): Promise<Follow[]> {
  const rows = await executor
    .select()
    .from(follows)
    .where(and(eq(follows.userId, userId), isNull(follows.deletedAt)))
    .orderBy(follows.createdAt, follows.flightId);
  return rows.map(({ flightId, notify, createdAt }) => ({
    flightId,
    notify,
    createdAt: createdAt.toISOString(),
  }));
}

/** Includes a tombstone. The lock keeps the email job from changing `alertBaseline` meanwhile. */
export async function lockFollowRow(
  executor: Executor,
  { userId, flight }: TripKey,
): Promise<FollowRow | undefined> {
  const [row] = await executor
    .select()
    .from(follows)
    .where(and(eq(follows.userId, userId), eq(follows.flightId, flight.id)))
    .for('update');
  return row;
}

/** Does nothing if the flight was unfollowed after `createdAt`. The caller locks the user. */
export async function upsertFollow(
  executor: Executor,
  key: TripKey,
  { notify, createdAt }: Pick<FollowRow, 'notify' | 'createdAt'>,
): Promise<void> {
  const stored = await lockFollowRow(executor, key);
  if (stored?.deletedAt && stored.deletedAt > createdAt) return;

  const isFollowing = stored?.deletedAt === null;
  await writeFollowRow(executor, key, {
    notify,
    createdAt: isFollowing ? max([stored.createdAt, createdAt]) : createdAt,
    alertBaseline: isFollowing ? stored.alertBaseline : createAlertBaseline(key.flight),
    deletedAt: null,
  });
}

/** Does nothing if the flight was followed after `deletedAt`. The caller locks the user. */
export async function markFollowDeleted(
  executor: Executor,
  key: TripKey,
  deletedAt: Date,
): Promise<void> {
  const stored = await lockFollowRow(executor, key);
  if (stored && (stored.deletedAt ?? stored.createdAt) > deletedAt) return;

  await writeFollowRow(executor, key, {
    notify: false,
    createdAt: stored?.createdAt ?? deletedAt,
    alertBaseline: createAlertBaseline(key.flight),
    deletedAt,
  });
}

async function writeFollowRow(
  executor: Executor,
  { userId, flight }: TripKey,
  values: Omit<FollowRow, 'userId' | 'flightId'>,
): Promise<void> {
  await executor
    .insert(follows)
    .values({ ...values, userId, flightId: flight.id })
    .onConflictDoUpdate({ target: [follows.userId, follows.flightId], set: values });
}
