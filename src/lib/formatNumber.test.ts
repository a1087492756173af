import { formatCompactMoney, formatCount, formatMoney } from './formatNumber';

it.each([
  [5, '$0.05'],
  [8500, '$85.00'],
  [108_550, '$1,085.50'],
  [-2000, '−$20.00'],
])('formats %i cents as %s', (cents, expected) => {
  expect(formatMoney(cents)).toBe(expected);
});

it.each([
  [2000, '$20'],
  [2050, '$20.50'],
])('formats %i cents compactly as %s', (cents, expected) => {
  expect(formatCompactMoney(cents)).toBe(expected);
});

it.each([
  [0, '0 points'],
  [1, '1 point'],
  [2500, '2,500 points'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'point')).toBe(expected);
});
