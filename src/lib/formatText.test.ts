import { foldText, formatList, joinDetails } from './formatText';

it.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formats %j as "%s"', (items, expected) => {
  expect(formatList(items)).toBe(expected);
});

it('omits absent details', () => {
  expect(joinDetails('Intl', null, false, '', 'Gate 12')).toBe('Intl · Gate 12');
});

it('removes case and macrons', () => {
  expect(foldText('Whangārei')).toBe('whangarei');
});
