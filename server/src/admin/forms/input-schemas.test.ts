import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatCents } from '../../lib/money.js';
import { createIntegerSchema, parseMoney, parseTime } from './input-schemas.js';

describe('parseMoney', () => {
  it.each([
    ['$20', 2000],
    ['20.00', 2000],
    ['20.5', 2050],
    ['19.99', 1999],
    ['.50', 50],
    ['NZ$ 1,250.00', 125_000],
  ])('reads %s as %i cents', (text, expectedCents) => {
    expect(parseMoney(text)).toBe(expectedCents);
  });

  it.each(['', '$', '.', '20,50', '20.005', '-5', '1e3', 'twenty'])('rejects "%s"', text => {
    expect(parseMoney(text)).toBeUndefined();
  });

  it('reverses formatCents', () => {
    fc.assert(
      fc.property(fc.nat(), cents => parseMoney(formatCents(cents)) === cents),
      { seed: 7 },
    );
  });
});

describe('parseTime', () => {
  it.each([
    ['6:30', '06:30'],
    ['06:30', '06:30'],
    ['630', '06:30'],
    ['1830', '18:30'],
    ['6.30', '06:30'],
    ['6', '06:00'],
    ['6:30 pm', '18:30'],
    ['12am', '00:00'],
    ['12pm', '12:00'],
    ['24:00', '00:00'],
  ])('reads %s as %s', (text, expectedTime) => {
    expect(parseTime(text)).toBe(expectedTime);
  });

  it.each(['', '6:3', '6:60', '24:01', '25', '13pm', 'noon'])('rejects "%s"', text => {
    expect(parseTime(text)).toBeUndefined();
  });
});

describe('createIntegerSchema', () => {
  const schema = createIntegerSchema({ min: -2000, max: 2000 });

  it.each([
    [' 15 ', 15],
    ['+1,500', 1500],
    ['−200', -200],
  ])('reads "%s" as %i', (text, expectedValue) => {
    expect(schema.parse(text)).toBe(expectedValue);
  });

  it.each(['', '1.5', '1,5', '2001'])('rejects "%s" with one message', text => {
    expect(schema.safeParse(text).error.issues.map(({ message }) => message)).toEqual([
      'Enter a whole number from -2,000 to 2,000.',
    ]);
  });
});
