import { describe, expect, it } from 'vitest';
import { calculateSuggestedExit, findStayErrors } from './stay-rules.js';

const now = new Date('2027-01-12T09:41+13:00');

function listInvalidFields(entryAt, exitAt) {
  const stay = { entryAt: new Date(entryAt), exitAt: new Date(exitAt) };
  return findStayErrors(stay, now).map(({ field }) => field);
}

describe('findStayErrors', () => {
  it.each([
    ['an entry in exactly 2 hours', '2027-01-12T11:41+13:00', '2027-01-13T10:00+13:00'],
    ['exactly 30 days', '2027-01-20T10:00+13:00', '2027-02-19T10:00+13:00'],
    ['30 clock days as clocks go back', '2027-03-20T10:00+13:00', '2027-04-19T10:00+12:00'],
    ['720 elapsed hours as clocks go forward', '2027-09-10T10:00+12:00', '2027-10-10T11:00+13:00'],
  ])('accepts %s', (_name, entryAt, exitAt) => {
    expect(listInvalidFields(entryAt, exitAt)).toEqual([]);
  });

  it.each([
    ['an entry in 1 h 59', '2027-01-12T11:40+13:00', '2027-01-13T10:00+13:00', 'entryAt'],
    ['30 days and one minute', '2027-01-20T10:00+13:00', '2027-02-19T10:01+13:00', 'exitAt'],
    ['an exit at the entry time', '2027-01-20T10:00+13:00', '2027-01-20T10:00+13:00', 'exitAt'],
  ])('rejects %s', (_name, entryAt, exitAt, expectedField) => {
    expect(listInvalidFields(entryAt, exitAt)).toEqual([expectedField]);
  });
});

describe('calculateSuggestedExit', () => {
  it('rounds the time at the car up to a quarter hour', () => {
    expect(calculateSuggestedExit(new Date('2027-01-23T12:10+13:00'), 55)).toEqual(
      new Date('2027-01-23T13:15+13:00'),
    );
  });
});
