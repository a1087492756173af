import { z } from 'zod';
import { createValidationError } from '../../http/problem.js';
import type { OpeningInterval } from '../../outlets/outlets.dto.js';
import { parseEach, parseFormInput, type Field, type FormValues } from './form.js';
import { timeSchema } from './input-schemas.js';

const MIDNIGHT = '00:00';
const MINUTES_PER_DAY = 24 * 60;
const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;

const INTERVAL_INDEXES = [0, 1, 2];
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'].map(
  (dayName, index) => ({ dayName, weekday: index + 1 }),
);

const modeSchema = z.enum(['open', 'allDay', 'closed'], 'Choose whether the outlet opens.');

/** Inputs are `<name>.<weekday>.mode`, and `<name>.<weekday>.<index>.opens` and `.closes`. */
export const hoursField: Field<OpeningInterval[]> & Record<'weekdays' | 'rowIndexes', unknown> = {
  template: 'hours',
  label: 'Opening hours',
  weekdays: WEEKDAYS,
  rowIndexes: INTERVAL_INDEXES,

  parse(values, name) {
    const hours = parseEach(WEEKDAYS, ({ weekday }) => parseDay(values, name, weekday)).flat();
    const overlapping = hours.find(interval =>
      hours.some(other => other !== interval && opensDuring(interval, other)),
    );
    if (!overlapping) return hours;

    const message = `The outlet is already open at ${overlapping.opens}. Remove the overlap.`;
    throw createValidationError([{ field: `${name}.${overlapping.weekday}.mode`, message }]);
  },

  toFormValues(hours, name) {
    const values: FormValues = {};
    for (const { weekday } of WEEKDAYS) {
      const intervals = hours.filter(interval => interval.weekday === weekday);
      const mode = getMode(intervals);
      values[`${name}.${weekday}.mode`] = mode;
      if (mode !== 'open') continue;
      intervals.forEach(({ opens, closes }, index) => {
        values[`${name}.${weekday}.${index}.opens`] = opens;
        values[`${name}.${weekday}.${index}.closes`] = closes;
      });
    }
    return values;
  },

  describeInput: inputName => `${WEEKDAYS[Number(inputName.split('.')[1]) - 1]?.dayName} hours`,

  describe(hours) {
    const days = WEEKDAYS.map(({ dayName, weekday }) => ({
      dayName: dayName.slice(0, 3),
      text: describeDay(hours.filter(interval => interval.weekday === weekday)),
    }));
    const [monday] = days;
    if (monday && days.every(({ text }) => text === monday.text)) return `Daily ${monday.text}`;
    return days.map(({ dayName, text }) => `${dayName} ${text}`).join('; ');
  },
};

function parseDay(values: FormValues, name: string, weekday: number): OpeningInterval[] {
  const modeName = `${name}.${weekday}.mode`;
  const mode = parseFormInput(modeSchema, values, modeName);
  if (mode === 'closed') return [];
  if (mode === 'allDay') return [{ weekday, opens: MIDNIGHT, closes: MIDNIGHT }];

  const filledRowNames = INTERVAL_INDEXES.map(index => `${name}.${weekday}.${index}`).filter(
    rowName => values[`${rowName}.opens`]?.trim() || values[`${rowName}.closes`]?.trim(),
  );
  if (filledRowNames.length === 0) {
    const message = 'Enter the opening and closing times, or choose Closed.';
    throw createValidationError([{ field: `${name}.${weekday}.0.opens`, message }]);
  }
  return parseEach(filledRowNames, rowName => parseInterval(values, rowName, weekday)).toSorted(
    (first, second) => first.opens.localeCompare(second.opens),
  );
}

function parseInterval(values: FormValues, rowName: string, weekday: number): OpeningInterval {
  const opens = parseFormInput(timeSchema, values, `${rowName}.opens`);
  const closes = parseFormInput(timeSchema, values, `${rowName}.closes`);
  if (opens === closes && opens !== MIDNIGHT) {
    const message = 'Enter a different closing time, or choose 24 hours.';
    throw createValidationError([{ field: `${rowName}.closes`, message }]);
  }
  return { weekday, opens, closes };
}

/** Wraps around the week, since Sunday's hours can run into Monday. */
function opensDuring(interval: OpeningInterval, other: OpeningInterval): boolean {
  const dayOffsetMinutes = (interval.weekday - other.weekday) * MINUTES_PER_DAY;
  const offsetMinutes = dayOffsetMinutes + toMinutes(interval.opens) - toMinutes(other.opens);
  const spanMinutes = toMinutes(other.closes) - toMinutes(other.opens);
  const durationMinutes = spanMinutes > 0 ? spanMinutes : spanMinutes + MINUTES_PER_DAY;
  return (offsetMinutes + MINUTES_PER_WEEK) % MINUTES_PER_WEEK < durationMinutes;
}

function toMinutes(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

function getMode([interval]: OpeningInterval[]): z.output<typeof modeSchema> {
  if (!interval) return 'closed';
  return interval.opens === MIDNIGHT && interval.closes === MIDNIGHT ? 'allDay' : 'open';
}

function describeDay(intervals: OpeningInterval[]): string {
  const mode = getMode(intervals);
  if (mode === 'closed') return 'closed';
  if (mode === 'allDay') return '24 hours';
  return intervals.map(({ opens, closes }) => `${opens}–${closes}`).join(', ');
}
