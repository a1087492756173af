import type { Flight, FlightBoard, FlightDetail } from '../../src/api/generated';
import { mergeFlightDetail } from '../../src/store/flights/flightCache';

const FEED_UPDATED_AT = '2027-01-12T09:41:00+13:00';

/** NZ101 to Sydney at 14:00 on 12 January 2027. The id and search terms follow `overrides`. */
export function buildFlight(overrides: Partial<Flight> = {}): Flight {
  const flight = {
    direction: 'departure' as const,
    flightIata: 'NZ101',
    codeshareIatas: [],
    airlineName: 'Air New Zealand',
    otherAirportIata: 'SYD',
    otherAirportName: 'Sydney Kingsford Smith Airport',
    otherAirportCity: 'Sydney',
    otherAirportCountryCode: 'AU',
    isInternational: true,
    scheduled: '2027-01-12T14:00:00+13:00',
    estimated: null,
    actual: null,
    terminal: 'I',
    gate: '12',
    baggageBelt: null,
    status: 'scheduled' as const,
    updatedAt: '2027-01-12T06:00:00+13:00',
    ...overrides,
  };
  const numbers = [flight.flightIata, ...flight.codeshareIatas];
  const searchTerms = [
    ...numbers,
    ...numbers.map(number => number.slice(2)),
    flight.airlineName,
    flight.otherAirportCity,
    flight.otherAirportIata,
  ].map(term => term.toLowerCase().replace(/ /g, ''));
  const id = `${flight.flightIata}-${flight.scheduled.slice(0, 10)}-${flight.direction}`;
  return { id, searchTerms, ...flight };
}

export function buildFlightDetail(overrides: Partial<FlightDetail> = {}): FlightDetail {
  return { statusHistory: [], feedUpdatedAt: FEED_UPDATED_AT, ...buildFlight(overrides) };
}

export function buildFlightBoard(overrides: Partial<FlightBoard> = {}): FlightBoard {
  return {
    direction: 'departure',
    date: '2027-01-12',
    flights: [buildFlight()],
    feedUpdatedAt: FEED_UPDATED_AT,
    isScheduleAvailable: true,
    lastScheduleDate: '2027-01-26',
    ...overrides,
  };
}

/** The flights slice with `flights` cached singly, for `preloadedState`. */
export function buildFlightsState(flights: Partial<FlightDetail>[]) {
  const state = {
    flightsById: {},
    boardsByKey: {},
    detailsById: {},
    streamConnectionCount: 0,
  };
  for (const flight of flights) mergeFlightDetail(state, buildFlightDetail(flight));
  return state;
}
