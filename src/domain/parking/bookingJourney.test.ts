import { buildFlight } from '../../../test/builders/flight';
import { buildItinerary } from '../../../test/builders/journey';
import { buildBooking } from '../../../test/builders/parking';
import { isBookingForItinerary } from './bookingJourney';

/** Departs on 12 Jan 2027 at 14:00. */
const FLIGHT = buildFlight();
const STAY = { entryAt: '2027-01-12T11:45:00+13:00', exitAt: '2027-01-15T10:00:00+13:00' };

it('matches a booking that names the flight, whatever its dates', () => {
  const booking = buildBooking({ flightId: FLIGHT.id });

  expect(isBookingForItinerary(booking, buildItinerary(), FLIGHT)).toBe(true);
});

it('ignores a booking that names another flight', () => {
  const booking = buildBooking({ ...STAY, flightId: 'QF140-2027-01-12-departure' });

  expect(isBookingForItinerary(booking, buildItinerary(), FLIGHT)).toBe(false);
});

describe('a booking that names no flight', () => {
  it.each([
    ['enters that morning', {}, true],
    ['enters 24 h before', { entryAt: '2027-01-11T14:00:00+13:00' }, true],
    ['enters 24 h 01 before', { entryAt: '2027-01-11T13:59:00+13:00' }, false],
    ['enters at the departure', { entryAt: '2027-01-12T14:00:00+13:00' }, false],
    ['exits before the departure', { exitAt: '2027-01-12T13:00:00+13:00' }, false],
  ])('%s', (_name, overrides, expected) => {
    const booking = buildBooking({ ...STAY, ...overrides });

    expect(isBookingForItinerary(booking, buildItinerary(), FLIGHT)).toBe(expected);
  });

  it('is not added to the journey of someone who is dropped off', () => {
    const itinerary = buildItinerary({ mode: 'dropoff' });

    expect(isBookingForItinerary(buildBooking(STAY), itinerary, FLIGHT)).toBe(false);
  });
});
