import { buildFlight } from '../../../test/builders/flight';
import { describeHistory, describeOriginalSchedule } from './flightHistory';

const AT_1350 = '2027-01-12T13:50:00+13:00';
const AT_1430 = '2027-01-12T14:30:00+13:00';
const AT_1500 = '2027-01-12T15:00:00+13:00';

function listTitles(changes, flight = buildFlight()) {
  const events = changes.map(([field, previousValue, value], index) => ({
    id: index + 1,
    flightId: flight.id,
    occurredAt: '2027-01-12T09:32:00+13:00',
    field,
    previousValue,
    value,
  }));
  return describeHistory(flight, events).map(entry => entry.title);
}

it.each([
  ['Delayed to 14:30', ['estimated', null, AT_1430]],
  ['Now expected at 14:30', ['estimated', AT_1500, AT_1430]],
  ['Now expected at 13:50', ['estimated', null, AT_1350]],
  ['Back on time for 14:00', ['estimated', AT_1430, null]],
  ['Rescheduled to 14:30', ['scheduled', AT_1350, AT_1430]],
  ['Gate 12 announced', ['gate', null, '12']],
  ['Gate changed to 12', ['gate', '8', '12']],
  ['Moved to the Domestic terminal', ['terminal', 'I', 'D']],
  ['Landed in Sydney', ['status', 'active', 'landed']],
  ['Back on the schedule', ['status', 'cancelled', 'scheduled']],
])('says "%s" for %j', (expected, change) => {
  expect(listTitles([change])).toEqual([expected]);
});

it('names the other airport when an arrival takes off', () => {
  const arrival = buildFlight({ direction: 'arrival' });

  expect(listTitles([['status', 'scheduled', 'active']], arrival)).toEqual(['Departed Sydney']);
});

it('gives one entry to a delay that also changed the status', () => {
  expect(
    listTitles([
      ['status', 'scheduled', 'delayed'],
      ['estimated', null, AT_1430],
    ]),
  ).toEqual(['Delayed to 14:30']);
});

it('lists the newest change first', () => {
  expect(
    listTitles([
      ['gate', '8', '12'],
      ['status', 'scheduled', 'cancelled'],
    ]),
  ).toEqual(['Cancelled', 'Gate changed to 12']);
});

it('describes the time and gate from before the first changes', () => {
  const events = [
    { field: 'gate', previousValue: '8', value: '10' },
    { field: 'scheduled', previousValue: AT_1350, value: '2027-01-12T14:00:00+13:00' },
    { field: 'gate', previousValue: '10', value: '12' },
  ];

  expect(describeOriginalSchedule(buildFlight(), events)).toEqual({
    title: 'Scheduled for 13:50',
    subtitle: 'Gate 8',
  });
});
