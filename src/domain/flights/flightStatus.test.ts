import { buildFlight } from '../../../test/builders/flight';
import {
  canPlanJourney,
  getDisplayedTime,
  getFlightStatusDisplay,
  isFeedStale,
} from './flightStatus';

const NOW = '2027-01-12T09:41:00+13:00';

it.each([
  ['departure', 'scheduled', 'On time'],
  ['departure', 'active', 'Departed'],
  ['departure', 'landed', 'Departed'],
  ['arrival', 'active', 'In the air'],
  ['arrival', 'landed', 'Landed'],
  ['arrival', 'incident', 'Ask airline'],
])('labels a %s with status %s "%s"', (direction, status, expected) => {
  expect(getFlightStatusDisplay(buildFlight({ direction, status }), NOW).label).toBe(expected);
});

it('does not call a flight on time more than a day ahead', () => {
  const flight = buildFlight({ scheduled: '2027-01-13T09:42:00+13:00' });

  expect(getFlightStatusDisplay(flight, NOW).label).toBe('Scheduled');
});

it('gives the size of a delay in the detailed label', () => {
  const flight = buildFlight({ status: 'delayed', estimated: '2027-01-12T15:30:00+13:00' });

  expect(getFlightStatusDisplay(flight, NOW).detailedLabel).toBe('Delayed 1 h 30 min');
});

it('shows the scheduled time of a flight that was delayed and then cancelled', () => {
  const flight = buildFlight({ status: 'cancelled', estimated: '2027-01-12T15:30:00+13:00' });

  expect(getDisplayedTime(flight).time).toEqual(new Date('2027-01-12T14:00:00+13:00'));
});

it.each([
  ['departure', 'delayed', true],
  ['departure', 'active', false],
  ['arrival', 'active', true],
  ['arrival', 'diverted', false],
])('for a %s with status %s, planning is possible: %s', (direction, status, expected) => {
  expect(canPlanJourney(buildFlight({ direction, status }), new Date(NOW))).toBe(expected);
});

it.each([
  ['2027-01-12T09:36:00+13:00', false],
  ['2027-01-12T09:35:59+13:00', true],
])('at 09:41, a poll at %s is stale: %s', (feedUpdatedAt, expected) => {
  expect(isFeedStale(feedUpdatedAt, NOW)).toBe(expected);
});
