import type { Flight, FlightChangeEvent, FlightStatus } from '../../api/generated';
import { formatTime, formatTimeWithDay, toEpochMs } from '../../lib';
import type { FlightTone } from './flightStatus';
import { getTerminalName, HOME_AIRPORT } from './flightText';

export type HistoryKind = Exclude<FlightChangeEvent['field'], 'status'> | FlightStatus;

interface ChangeDescription {
  kind: HistoryKind;
  tone?: FlightTone;
  title: string;
  subtitle?: string;
}

export interface HistoryEntry extends ChangeDescription {
  id: number;
  occurredAt: string;
}

function describeStatusChange(status: FlightStatus, flight: Flight): ChangeDescription {
  const [origin, destination] =
    flight.direction === 'departure'
      ? [HOME_AIRPORT.city, flight.otherAirportCity]
      : [flight.otherAirportCity, HOME_AIRPORT.city];
  switch (status) {
    case 'scheduled':
      return { kind: 'scheduled', title: 'Back on the schedule' };
    case 'delayed':
      return { kind: status, tone: 'warning', title: 'Delayed' };
    case 'active':
      return { kind: status, tone: 'info', title: `Departed ${origin}` };
    case 'landed':
      return { kind: status, tone: 'info', title: `Landed in ${destination}` };
    case 'cancelled':
      return { kind: status, tone: 'error', title: 'Cancelled' };
    case 'diverted':
      return { kind: status, tone: 'error', title: 'Diverted' };
    case 'incident':
      return { kind: status, tone: 'warning', title: `Update from ${flight.airlineName}` };
  }
}

function describeTimeChange(
  field: 'scheduled' | 'estimated',
  previousValue: string | null,
  value: string | null,
  { scheduled }: Flight,
): ChangeDescription {
  const time = formatTimeWithDay(value ?? scheduled, scheduled);
  const subtitle = `Was ${formatTimeWithDay(previousValue ?? scheduled, scheduled)}`;
  if (field === 'scheduled') return { kind: field, title: `Rescheduled to ${time}`, subtitle };
  if (value === null) return { kind: field, title: `Back on time for ${time}`, subtitle };

  const isLater = toEpochMs(value) > toEpochMs(previousValue ?? scheduled);
  return isLater && toEpochMs(value) > toEpochMs(scheduled)
    ? { kind: 'delayed', tone: 'warning', title: `Delayed to ${time}`, subtitle }
    : { kind: field, title: `Now expected at ${time}`, subtitle };
}

function describeChange(event: FlightChangeEvent, flight: Flight): ChangeDescription {
  const { field: kind, previousValue, value } = event;
  switch (kind) {
    case 'status':
      return describeStatusChange(value, flight);
    case 'scheduled':
    case 'estimated':
      return describeTimeChange(kind, previousValue, value, flight);
    case 'terminal': {
      const terminalName = getTerminalName({ ...flight, terminal: value });
      return { kind, title: `${previousValue ? 'Moved to' : 'At'} the ${terminalName} terminal` };
    }
    case 'gate':
      return previousValue
        ? { kind, title: `Gate changed to ${value}`, subtitle: `Was gate ${previousValue}` }
        : { kind, title: `Gate ${value} announced` };
    case 'baggageBelt':
      return {
        kind,
        title: `Bags on belt ${value}`,
        subtitle: previousValue ? `Was belt ${previousValue}` : undefined,
      };
  }
}

/** Entering or leaving `delayed` follows from a change of estimate, which has its own entry. */
function isImpliedByEstimate(event: FlightChangeEvent, events: FlightChangeEvent[]): boolean {
  if (event.field !== 'status') return false;
  const statuses = [event.previousValue, event.value];
  return (
    statuses.includes('delayed') &&
    statuses.includes('scheduled') &&
    events.some(other => other.field === 'estimated' && other.occurredAt === event.occurredAt)
  );
}

/** Describes `events` (oldest first) in the traveller's words, newest first. */
export function describeHistory(flight: Flight, events: FlightChangeEvent[]): HistoryEntry[] {
  return events
    .filter(event => !isImpliedByEstimate(event, events))
    .map(event => ({
      id: event.id,
      occurredAt: event.occurredAt,
      ...describeChange(event, flight),
    }))
    .reverse();
}

/** Describes the time and gate that the flight had before the first of `events` (oldest first). */
export function describeOriginalSchedule(flight: Flight, events: FlightChangeEvent[]) {
  const firstTimeChange = events.find(event => event.field === 'scheduled');
  const firstGateChange = events.find(event => event.field === 'gate');
  const time = firstTimeChange?.previousValue ?? flight.scheduled;
  const gate = firstGateChange ? firstGateChange.previousValue : flight.gate;
  return { title: `Scheduled for ${formatTime(time)}`, subtitle: gate && `Gate ${gate}` };
}
