import type { FlightDirection } from '../../src/flights/flights.dto.js';
import { getSeededInteger } from './seeded-random.js';
import { SIMULATED_ROUTES, type RouteKind, type SimulatedRoute } from './simulated-routes.js';

/** One movement that repeats every day. */
export interface TimetableEntry {
  kind: RouteKind;
  direction: FlightDirection;
  flightIata: string;
  codeshareIatas: string[];
  otherAirportIata: string;
  durationMinutes: number;
  /** Auckland wall time, `HH:mm`. */
  time: string;
  gate: string;
  /** A fixed entry is never delayed, regated or cancelled at random, so tests can rely on it. */
  isFixed: boolean;
}

const GATE_RANGES: Record<RouteKind, { first: number; count: number }> = {
  international: { first: 1, count: 18 },
  trunk: { first: 20, count: 14 },
  regional: { first: 34, count: 17 },
};

const OPERATING_MINUTES: Record<RouteKind, Record<FlightDirection, [number, number]>> = {
  international: { departure: [6 * 60, 24 * 60], arrival: [4.5 * 60, 24 * 60] },
  trunk: { departure: [6 * 60, 21.5 * 60], arrival: [7 * 60, 23 * 60] },
  regional: { departure: [6.5 * 60, 21 * 60], arrival: [6.5 * 60, 22 * 60] },
};

const CODESHARE_PARTNERS: Record<string, string[]> = {
  NZ: ['SQ', 'UA', 'CA'],
  QF: ['EK', 'AA'],
  JQ: ['QF'],
};

type FixedTuple = [
  direction: FlightDirection,
  flightIata: string,
  time: string,
  otherAirportIata: string,
  gate: string,
  codeshareIatas?: string[],
];

const FIXED_FLIGHTS: FixedTuple[] = [
  ['departure', 'QF140', '06:10', 'SYD', '6'],
  ['departure', 'NZ401', '06:30', 'WLG', '29'],
  ['departure', 'NZ405', '07:30', 'WLG', '30'],
  ['departure', 'NZ415', '09:00', 'WLG', '31'],
  ['departure', 'NZ5007', '10:15', 'NPE', '42'],
  ['departure', 'NZ101', '14:00', 'SYD', '12', ['SQ4281']],
  ['departure', 'NZ6', '20:15', 'LAX', '16'],
  ['arrival', 'NZ102', '15:05', 'SYD', '8'],
  ['arrival', 'FJ413', '23:50', 'NAN', '4'],
];

export function pickGate(kind: RouteKind, seed: string): string {
  const { first, count } = GATE_RANGES[kind];
  return String(first + getSeededInteger(`gate ${seed}`, count));
}

function buildFixedEntry(tuple: FixedTuple): TimetableEntry {
  const [direction, flightIata, time, otherAirportIata, gate, codeshareIatas = []] = tuple;
  const route = SIMULATED_ROUTES.find(({ airportIata }) => airportIata === otherAirportIata);
  if (!route) {
    throw new Error(`otherAirportIata (${otherAirportIata}) has no simulated route`);
  }
  return {
    kind: route.kind,
    direction,
    flightIata,
    codeshareIatas,
    otherAirportIata,
    durationMinutes: route.durationMinutes,
    time,
    gate,
    isFixed: true,
  };
}

/** Spreads a route's flights over the operating day, one in each equal interval. */
function pickTime(route: SimulatedRoute, direction: FlightDirection, index: number): string {
  const [firstMinute, lastMinute] = OPERATING_MINUTES[route.kind][direction];
  const intervalMinutes = Math.floor((lastMinute - firstMinute) / route.dailyReturnCount);
  const seed = `${route.airlineIata}${route.firstNumber} ${direction} ${index}`;
  const minute = firstMinute + index * intervalMinutes + getSeededInteger(seed, intervalMinutes);
  const hours = String(Math.floor(minute / 60)).padStart(2, '0');
  const minutes = String((minute % 60) - (minute % 5)).padStart(2, '0');
  return `${hours}:${minutes}`;
}

function buildRouteEntries(route: SimulatedRoute, routeIndex: number): TimetableEntry[] {
  const partners = CODESHARE_PARTNERS[route.airlineIata] ?? [];
  return Array.from({ length: route.dailyReturnCount * 2 }, (_, index) => {
    const direction = index % 2 === 0 ? 'departure' : 'arrival';
    const flightIata = `${route.airlineIata}${route.firstNumber + index}`;
    const codeshareNumber = 6000 + routeIndex * 40 + index;
    return {
      kind: route.kind,
      direction,
      flightIata,
      codeshareIatas: partners
        .filter(partner => getSeededInteger(`${partner} ${route.firstNumber}`, 3) === 0)
        .map(partner => `${partner}${codeshareNumber}`),
      otherAirportIata: route.airportIata,
      durationMinutes: route.durationMinutes,
      time: pickTime(route, direction, Math.floor(index / 2)),
      gate: pickGate(route.kind, flightIata),
      isFixed: false,
    };
  });
}

export const TIMETABLE: TimetableEntry[] = [
  ...FIXED_FLIGHTS.map(buildFixedEntry),
  ...SIMULATED_ROUTES.flatMap(buildRouteEntries),
];
