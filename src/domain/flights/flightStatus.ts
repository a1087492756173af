import type { Flight } from '../../api/generated';
import {
  formatDuration,
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_MINUTE,
  toEpochMs,
  type Instant,
} from '../../lib';
import { getMovementTime } from '../journey/flightTimes';
import { calculateItineraryState } from '../journey/itineraryState';

const LATE_THRESHOLD_MINUTES = 15;
const STALE_AFTER_MS = 5 * MILLISECONDS_PER_MINUTE;

export type FlightTone = 'primary' | 'neutral' | 'info' | 'warning' | 'error';

export interface FlightStatusDisplay {
  label: string;
  /** `label` with the size of a delay, where there is room for it. */
  detailedLabel: string;
  tone: FlightTone;
}

/** Returns the minutes from the scheduled time to the movement; negative if the flight is early. */
export function getDelayMinutes(flight: Flight): number {
  const delayMs = getMovementTime(flight).getTime() - toEpochMs(flight.scheduled);
  return Math.round(delayMs / MILLISECONDS_PER_MINUTE);
}

/** Returns the time to show first. A cancelled flight's last estimate no longer applies. */
export function getDisplayedTime(flight: Flight): {
  time: Date;
  isChanged: boolean;
  isLate: boolean;
} {
  const delayMinutes = flight.status === 'cancelled' ? 0 : getDelayMinutes(flight);
  return {
    time: delayMinutes === 0 ? new Date(flight.scheduled) : getMovementTime(flight),
    isChanged: delayMinutes !== 0,
    isLate: delayMinutes >= LATE_THRESHOLD_MINUTES,
  };
}

function createDisplay(label: string, tone: FlightTone, detailedLabel = label) {
  return { label, detailedLabel, tone };
}

export function getFlightStatusDisplay(flight: Flight, now: Instant): FlightStatusDisplay {
  const isDeparture = flight.direction === 'departure';
  switch (flight.status) {
    case 'scheduled':
      // More than a day ahead there is only a timetable, which is no evidence of punctuality.
      return toEpochMs(flight.scheduled) - toEpochMs(now) > MILLISECONDS_PER_DAY
        ? createDisplay('Scheduled', 'neutral')
        : createDisplay('On time', 'primary');
    case 'delayed':
      return createDisplay(
        'Delayed',
        'warning',
        `Delayed ${formatDuration(getDelayMinutes(flight))}`,
      );
    case 'active':
      return isDeparture
        ? createDisplay('Departed', 'info')
        : createDisplay('In the air', 'primary');
    case 'landed':
      return createDisplay(isDeparture ? 'Departed' : 'Landed', 'info');
    case 'cancelled':
      return createDisplay('Cancelled', 'error');
    case 'diverted':
      return createDisplay('Diverted', 'error');
    case 'incident':
      return createDisplay('Ask airline', 'warning');
  }
}

/** Returns advice for a status that the traveller must take up with the airline, else `null`. */
export function getDisruptionAdvice({ status, airlineName }: Flight): string | null {
  switch (status) {
    case 'cancelled':
      return `This flight has been cancelled. Contact ${airlineName} about rebooking.`;
    case 'diverted':
      return `This flight has been diverted to another airport. Check with ${airlineName} for details.`;
    case 'incident':
      return `There is an update about this flight. Please contact ${airlineName} for details.`;
    default:
      return null;
  }
}

/** Returns whether it is still useful to plan a trip to the airport for `flight`. */
export function canPlanJourney(flight: Flight, now: Date): boolean {
  return calculateItineraryState(flight, 'active', now) === 'active';
}

/** Returns whether the feed's last successful poll is more than five minutes before `now`. */
export function isFeedStale(feedUpdatedAt: string, now: Instant): boolean {
  return toEpochMs(now) - toEpochMs(feedUpdatedAt) > STALE_AFTER_MS;
}
