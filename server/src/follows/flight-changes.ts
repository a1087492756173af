import { addHours } from 'date-fns/addHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { Flight } from '../flights/flights.dto.js';

const MIN_TIME_CHANGE_MINUTES = 10;
// A window rather than a calendar day, so that it includes the evening before an early flight.
const TRAVEL_DAY_HOURS = 24;

/** What a follower is assumed to know: the flight when it was followed, or at the last email. */
export interface AlertBaseline {
  disruption: 'cancelled' | 'diverted' | null;
  time: string;
  terminal: string | null;
  gate: string | null;
}

export type FlightChange = 'cancelled' | 'diverted' | 'reinstated' | 'time' | 'terminal' | 'gate';

export function getMovementTime(flight: Flight): string {
  return flight.actual ?? flight.estimated ?? flight.scheduled;
}

export function createAlertBaseline(flight: Flight): AlertBaseline {
  const { status, terminal, gate } = flight;
  const disruption = status === 'cancelled' || status === 'diverted' ? status : null;
  return { disruption, time: getMovementTime(flight), terminal, gate };
}

/** Returns the changes that justify an email, most important first, and the next baseline. */
export function compareWithBaseline(
  baseline: AlertBaseline,
  flight: Flight,
  now: Date,
): { changes: FlightChange[]; nextBaseline: AlertBaseline } {
  const current = createAlertBaseline(flight);
  if (current.disruption) {
    const changes = current.disruption === baseline.disruption ? [] : [current.disruption];
    return { changes, nextBaseline: current };
  }
  if (baseline.disruption === 'cancelled') {
    return { changes: ['reinstated'], nextBaseline: current };
  }

  const travelDayEnd = addHours(now, TRAVEL_DAY_HOURS);
  const isTravelDay = [baseline.time, current.time].some(time => new Date(time) <= travelDayEnd);
  if (!isTravelDay || hasFlightMoved(flight)) return { changes: [], nextBaseline: current };

  const changes: FlightChange[] = [];
  if (Math.abs(differenceInMinutes(current.time, baseline.time)) >= MIN_TIME_CHANGE_MINUTES) {
    changes.push('time');
  }
  if (baseline.terminal !== null && baseline.terminal !== current.terminal)
    changes.push('terminal');
  if (baseline.gate !== null && baseline.gate !== current.gate) changes.push('gate');

  // Keeping the old time lets small moves accumulate until they reach the threshold.
  const time = changes.length > 0 ? current.time : baseline.time;
  return { changes, nextBaseline: { ...current, time } };
}

function hasFlightMoved({ actual, direction, status }: Flight): boolean {
  return (
    actual !== null || status === 'landed' || (direction === 'departure' && status === 'active')
  );
}
