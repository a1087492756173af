import type { Flight, Itinerary, Terminal } from '../../src/api/generated';
import {
  createItinerary,
  setParkingMinutes,
  setStepMinutes,
  type JourneyInputs,
  type OutletVisit,
  type TravelEstimate,
} from '../../src/domain/journey';
import { buildFlight } from './flight';

/** Returns the instant of a clock time in Auckland on Tuesday 12 January 2027. */
export function parseTime(clockTime: string): Date {
  return new Date(`2027-01-12T${clockTime}:00+13:00`);
}

export const INTERNATIONAL_TERMINAL: Terminal = {
  code: 'I',
  name: 'International',
  lat: -37.0048,
  lng: 174.7828,
  checkInMinutesWithBag: 15,
  checkInMinutesWithoutBag: 5,
  bagDropCutoffMinutes: 90,
  bagDropCutoffMinutesToUsa: 120,
  typicalScreeningMinutes: 20,
  arrivalsHallMinutes: 30,
  gateRanges: [
    { firstGate: 1, lastGate: 14, walkMinutes: 10, hasScreening: true },
    { firstGate: 15, lastGate: 18, walkMinutes: 15, hasScreening: true },
  ],
};

export const DOMESTIC_TERMINAL: Terminal = {
  code: 'D',
  name: 'Domestic',
  lat: -37.0064,
  lng: 174.7926,
  checkInMinutesWithBag: 10,
  checkInMinutesWithoutBag: 0,
  bagDropCutoffMinutes: 30,
  bagDropCutoffMinutesToUsa: 30,
  typicalScreeningMinutes: 10,
  arrivalsHallMinutes: 10,
  gateRanges: [
    { firstGate: 20, lastGate: 33, walkMinutes: 5, hasScreening: true },
    { firstGate: 34, lastGate: 50, walkMinutes: 8, hasScreening: false },
  ],
};

export const TERMINALS = [INTERNATIONAL_TERMINAL, DOMESTIC_TERMINAL];

/** FJ413 from Nadi, due at 23:50. */
export function buildArrival(overrides: Partial<Flight> = {}): Flight {
  return buildFlight({
    id: 'FJ413-2027-01-12-arrival',
    direction: 'arrival',
    flightIata: 'FJ413',
    airlineName: 'Fiji Airways',
    otherAirportIata: 'NAN',
    otherAirportCity: 'Nadi',
    scheduled: parseTime('23:50').toISOString(),
    gate: null,
    ...overrides,
  });
}

interface ItineraryOptions extends Partial<Itinerary> {
  flight?: Flight;
  /** Minutes that the user entered, by step id. */
  stepMinutes?: Record<string, number>;
}

/** An active itinerary by car without a bag: travel 40, shopping and dining 30, buffer 15. */
export function buildItinerary({
  flight = buildFlight(),
  stepMinutes = {},
  ...overrides
}: ItineraryOptions = {}): Itinerary {
  let itinerary = createItinerary(
    '6f1c2f0e-8a57-4c58-9d0b-3f2f5a1c7e10',
    flight,
    {
      startLat: -36.8446,
      startLng: 174.7668,
      startLabel: '12 Queen Street, Auckland Central, Auckland',
      startPrecision: 'address',
      hasCheckedBag: false,
    },
    parseTime('08:00'),
  );
  itinerary.steps = itinerary.steps.map(step =>
    step.type === 'travel' ? { ...step, minutes: 40 } : step,
  );
  for (const [stepId, minutes] of Object.entries(stepMinutes)) {
    itinerary =
      stepId === 'parking'
        ? setParkingMinutes(itinerary, minutes, null)
        : setStepMinutes(itinerary, stepId, minutes);
  }
  return { ...itinerary, state: 'active', ...overrides };
}

export function buildTravelEstimate(overrides: Partial<TravelEstimate> = {}): TravelEstimate {
  return {
    durationMinutes: 40,
    source: 'live',
    isHeavyTraffic: false,
    isLastKnown: false,
    updatedAt: parseTime('09:00').toISOString(),
    ...overrides,
  };
}

export function buildOutletVisit(overrides: Partial<OutletVisit> = {}): OutletVisit {
  return {
    outletId: 'harbour-roast',
    name: 'Harbour Roast',
    type: 'dine',
    isAirside: true,
    minutes: 15,
    ...overrides,
  };
}

export function buildJourneyInputs(overrides: Partial<JourneyInputs> = {}): JourneyInputs {
  const flight = overrides.flight ?? buildFlight();
  return {
    flight,
    itinerary: buildItinerary({ flight }),
    terminal: flight.isInternational ? INTERNATIONAL_TERMINAL : DOMESTIC_TERMINAL,
    travelEstimate: buildTravelEstimate(),
    ...overrides,
  };
}
