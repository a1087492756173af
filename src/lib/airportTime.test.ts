import fc from 'fast-check';

import {
  addDaysToDateKey,
  countCalendarDays,
  getDateKey,
  getStartOfDate,
  getWallTime,
  isDeviceZoneDifferent,
  resolveWallTime,
} from './airportTime';

const PROPERTY_OPTIONS = { seed: 2027, numRuns: 300 };
const minuteArbitrary = fc
  .integer({ min: Date.UTC(2026, 0) / 60_000, max: Date.UTC(2031, 0) / 60_000 })
  .map(epochMinutes => new Date(epochMinutes * 60_000));

describe('getWallTime', () => {
  it.each([
    ['summer', '2027-01-12T01:00:00Z', { day: 12, hour: 14, minute: 0, weekday: 2 }],
    ['winter', '2027-06-01T02:00:00Z', { day: 1, hour: 14, minute: 0, weekday: 2 }],
    ['midnight', '2027-01-12T11:00:00Z', { day: 13, hour: 0, minute: 0, weekday: 3 }],
    ['the minute before clocks go forward', '2027-09-25T13:59:00Z', { hour: 1, minute: 59 }],
    ['the minute that clocks go forward', '2027-09-25T14:00:00Z', { hour: 3, minute: 0 }],
    ['the hour that Los Angeles skips', '2027-03-13T13:30:00Z', { day: 14, hour: 2, minute: 30 }],
  ])('reads the Auckland clock in %s', (_name, instant, expected) => {
    expect(getWallTime(instant)).toMatchObject(expected);
  });
});

describe('resolveWallTime', () => {
  it('returns null for a time that daylight saving skips', () => {
    expect(resolveWallTime({ year: 2027, month: 9, day: 26, hour: 2, minute: 30 })).toBeNull();
  });

  it('returns the earlier instant for a time that daylight saving repeats', () => {
    expect(resolveWallTime({ year: 2027, month: 4, day: 4, hour: 2, minute: 30 })).toEqual(
      new Date('2027-04-04T02:30:00+13:00'),
    );
  });

  it('uses the new offset after clocks go back', () => {
    expect(resolveWallTime({ year: 2027, month: 4, day: 4, hour: 3, minute: 0 })).toEqual(
      new Date('2027-04-04T03:00:00+12:00'),
    );
  });

  it('returns an instant with the same wall time for any instant', () => {
    fc.assert(
      fc.property(minuteArbitrary, instant => {
        expect(getWallTime(resolveWallTime(getWallTime(instant)))).toEqual(getWallTime(instant));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('date keys', () => {
  it('uses the Auckland date, which is ahead of the UTC date', () => {
    expect(getDateKey('2027-01-11T11:00:00Z')).toBe('2027-01-12');
  });

  it('adds days across the end of a year', () => {
    expect(addDaysToDateKey('2027-12-31', 2)).toBe('2028-01-02');
  });

  it.each([
    ['2027-04-04', '2027-04-04T00:00:00+13:00'],
    ['2027-04-05', '2027-04-05T00:00:00+12:00'],
    ['2027-09-26', '2027-09-26T00:00:00+12:00'],
    ['2027-09-27', '2027-09-27T00:00:00+13:00'],
  ])('starts %s at %s', (dateKey, expected) => {
    expect(getStartOfDate(dateKey)).toEqual(new Date(expected));
  });

  it('counts one day across a midnight ten minutes away', () => {
    expect(countCalendarDays('2027-01-12T23:55:00+13:00', '2027-01-13T00:05:00+13:00')).toBe(1);
  });
});

describe('isDeviceZoneDifferent', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    [480, true],
    [-780, false],
  ])('with a device offset of %i minutes returns %s', (offsetMinutes, expected) => {
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offsetMinutes);

    expect(isDeviceZoneDifferent('2027-01-12T01:00:00Z')).toBe(expected);
  });
});
