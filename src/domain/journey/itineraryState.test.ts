import { buildFlight } from '../../../test/builders/flight';
import { buildArrival, parseTime } from '../../../test/builders/journey';
import { calculateItineraryState } from './itineraryState';

const NOW = parseTime('12:00');

describe('a departure', () => {
  it.each([
    ['scheduled', 'active'],
    ['delayed', 'active'],
    ['incident', 'active'],
    ['active', 'departed'],
    ['landed', 'departed'],
    ['diverted', 'departed'],
    ['cancelled', 'cancelled'],
  ])('with status %s makes the itinerary %s', (status, expectedState) => {
    expect(calculateItineraryState(buildFlight({ status }), 'active', NOW)).toBe(expectedState);
  });

  it('stays a draft until it is saved', () => {
    expect(calculateItineraryState(buildFlight(), 'draft', NOW)).toBe('draft');
  });

  it('reactivates when a cancelled flight is reinstated', () => {
    expect(calculateItineraryState(buildFlight(), 'cancelled', NOW)).toBe('active');
  });

  it.each([
    ['scheduled', {}, '14:00'],
    ['estimated', { estimated: '2027-01-12T15:00:00+13:00' }, '15:00'],
    [
      'actual',
      { estimated: '2027-01-12T15:00:00+13:00', actual: '2027-01-12T15:10:00+13:00' },
      '15:10',
    ],
  ])('expires exactly 24 hours after the %s time', (_, times, clockTime) => {
    const flight = buildFlight({ ...times, status: 'active' });
    const expiryTime = new Date(`2027-01-13T${clockTime}:00+13:00`);

    const states = [new Date(expiryTime.getTime() - 1), expiryTime].map(now =>
      calculateItineraryState(flight, 'active', now),
    );

    expect(states).toEqual(['departed', 'expired']);
  });
});

describe('a pick-up', () => {
  it.each([
    ['active', 'active'],
    ['diverted', 'cancelled'],
    ['cancelled', 'cancelled'],
  ])('with status %s makes the itinerary %s', (status, expectedState) => {
    expect(calculateItineraryState(buildArrival({ status }), 'active', NOW)).toBe(expectedState);
  });

  it.each([
    ['11:59', 'active'],
    ['12:00', 'departed'],
  ])('that landed at 10:00 is at %s %s', (clockTime, expectedState) => {
    const flight = buildArrival({ status: 'landed', actual: parseTime('10:00').toISOString() });

    expect(calculateItineraryState(flight, 'active', parseTime(clockTime))).toBe(expectedState);
  });
});
