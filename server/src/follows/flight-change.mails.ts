import type { Flight } from '../flights/flights.dto.js';
import { formatAirportDateTime, formatAirportTime, toAirportDate } from '../lib/airport-time.js';
import type { Mail } from '../mail/mail.service.js';
import { getMovementTime, type FlightChange } from './flight-changes.js';

const TERMINAL_NAMES: Record<string, string> = { I: 'International', D: 'Domestic' };

const FOOTNOTE =
  'Times are Auckland time. You get this email because you follow this flight. To stop these emails, open Profile, then Notifications, in Godwit.';

export function buildFlightChangeMail(to: string, flight: Flight, changes: FlightChange[]): Mail {
  const preposition = flight.direction === 'departure' ? 'to' : 'from';
  const summary = changes.map(change => describeChange(change, flight)).join(' and ');
  const headline = `${flight.flightIata} ${preposition} ${flight.otherAirportCity} ${summary}`;
  const isDisrupted = flight.status === 'cancelled' || flight.status === 'diverted';

  return {
    to,
    subject: headline,
    heading: headline,
    paragraphs: [
      isDisrupted
        ? `Contact ${flight.airlineName} before you come to the airport.`
        : describeNextStep(flight, changes),
    ],
    details: listDetails(flight, isDisrupted),
    footnote: FOOTNOTE,
  };
}

function describeChange(change: FlightChange, flight: Flight): string {
  switch (change) {
    case 'cancelled':
      return 'is cancelled';
    case 'diverted':
      return 'has been diverted';
    case 'reinstated':
      return 'is no longer cancelled';
    case 'time':
      return `now ${flight.direction === 'departure' ? 'departs' : 'arrives'} ${describeTime(flight)}`;
    case 'terminal':
      return `has moved to the ${getTerminalName(flight)} terminal`;
    case 'gate':
      return `has moved to gate ${flight.gate}`;
  }
}

function describeTime(flight: Flight): string {
  const time = new Date(getMovementTime(flight));
  const isScheduledDay = toAirportDate(time) === toAirportDate(new Date(flight.scheduled));
  return isScheduledDay ? `at ${formatAirportTime(time)}` : `on ${formatAirportDateTime(time)}`;
}

function describeNextStep(flight: Flight, changes: FlightChange[]): string {
  const nextStep = 'Open Godwit to update your leave-by time and reminders.';
  const isDelayedDeparture =
    changes.includes('time') && flight.direction === 'departure' && flight.estimated !== null;
  return isDelayedDeparture
    ? `${nextStep} Bag drop usually still closes at its original time.`
    : nextStep;
}

function listDetails(flight: Flight, isDisrupted: boolean): Mail['details'] {
  const formatInstant = (instant: string | null) =>
    instant && formatAirportDateTime(new Date(instant));
  const details = {
    Airline: flight.airlineName,
    Scheduled: formatInstant(flight.scheduled),
    ...(!isDisrupted && {
      Expected: formatInstant(flight.estimated),
      Terminal: getTerminalName(flight),
      Gate: flight.gate,
    }),
  };
  return Object.entries(details).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function getTerminalName({ terminal }: Flight): string | null {
  return terminal && (TERMINAL_NAMES[terminal] ?? terminal);
}
