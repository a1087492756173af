import fc from 'fast-check';

import { parseTime } from '../../../test/builders/journey';
import { buildDailyHours, buildOutlet } from '../../../test/builders/outlet';
import { getOpeningStatus, isOpenBetween } from './openingHours';

// parseTime is on Tuesday, weekday 2.
const getStatus = (hours, instant) => getOpeningStatus(buildOutlet({ hours }), instant);

describe('getOpeningStatus', () => {
  it.each([
    ['05:59', 'opensLater'],
    ['06:00', 'open'],
    ['09:29', 'open'],
    ['09:30', 'closingSoon'],
    ['10:00', 'opensLater'],
  ])('at %s gives 06:00–10:00 the status %s', (clockTime, expectedKind) => {
    expect(getStatus(buildDailyHours('06:00', '10:00'), parseTime(clockTime)).kind).toBe(
      expectedKind,
    );
  });

  it('keeps Monday 22:00–02:00 open on Tuesday at 00:30', () => {
    const hours = [{ weekday: 1, opens: '22:00', closes: '02:00' }];

    expect(getStatus(hours, parseTime('00:30'))).toMatchObject({
      isOpen: true,
      closesAt: parseTime('02:00'),
    });
  });

  it('carries Sunday night into Monday', () => {
    const hours = [{ weekday: 7, opens: '22:00', closes: '02:00' }];

    expect(getStatus(hours, new Date('2027-01-11T01:00:00+13:00')).isOpen).toBe(true);
  });

  it('gives the second opening of a split day', () => {
    const hours = [...buildDailyHours('17:00', '23:00'), ...buildDailyHours('11:00', '14:30')];

    expect(getStatus(hours, parseTime('15:00'))).toMatchObject({ opensAt: parseTime('17:00') });
  });

  it('does not close a 24-hour outlet at midnight', () => {
    expect(getStatus(buildDailyHours('00:00', '00:00'), parseTime('23:50')).kind).toBe(
      'openAllDay',
    );
  });

  it('finds next week’s opening for an outlet that opens one day a week', () => {
    const hours = [{ weekday: 2, opens: '06:00', closes: '09:00' }];

    expect(getStatus(hours, parseTime('10:00'))).toMatchObject({
      opensAt: new Date('2027-01-19T06:00:00+13:00'),
    });
  });

  it('closes at 03:00 when daylight saving skips the closing time', () => {
    const status = getStatus(
      buildDailyHours('18:00', '02:30'),
      new Date('2027-09-26T01:45:00+12:00'),
    );

    expect(status).toEqual({
      kind: 'closingSoon',
      isOpen: true,
      closesAt: new Date('2027-09-26T03:00:00+13:00'),
    });
  });

  it('ignores the hours of a temporarily closed outlet', () => {
    const outlet = buildOutlet({ isTemporarilyClosed: true });

    expect(getOpeningStatus(outlet, parseTime('12:00')).kind).toBe('temporarilyClosed');
  });

  it('reports an outlet with no hours as closed', () => {
    expect(getStatus([], parseTime('12:00'))).toEqual({ kind: 'noHours', isOpen: false });
  });

  it('agrees with a minute-of-week model for any weekly hours', () => {
    const weekMinutes = 7 * 1440;
    const mondayMs = Date.parse('2027-01-11T00:00:00+13:00');
    const formatMinute = minute => new Date(minute * 60_000).toISOString().slice(11, 16);
    const halfHourArbitrary = fc.nat(47).map(index => index * 30);
    const spanArbitrary = fc.record({
      day: fc.nat(6),
      start: halfHourArbitrary,
      end: halfHourArbitrary,
    });

    fc.assert(
      fc.property(fc.array(spanArbitrary), fc.nat(7 * 96 - 1), (spans, quarterHour) => {
        const minute = quarterHour * 15;
        const hours = spans.map(({ day, start, end }) => ({
          weekday: day + 1,
          opens: formatMinute(start),
          closes: formatMinute(end),
        }));
        const isExpectedOpen = spans.some(({ day, start, end }) => {
          const length = end > start ? end - start : end - start + 1440;
          return (minute - (day * 1440 + start) + weekMinutes) % weekMinutes < length;
        });

        expect(getStatus(hours, new Date(mondayMs + minute * 60_000)).isOpen).toBe(isExpectedOpen);
      }),
      { seed: 20_270_112, numRuns: 500 },
    );
  });
});

describe('isOpenBetween', () => {
  it.each([
    ['10:00', true],
    ['10:01', false],
  ])('for a visit that ends at %s and a 10:00 closing returns %s', (endTime, expected) => {
    const outlet = buildOutlet({ hours: buildDailyHours('06:00', '10:00') });

    expect(isOpenBetween(outlet, parseTime('09:45'), parseTime(endTime))).toBe(expected);
  });
});
