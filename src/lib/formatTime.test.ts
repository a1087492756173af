import {
  formatCountdown,
  formatDateTime,
  formatDateWithYear,
  formatDuration,
  formatRelativeDate,
  formatTimeWithDay,
} from './formatTime';

const NOW = '2027-01-12T09:41:00+13:00';

it('formats a date and time in Auckland on the 24-hour clock', () => {
  expect(formatDateTime('2027-09-03T12:05:00Z')).toBe('Sat 4 Sep, 00:05');
});

it('formats a date with its Auckland year', () => {
  expect(formatDateWithYear('2027-12-31T11:00:00Z')).toBe('1 Jan 2028');
});

it.each([
  ['2027-01-12T23:50:00+13:00', '23:50'],
  ['2027-01-13T01:20:00+13:00', 'Wed 01:20'],
  ['2027-01-11T22:00:00+13:00', 'Mon 22:00'],
  ['2027-01-19T06:10:00+13:00', '19 Jan 06:10'],
])('formats %s beside 12 January as "%s"', (instant, expected) => {
  expect(formatTimeWithDay(instant, NOW)).toBe(expected);
});

it.each([
  ['2027-01-11T23:59:00+13:00', 'Yesterday'],
  ['2027-01-12T00:00:00+13:00', 'Today'],
  ['2027-01-13T00:00:00+13:00', 'Tomorrow'],
  ['2027-01-14T00:00:00+13:00', 'Thu 14 Jan'],
])('names the date of %s "%s"', (instant, expected) => {
  expect(formatRelativeDate(instant, NOW)).toBe(expected);
});

it.each([
  [0, '0 min'],
  [60, '1 h'],
  [89, '1 h 29 min'],
  [1440, '1 day'],
  [3075, '2 days 3 h'],
])('formats %i minutes as "%s"', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it.each([
  ['2027-01-12T09:41:59+13:00', 'in 1 h 29 min'],
  ['2027-01-12T11:10:30+13:00', 'now'],
  ['2027-01-12T11:15:00+13:00', '5 min ago'],
])('counts down to 11:10 at %s as "%s"', (now, expected) => {
  expect(formatCountdown('2027-01-12T11:10:00+13:00', now)).toBe(expected);
});
