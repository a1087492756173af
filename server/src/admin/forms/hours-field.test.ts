import { describe, expect, it } from 'vitest';
import { hoursField } from './hours-field.js';

/** Parses a week that is closed except for `periodsByWeekday`, given as `[opens, closes]` pairs. */
function parseWeek(periodsByWeekday) {
  const values = hoursField.toFormValues([], 'hours');
  for (const [weekday, periods] of Object.entries(periodsByWeekday)) {
    values[`hours.${weekday}.mode`] = 'open';
    periods.forEach(([opens, closes], index) => {
      values[`hours.${weekday}.${index}.opens`] = opens;
      values[`hours.${weekday}.${index}.closes`] = closes;
    });
  }
  return hoursField.parse(values, 'hours');
}

describe('hoursField', () => {
  it('sorts the periods of a split day', () => {
    const hours = parseWeek({
      1: [
        ['17:00', '22:00'],
        ['6:30', '14:00'],
      ],
    });

    expect(hours).toEqual([
      { weekday: 1, opens: '06:30', closes: '14:00' },
      { weekday: 1, opens: '17:00', closes: '22:00' },
    ]);
  });

  it('accepts an overnight period that ends as the next day opens', () => {
    expect(parseWeek({ 1: [['22:00', '2:00']], 2: [['2:00', '9:00']] })).toHaveLength(2);
  });

  it("rejects Sunday's hours running into Monday's", () => {
    expect(() => parseWeek({ 7: [['22:00', '6:00']], 1: [['5:00', '9:00']] })).toThrow(
      'hours.1.mode: The outlet is already open at 05:00.',
    );
  });

  it('rejects a period without a closing time', () => {
    expect(() => parseWeek({ 3: [['6:30', '']] })).toThrow('hours.3.0.closes: Enter a time');
  });

  it('rejects an open day without times', () => {
    expect(() => parseWeek({ 3: [] })).toThrow('hours.3.0.opens: Enter the opening and closing');
  });

  it('rejects equal opening and closing times', () => {
    expect(() => parseWeek({ 3: [['9', '09:00']] })).toThrow('Enter a different closing time');
  });

  it('parses its own form values back to the same hours', () => {
    const hours = [
      { weekday: 1, opens: '00:00', closes: '00:00' },
      { weekday: 5, opens: '05:00', closes: '11:00' },
      { weekday: 5, opens: '22:00', closes: '02:00' },
    ];

    expect(hoursField.parse(hoursField.toFormValues(hours, 'hours'), 'hours')).toEqual(hours);
  });
});
