import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import type { ServerContext } from '../context.js';
import type { Executor, Transaction } from '../database/database.js';
import { findFlights } from '../flights/flights.service.js';
import { ProblemError } from '../http/problem.js';
import type { Itinerary } from '../itineraries/itineraries.dto.js';
import {
  findItineraryRow,
  listItineraries,
  writeItineraryRow,
  type ItineraryRow,
} from '../itineraries/itineraries.service.js';
import { listBookedItineraryIds } from '../parking/bookings.service.js';
import { lockUser } from '../users/users.service.js';
import { getMovementTime } from './flight-changes.js';
import type { Follow, FollowUpdate, Trips } from './follows.dto.js';
import {
  lockFollowRow,
  listFollows,
  markFollowDeleted,
  upsertFollow,
  type TripKey,
} from './follows.service.js';

const FOLLOW_LIFETIME_HOURS = 24;
// Outlasts the follow, so that the app can still show the journey as expired.
const ITINERARY_LIFETIME_HOURS = 7 * 24;

export async function listCurrentFollows(
  context: ServerContext,
  userId: string,
): Promise<Follow[]> {
  return omitEndedTrips(
    context,
    await listFollows(context.database, userId),
    FOLLOW_LIFETIME_HOURS,
  );
}

export async function listCurrentItineraries(
  context: ServerContext,
  userId: string,
): Promise<Itinerary[]> {
  const itineraries = await listItineraries(context.database, userId);
  return omitEndedTrips(context, itineraries, ITINERARY_LIFETIME_HOURS);
}

export async function listCurrentTrips(context: ServerContext, userId: string): Promise<Trips> {
  return {
    follows: await listCurrentFollows(context, userId),
    itineraries: await listCurrentItineraries(context, userId),
  };
}

export function saveFollow(
  context: ServerContext,
  userId: string,
  flightId: string,
  { notify, createdAt }: FollowUpdate,
): Promise<void> {
  return editTrip(context, userId, flightId, (transaction, key) =>
    upsertFollow(transaction, key, { notify, createdAt: resolveEditTime(context, createdAt) }),
  );
}

/** Also deletes the flight's itinerary. Does nothing if the itinerary was edited later. */
export function deleteFollow(
  context: ServerContext,
  userId: string,
  flightId: string,
  deletedAt?: string,
): Promise<void> {
  const editedAt = resolveEditTime(context, deletedAt);
  return editTrip(context, userId, flightId, async (transaction, key) => {
    const hasLaterItinerary = await deleteOlderItinerary(transaction, key, editedAt);
    if (!hasLaterItinerary) await markFollowDeleted(transaction, key, editedAt);
  });
}

export function saveItinerary(
  context: ServerContext,
  userId: string,
  itinerary: Itinerary,
): Promise<void> {
  return editTrip(context, userId, itinerary.flightId, (transaction, key) =>
    applyItinerary(transaction, key, itinerary, resolveEditTime(context, itinerary.updatedAt)),
  );
}

export function deleteItinerary(
  context: ServerContext,
  userId: string,
  flightId: string,
  deletedAt?: string,
): Promise<void> {
  return editTrip(context, userId, flightId, async (transaction, key) => {
    await deleteOlderItinerary(transaction, key, resolveEditTime(context, deletedAt));
  });
}

/** Adds a guest's trips to the account. It is idempotent, and it skips unknown flights. */
export async function mergeTrips(
  context: ServerContext,
  userId: string,
  deviceTrips: Trips,
): Promise<Trips> {
  const { follows, itineraries } = deviceTrips;
  await context.database.transaction(async transaction => {
    await lockUser(transaction, userId);
    const flightIds = [...follows, ...itineraries].map(record => record.flightId);

    for (const flight of await findFlights(transaction, flightIds)) {
      const key = { userId, flight };
      for (const follow of follows.filter(({ flightId }) => flightId === flight.id)) {
        const stored = await lockFollowRow(transaction, key);
        const notify = stored?.deletedAt === null ? stored.notify : follow.notify;
        const createdAt = resolveEditTime(context, follow.createdAt);
        await upsertFollow(transaction, key, { notify, createdAt });
      }
      for (const itinerary of itineraries.filter(({ flightId }) => flightId === flight.id)) {
        const editedAt = resolveEditTime(context, itinerary.updatedAt);
        await applyItinerary(transaction, key, itinerary, editedAt);
      }
    }
  });
  return listCurrentTrips(context, userId);
}

