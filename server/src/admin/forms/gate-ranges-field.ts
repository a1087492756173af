import type { GateRange } from '../../airport/airport.dto.js';
import { createValidationError } from '../../http/problem.js';
import { createCheckboxField, createIntegerField } from './fields.js';
import { createForm, parseEach, parseFormInput, type Field, type FormValues } from './form.js';
import { createIntegerSchema } from './input-schemas.js';

const ROW_INDEXES = [0, 1, 2, 3, 4, 5, 6, 7];
const MAX_GATE = 999;

const rowFields = {
  firstGate: createIntegerField({ label: 'First gate', min: 1, max: MAX_GATE }),
  lastGate: createIntegerField({ label: 'Last gate', min: 1, max: MAX_GATE }),
  walkMinutes: createIntegerField({ label: 'Walk', unit: 'min', min: 0, max: 60 }),
  hasScreening: createCheckboxField({ label: 'Screened' }),
};

/** Inputs are `<name>.<index>.<property>`. A row without numbers is ignored. */
export const gateRangesField: Field<GateRange[]> & Record<'rowFields' | 'rowIndexes', unknown> = {
  template: 'gate-ranges',
  label: 'Gates',
  rowFields,
  rowIndexes: ROW_INDEXES,

  parse(values, name) {
    const rowNames = ROW_INDEXES.map(index => `${name}.${index}`).filter(rowName =>
      ['firstGate', 'lastGate', 'walkMinutes'].some(key => values[`${rowName}.${key}`]?.trim()),
    );
    if (rowNames.length === 0) {
      const message = 'Enter at least one range of gates.';
      throw createValidationError([{ field: `${name}.0.firstGate`, message }]);
    }

    const ranges = parseEach(rowNames, rowName => parseRange(values, rowName));
    const overlapIndex = ranges.findIndex((range, index) =>
      ranges.slice(0, index).some(other => hasOverlap(range, other)),
    );
    if (overlapIndex >= 0) {
      const message = 'These gates overlap another range.';
      throw createValidationError([{ field: `${rowNames[overlapIndex]}.firstGate`, message }]);
    }
    return ranges.toSorted((first, second) => first.firstGate - second.firstGate);
  },

  toFormValues(ranges, name) {
    const entries = ROW_INDEXES.flatMap(index => {
      // A new range starts as screened: omitting the wait by mistake could cost a flight.
      const { values } = createForm(rowFields, ranges[index] ?? { hasScreening: true });
      return Object.entries(values).map(([key, text]) => [`${name}.${index}.${key}`, text]);
    });
    return Object.fromEntries(entries);
  },

  describeInput: inputName => `Gate range ${Number(inputName.split('.')[1]) + 1}`,

  describe: ranges => ranges.map(describeGateRange).join('; '),
};

function describeGateRange({ firstGate, lastGate, walkMinutes, hasScreening }: GateRange): string {
  return `${firstGate}–${lastGate}: ${walkMinutes} min${hasScreening ? '' : ', no screening'}`;
}

function parseRange(values: FormValues, rowName: string): GateRange {
  const firstGate = rowFields.firstGate.parse(values, `${rowName}.firstGate`);
  const lastGateSchema = createIntegerSchema({ min: firstGate, max: MAX_GATE });
  return {
    firstGate,
    lastGate: parseFormInput(lastGateSchema, values, `${rowName}.lastGate`),
    walkMinutes: rowFields.walkMinutes.parse(values, `${rowName}.walkMinutes`),
    hasScreening: rowFields.hasScreening.parse(values, `${rowName}.hasScreening`),
  };
}

function hasOverlap(first: GateRange, second: GateRange): boolean {
  return first.firstGate <= second.lastGate && second.firstGate <= first.lastGate;
}
