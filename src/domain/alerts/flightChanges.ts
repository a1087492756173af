import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Flight, FlightStatus } from '../../api/generated';
import { getMovementTime, hasFlightDeparted } from '../journey';

const TIME_THRESHOLD_MINUTES = 10;
/** A departure or landing that is received later than this produces no alert. */
const MAX_MOVEMENT_AGE_HOURS = 3;

type AlertStatus = Exclude<FlightStatus, 'delayed'>;

/** What the user was last told about a flight, or saw when they followed it. */
export interface FlightBaseline {
  time: string;
  gate: string | null;
  terminal: string | null;
  status: AlertStatus;
}

export type FlightChange =
  | { kind: 'status'; status: AlertStatus }
  | { kind: 'time'; previousTime: string }
  | { kind: 'gate'; previousGate: string | null }
  | { kind: 'terminal' };

/** An airborne arrival alternates between `active` and `delayed`, but departs only once. */
function getAlertStatus({ status }: Flight, previousStatus?: AlertStatus): AlertStatus {
  if (status !== 'delayed' && status !== 'scheduled') return status;
  return previousStatus === 'active' ? 'active' : 'scheduled';
}

function isStatusReportable(flight: Flight, status: AlertStatus, previous: AlertStatus, now: Date) {
  if (status === previous) return false;
  if (status === 'scheduled') return previous === 'cancelled' || previous === 'diverted';
  const isMovementHere = status === (flight.direction === 'departure' ? 'active' : 'landed');
  return (
    !isMovementHere || differenceInHours(now, getMovementTime(flight)) < MAX_MOVEMENT_AGE_HOURS
  );
}

function isAwaitingMovement(flight: Flight): boolean {
  return !hasFlightDeparted(flight) && !['landed', 'cancelled', 'diverted'].includes(flight.status);
}

/**
 * Returns how `flight` differs from `baseline`, and the baseline after those changes are reported.
 * Without a baseline nothing has changed, so following a flight does not replay its history.
 */
export function detectFlightChanges(
  flight: Flight,
  baseline: FlightBaseline | undefined,
  now: Date,
): { baseline: FlightBaseline; changes: FlightChange[] } {
  const { gate, terminal } = flight;
  const time = getMovementTime(flight).toISOString();
  const status = getAlertStatus(flight, baseline?.status);
  const current = { time, gate, terminal, status };
  if (!baseline) return { baseline: current, changes: [] };

  const changes: FlightChange[] = [];
  if (isStatusReportable(flight, status, baseline.status, now))
    changes.push({ kind: 'status', status });
  if (!isAwaitingMovement(flight)) return { baseline: current, changes };

  const hasTimeMoved = Math.abs(differenceInMinutes(time, baseline.time)) >= TIME_THRESHOLD_MINUTES;
  if (hasTimeMoved) changes.push({ kind: 'time', previousTime: baseline.time });
  if (terminal && baseline.terminal && terminal !== baseline.terminal) {
    changes.push({ kind: 'terminal' });
  }
  if (gate && gate !== baseline.gate && (baseline.gate || flight.direction === 'departure')) {
    changes.push({ kind: 'gate', previousGate: baseline.gate });
  }
  // Smaller moves keep the previous time, so that they add up.
  return { baseline: { ...current, time: hasTimeMoved ? time : baseline.time }, changes };
}
