import { addMinutes } from 'date-fns/addMinutes';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { LiveRecord } from '../../src/flights/feed/feed-records.js';
import { buildFlightId } from '../../src/flights/flight-id.js';
import { parseAirportWallTime } from '../../src/lib/airport-time.js';
import { getSeededInteger } from './seeded-random.js';
import { pickGate, type TimetableEntry } from './timetable.js';

const ANNOUNCEMENT_LEAD_MINUTES = 3 * 60;
const GATE_CHANGE_LEAD_MINUTES = 75;
const BELT_LEAD_MINUTES = 2 * 60;

type FeedStatus = NonNullable<LiveRecord['flight_status']>;

export interface FlightOverride {
  delayMinutes?: number;
  gate?: string;
  status?: FeedStatus;
  /** When `status` was set. It becomes the actual time of a departure or a landing. */
  statusSetAt?: Date;
}

/** The state of one flight at one moment. Times are those of its movement at Auckland. */
export interface SimulatedFlight {
  entry: TimetableEntry;
  scheduled: Date;
  delayMinutes: number;
  actual: Date | null;
  status: FeedStatus;
  gate: string;
  baggageBelt: string | null;
}

/** Draws a flight's disruptions from its id: about 15% run late, 4% change gate, 1% cancel. */
function drawDisruptions(entry: TimetableEntry, id: string) {
  const percentile = entry.isFixed ? 99 : getSeededInteger(id, 100);
  const maxDelayMinutes = percentile < 4 ? 120 : 40;
  return {
    isCancelled: percentile === 0,
    delayMinutes: percentile < 16 ? 5 + getSeededInteger(`delay ${id}`, maxDelayMinutes) : 0,
    gate: percentile >= 14 && percentile < 18 ? pickGate(entry.kind, id) : entry.gate,
  };
}

function calculateProgress(entry: TimetableEntry, movementTime: Date, now: Date): FeedStatus {
  const takeOffTime =
    entry.direction === 'departure'
      ? movementTime
      : addMinutes(movementTime, -entry.durationMinutes);
  if (now < takeOffTime) return 'scheduled';
  return now < addMinutes(takeOffTime, entry.durationMinutes) ? 'active' : 'landed';
}

function getBaggageBelt({ kind, flightIata }: TimetableEntry): string {
  return kind === 'international'
    ? `ITB${1 + getSeededInteger(flightIata, 6)}`
    : `DTB${kind === 'trunk' ? 2 : 3}`;
}

export function simulateFlight(
  entry: TimetableEntry,
  date: string,
  now: Date,
  override: FlightOverride = {},
): SimulatedFlight {
  const scheduled = parseAirportWallTime(`${date}T${entry.time}`);
  const minutesAhead = differenceInMinutes(scheduled, now);
  const isAnnounced = minutesAhead <= ANNOUNCEMENT_LEAD_MINUTES;
  const disruptions = drawDisruptions(
    entry,
    buildFlightId(entry.flightIata, date, entry.direction),
  );
  const isCancelled = isAnnounced && disruptions.isCancelled;

  const drawnDelayMinutes = isAnnounced && !isCancelled ? disruptions.delayMinutes : 0;
  const delayMinutes = override.delayMinutes ?? drawnDelayMinutes;
  const movementTime = addMinutes(scheduled, delayMinutes);
  const progress = isCancelled ? 'cancelled' : calculateProgress(entry, movementTime, now);
  // A `scheduled` override reinstates the flight, which then moves with the clock again.
  const status =
    override.status === 'scheduled'
      ? calculateProgress(entry, movementTime, now)
      : (override.status ?? progress);
  const hasMoved = status === 'landed' || (status === 'active' && entry.direction === 'departure');
  const hasBelt = entry.direction === 'arrival' && minutesAhead <= BELT_LEAD_MINUTES;

  return {
    entry,
    scheduled,
    delayMinutes,
    status,
    actual: hasMoved ? (movementTime <= now ? movementTime : (override.statusSetAt ?? now)) : null,
    gate:
      override.gate ?? (minutesAhead <= GATE_CHANGE_LEAD_MINUTES ? disruptions.gate : entry.gate),
    baggageBelt: hasBelt ? getBaggageBelt(entry) : null,
  };
}
