import { buildFlight } from '../../../test/builders/flight';
import { createShareMessage, describeFlight, describeLocation } from './flightText';

const NOW = '2027-01-12T09:41:00+13:00';

it('describes a delay past midnight as one sentence with the day', () => {
  const flight = buildFlight({
    status: 'delayed',
    scheduled: '2027-01-12T23:50:00+13:00',
    estimated: '2027-01-13T01:20:00+13:00',
  });

  expect(describeFlight(flight, NOW, NOW)).toBe(
    'NZ101 to Sydney, Air New Zealand, scheduled 23:50, estimated Wed 01:20, Delayed, International terminal, Gate 12',
  );
});

it.each([
  ['a departure’s gate', {}, 'Intl · Gate 12'],
  ['an arrival’s belt', { direction: 'arrival', baggageBelt: '3' }, 'Intl · Belt 3'],
  ['no gate for a cancelled flight', { status: 'cancelled' }, 'Intl'],
  [
    'the usual terminal when none is given',
    { terminal: null, isInternational: false, gate: null },
    'Dom',
  ],
])('shows %s', (_name, overrides, expected) => {
  expect(describeLocation(buildFlight(overrides))).toBe(expected);
});

it('shares the status, the time with its zone, and a link', () => {
  const flight = buildFlight({ status: 'delayed', estimated: '2027-01-12T14:30:00+13:00' });

  expect(createShareMessage(flight, NOW).split('\n')).toEqual([
    'Air New Zealand NZ101 to Sydney',
    'Delayed 30 min: Tue 12 Jan, 14:30 Auckland time',
    'International terminal, Gate 12',
    'Follow it in Godwit: godwit://flight/NZ101-2027-01-12-departure',
  ]);
});