/** Stores `itinerary` and follows its flight, unless the account has a version that wins. */
async function applyItinerary(
  transaction: Transaction,
  key: TripKey,
  itinerary: Itinerary,
  editedAt: Date,
): Promise<void> {
  const { userId } = key;
  const { id: itineraryId, flightId } = itinerary;
  const follow = await lockFollowRow(transaction, key);
  const stored = await findItineraryRow(transaction, userId, flightId);

  // An edit to a journey that was deleted by an unfollow must not restore the follow.
  if (follow?.deletedAt && stored?.itineraryId === itineraryId) return;
  if (stored && !(await supersedesStored(transaction, stored, itinerary, editedAt))) return;

  await writeItineraryRow(transaction, {
    userId,
    flightId,
    itineraryId,
    editedAt,
    document: itinerary,
  });
  if (follow?.deletedAt !== null) {
    await upsertFollow(transaction, key, { notify: true, createdAt: editedAt });
  }
}

/**
 * Of two itineraries for one flight, the one with a booking wins, and otherwise the later edit. A
 * draft does not replace a saved journey, because a draft has no reminders.
 */
async function supersedesStored(
  executor: Executor,
  stored: ItineraryRow,
  itinerary: Itinerary,
  editedAt: Date,
): Promise<boolean> {
  if (stored.document && stored.document.id !== itinerary.id) {
    const bookedIds = await listBookedItineraryIds(executor, stored.userId);
    const hasBooking = bookedIds.includes(itinerary.id);
    if (hasBooking !== bookedIds.includes(stored.document.id)) return hasBooking;
    if (itinerary.state === 'draft' && stored.document.state !== 'draft') return false;
  }
  return editedAt >= stored.editedAt;
}

/** Returns true if the itinerary remains because it was edited after `deletedAt`. */
async function deleteOlderItinerary(
  transaction: Transaction,
  { userId, flight }: TripKey,
  deletedAt: Date,
): Promise<boolean> {
  const stored = await findItineraryRow(transaction, userId, flight.id);
  if (stored && stored.editedAt > deletedAt) return stored.document !== null;

  await writeItineraryRow(transaction, {
    userId,
    flightId: flight.id,
    itineraryId: stored?.itineraryId ?? null,
    editedAt: deletedAt,
    document: null,
  });
  return false;
}

/** Runs `applyEdit` with the user locked, so that edits from several devices apply in sequence. */
function editTrip(
  context: ServerContext,
  userId: string,
  flightId: string,
  applyEdit: (transaction: Transaction, key: TripKey) => Promise<void>,
): Promise<void> {
  return context.database.transaction(async transaction => {
    const [flight] = await findFlights(transaction, [flightId]);
    if (!flight)
      throw new ProblemError(404, 'flight_not_found', `Flight ${flightId} was not found`);
    await lockUser(transaction, userId);
    await applyEdit(transaction, { userId, flight });
  });
}

/** Caps `deviceTime` at the present, so that a device with a fast clock cannot block later edits. */
function resolveEditTime({ clock }: ServerContext, deviceTime: string | undefined): Date {
  return deviceTime ? min([deviceTime, clock.now()]) : clock.now();
}

async function omitEndedTrips<TripRecord extends { flightId: string }>(
  { database, clock }: ServerContext,
  records: TripRecord[],
  lifetimeHours: number,
): Promise<TripRecord[]> {
  const flightIds = records.map(record => record.flightId);
  const currentFlightIds = (await findFlights(database, flightIds))
    .filter(flight => addHours(getMovementTime(flight), lifetimeHours) > clock.now())
    .map(flight => flight.id);
  return records.filter(record => currentFlightIds.includes(record.flightId));
}
