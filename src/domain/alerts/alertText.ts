import type { Flight, FlightStatus } from '../../api/generated';
import { formatTimeWithDay, toEpochMs } from '../../lib';
import { createDeepLinkUrl } from '../deepLinks';
import {
  describeRoute,
  getDelayMinutes,
  getDisruptionAdvice,
  getTerminalName,
  HOME_AIRPORT,
} from '../flights';
import { getMovementTime, type Journey, type Trip } from '../journey';
import { isLeavePending, type NotificationMessage } from '../reminders';
import type { FlightChange } from './flightChanges';

interface AlertText {
  title: string;
  sentences: (string | false | null | undefined)[];
}

function describeExpectedTime(flight: Flight, now: Date): string {
  const verb = flight.direction === 'departure' ? 'Departs' : 'Lands';
  return `${verb} at ${formatTimeWithDay(getMovementTime(flight), now)}.`;
}

/** A delay must not suggest leaving later when bag drop still closes on the scheduled time. */
function describeLeaveBy(journey: Journey | undefined, now: Date): string | null {
  if (!journey || !isLeavePending(journey)) return null;
  const leaveBy = journey.leaveBy > now ? `by ${formatTimeWithDay(journey.leaveBy, now)}` : 'now';
  return journey.deadline === 'bagDrop' && journey.bagDropCutoff
    ? `Bag drop closes at ${formatTimeWithDay(journey.bagDropCutoff, now)}, so leave ${leaveBy}.`
    : `Leave ${leaveBy}.`;
}

function describeStatus({ flight, journey }: Trip, status: FlightStatus, now: Date): AlertText {
  const route = describeRoute(flight);
  const isDeparture = flight.direction === 'departure';
  const time = formatTimeWithDay(getMovementTime(flight), now);
  switch (status) {
    case 'cancelled':
    case 'diverted':
      return {
        title: `${route} is ${status}`,
        sentences: [
          getDisruptionAdvice(flight),
          journey?.state === 'cancelled' && 'Your reminders have stopped.',
        ],
      };
    case 'incident':
      return { title: `Update on ${route}`, sentences: [getDisruptionAdvice(flight)] };
    case 'active':
      return {
        title: `${route} has departed`,
        sentences: [
          isDeparture ? `Left ${HOME_AIRPORT.city} at ${time}.` : describeExpectedTime(flight, now),
        ],
      };
    case 'landed':
      return {
        title: `${route} has landed`,
        sentences: isDeparture
          ? [`It has arrived in ${flight.otherAirportCity}.`]
          : [
              `Landed at ${time}, ${getTerminalName(flight)} terminal.`,
              flight.baggageBelt && `Bags on belt ${flight.baggageBelt}.`,
            ],
      };
    case 'scheduled':
    case 'delayed':
      return {
        title: `${route} is back on`,
        sentences: [describeExpectedTime(flight, now), describeLeaveBy(journey, now)],
      };
  }
}

function describeTimeChange({ flight, journey }: Trip, previousTime: string, now: Date): AlertText {
  const time = getMovementTime(flight);
  const isDelay = time.getTime() > toEpochMs(previousTime) && getDelayMinutes(flight) > 0;
  const change = isDelay ? 'is delayed to' : 'is now due at';
  return {
    title: `${flight.flightIata} ${change} ${formatTimeWithDay(time, now)}`,
    sentences: [
      `${describeRoute(flight)} was due at ${formatTimeWithDay(previousTime, now)}.`,
      describeLeaveBy(journey, now),
    ],
  };
}

function describeChange(trip: Trip, change: FlightChange, now: Date): AlertText {
  const { flight } = trip;
  switch (change.kind) {
    case 'status':
      return describeStatus(trip, change.status, now);
    case 'time':
      return describeTimeChange(trip, change.previousTime, now);
    case 'terminal':
      return {
        title: `${flight.flightIata} has moved to the ${getTerminalName(flight)} terminal`,
        sentences: [describeExpectedTime(flight, now)],
      };
    case 'gate':
      return {
        title: `${flight.flightIata} ${change.previousGate ? 'has moved to' : 'leaves from'} gate ${flight.gate}`,
        sentences: [
          change.previousGate && `It was gate ${change.previousGate}.`,
          describeExpectedTime(flight, now),
        ],
      };
  }
}

/** A newer alert of the same kind replaces the older one, so no outdated gate stays on screen. */
export function createFlightAlert(
  trip: Trip,
  change: FlightChange,
  now: Date,
): NotificationMessage {
  const { title, sentences } = describeChange(trip, change, now);
  return {
    id: `alert:${trip.flight.id}:${change.kind}`,
    title,
    body: sentences.filter(Boolean).join(' '),
    url: createDeepLinkUrl(trip.journey ? 'journey' : 'flight', trip.flight.id),
  };
}
