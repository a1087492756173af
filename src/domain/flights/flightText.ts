import type { Flight } from '../../api/generated';
import { formatDateTime, formatTimeWithDay, joinDetails, type Instant } from '../../lib';
import { createDeepLinkUrl } from '../deepLinks';
import { getDisplayedTime, getFlightStatusDisplay } from './flightStatus';

export const HOME_AIRPORT = { iata: 'AKL', city: 'Auckland' };

type TerminalFields = Pick<Flight, 'terminal' | 'isInternational'>;

function usesInternationalTerminal({ terminal, isInternational }: TerminalFields): boolean {
  return terminal === 'I' || (terminal !== 'D' && isInternational);
}

export function getTerminalName(flight: TerminalFields): string {
  return usesInternationalTerminal(flight) ? 'International' : 'Domestic';
}

export function getShortTerminalName(flight: TerminalFields): string {
  return usesInternationalTerminal(flight) ? 'Intl' : 'Dom';
}

/** Returns "NZ101 to Sydney" or "FJ413 from Nadi". */
export function describeRoute({ flightIata, direction, otherAirportCity }: Flight): string {
  return `${flightIata} ${direction === 'departure' ? 'to' : 'from'} ${otherAirportCity}`;
}

/** Returns "Gate 12", or an arrival's "Belt 3" once it has one; `null` if neither is known. */
export function describeGateOrBelt({ direction, gate, baggageBelt }: Flight): string | null {
  if (direction === 'arrival' && baggageBelt) return `Belt ${baggageBelt}`;
  return gate ? `Gate ${gate}` : null;
}

/** Returns "Intl · Gate 12". A cancelled flight has no gate to go to. */
export function describeLocation(flight: Flight): string {
  return joinDetails(
    getShortTerminalName(flight),
    flight.status !== 'cancelled' && describeGateOrBelt(flight),
  );
}

/** Names the time that `getDisplayedTime` returns: "scheduled", "estimated", "departed" or "landed". */
export function getTimeLabel(flight: Flight): string {
  if (flight.status === 'cancelled') return 'scheduled';
  if (flight.actual) return flight.direction === 'departure' ? 'departed' : 'landed';
  return flight.estimated ? 'estimated' : 'scheduled';
}

function describeTerminalAndGate(flight: Flight): string {
  const gateOrBelt = flight.status === 'cancelled' ? null : describeGateOrBelt(flight);
  return [`${getTerminalName(flight)} terminal`, gateOrBelt].filter(Boolean).join(', ');
}

/** Returns a row's content as one sentence. Times name their day unless it is `referenceTime`'s. */
export function describeFlight(flight: Flight, referenceTime: Instant, now: Instant): string {
  const { time, isChanged } = getDisplayedTime(flight);
  return [
    describeRoute(flight),
    flight.airlineName,
    `scheduled ${formatTimeWithDay(flight.scheduled, referenceTime)}`,
    isChanged && `${getTimeLabel(flight)} ${formatTimeWithDay(time, referenceTime)}`,
    getFlightStatusDisplay(flight, now).label,
    describeTerminalAndGate(flight),
  ]
    .filter(Boolean)
    .join(', ');
}

export function createShareMessage(flight: Flight, now: Instant): string {
  const { time } = getDisplayedTime(flight);
  return [
    `${flight.airlineName} ${describeRoute(flight)}`,
    `${getFlightStatusDisplay(flight, now).detailedLabel}: ${formatDateTime(time)} Auckland time`,
    describeTerminalAndGate(flight),
    `Follow it in Godwit: ${createDeepLinkUrl('flight', flight.id)}`,
  ].join('\n');
}
