import { buildFlight } from '../../../test/builders/flight';
import {
  parseTime,
  buildArrival,
  buildItinerary,
  buildJourneyInputs,
} from '../../../test/builders/journey';
import { calculateJourney } from './calculateJourney';
import { findNextTrip, hasFollowEnded } from './trips';

const NOW = parseTime('09:00');

function buildTrip(id, clockTime, overrides = {}) {
  const flight = buildFlight({ id, scheduled: parseTime(clockTime).toISOString(), ...overrides });
  return { flight, journey: undefined };
}

function findNextFlightId(...trips) {
  return findNextTrip(trips, NOW)?.flight.id;
}

describe('findNextTrip', () => {
  it('returns the earliest departure', () => {
    expect(findNextFlightId(buildTrip('late', '18:00'), buildTrip('early', '11:00'))).toBe('early');
  });

  it('skips a flight that has departed', () => {
    expect(findNextFlightId(buildTrip('departed', '08:50', { status: 'active' }))).toBeUndefined();
  });

  it('prefers a replacement flight to an earlier cancelled one', () => {
    const cancelled = buildTrip('cancelled', '11:00', { status: 'cancelled' });

    expect(findNextFlightId(cancelled, buildTrip('replacement', '18:00'))).toBe('replacement');
  });

  it('prefers a departure to an earlier arrival without a pick-up', () => {
    const arrival = buildTrip('arrival', '11:00', { direction: 'arrival' });

    expect(findNextFlightId(arrival, buildTrip('departure', '18:00'))).toBe('departure');
  });

  it('prefers an earlier planned pick-up to a departure', () => {
    const flight = buildArrival({ id: 'pickup', scheduled: parseTime('11:00').toISOString() });
    const pickup = { flight, journey: calculateJourney(buildJourneyInputs({ flight }), NOW) };

    expect(findNextFlightId(buildTrip('departure', '18:00'), pickup)).toBe('pickup');
  });

  it('keeps a pick-up whose passenger needs four hours to reach the hall', () => {
    const landedAt = parseTime('05:30').toISOString();
    const flight = buildArrival({ id: 'pickup', status: 'landed', actual: landedAt });
    const itinerary = buildItinerary({ flight, stepMinutes: { arrival: 240 } });
    const journey = calculateJourney(buildJourneyInputs({ flight, itinerary }), NOW);

    expect(findNextFlightId({ flight, journey })).toBe('pickup');
  });
});

describe('hasFollowEnded', () => {
  it.each([
    ['NZ101-2027-01-11-departure', false],
    ['NZ101-2027-01-04-departure', true],
  ])('for the uncached flight %s is %s', (flightId, expected) => {
    expect(hasFollowEnded(flightId, undefined, NOW)).toBe(expected);
  });
});
