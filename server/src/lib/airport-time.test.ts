import { describe, expect, it } from 'vitest';
import { formatAirportDateTime, parseAirportWallTime, toAirportDate } from './airport-time.js';

describe('toAirportDate', () => {
  it('returns the Auckland date when UTC is a day behind', () => {
    expect(toAirportDate(new Date('2027-01-11T11:00:00Z'))).toBe('2027-01-12');
  });
});

describe('parseAirportWallTime', () => {
  it('uses the standard offset in winter', () => {
    expect(parseAirportWallTime('2027-06-01T14:00')).toEqual(new Date('2027-06-01T02:00:00Z'));
  });

  it('returns the earlier instant of a repeated time', () => {
    expect(parseAirportWallTime('2027-04-04T02:30')).toEqual(new Date('2027-04-04T02:30+13:00'));
  });

  it('moves a skipped time forward one hour', () => {
    expect(parseAirportWallTime('2027-09-26T02:30')).toEqual(new Date('2027-09-26T03:30+13:00'));
  });

  it('rejects a date that does not exist', () => {
    expect(() => parseAirportWallTime('2027-02-30T10:00')).toThrow(RangeError);
  });
});

describe('formatAirportDateTime', () => {
  it('uses the 24-hour clock after midnight', () => {
    expect(formatAirportDateTime(new Date('2027-01-12T11:20:00Z'))).toBe('Wed 13 Jan 2027, 00:20');
  });
});
