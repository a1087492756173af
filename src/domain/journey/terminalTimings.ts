import { subMinutes } from 'date-fns/subMinutes';
import type { Flight, Terminal } from '../../api/generated';
import type { StepTiming } from './types';

/** Returns the flight's terminal or, if the feed names none, the one that serves its kind of route. */
export function findFlightTerminal(
  terminals: readonly Terminal[],
  flight: Flight,
): Terminal | undefined {
  const defaultCode = flight.isInternational ? 'I' : 'D';
  return (
    terminals.find(terminal => terminal.code === flight.terminal) ??
    terminals.find(terminal => terminal.code === defaultCode)
  );
}

/** Reads a lettered gate such as "4B" as 4. Returns null if the gate is unknown or has no number. */
export function getGateNumber(flight: Flight): number | null {
  return Number.parseInt(flight.gate ?? '', 10) || null;
}

function findGateRange(terminal: Terminal, flight: Flight) {
  const gateNumber = getGateNumber(flight);
  if (gateNumber === null) return undefined;
  return terminal.gateRanges.find(
    range => gateNumber >= range.firstGate && gateNumber <= range.lastGate,
  );
}

/** An unknown gate counts as screened. */
export function isScreeningRequired(terminal: Terminal, flight: Flight): boolean {
  return findGateRange(terminal, flight)?.hasScreening ?? true;
}

export function getWalkTiming(terminal: Terminal, flight: Flight): StepTiming {
  const gateRange = findGateRange(terminal, flight);
  if (gateRange) return { minutes: gateRange.walkMinutes, basis: 'typical' };

  const walkMinutes = terminal.gateRanges.map(range => range.walkMinutes);
  return { minutes: Math.max(0, ...walkMinutes), basis: 'longestWalk' };
}

/** Bag drop closes relative to the scheduled time, even when the flight is delayed. */
export function calculateBagDropCutoff(terminal: Terminal, flight: Flight): Date {
  const cutoffMinutes =
    flight.otherAirportCountryCode === 'US'
      ? terminal.bagDropCutoffMinutesToUsa
      : terminal.bagDropCutoffMinutes;
  return subMinutes(flight.scheduled, cutoffMinutes);
}
