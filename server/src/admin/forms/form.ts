import { z } from 'zod';
import { parseInput } from '../../http/parse-input.js';
import { createValidationError, ProblemError, type FieldError } from '../../http/problem.js';
import type { AuditDetail } from '../audit/audit.dto.js';
import { FORM_REFUSALS } from '../web/error-messages.js';

/** The text of each input, by name. */
export type FormValues = Record<string, string | undefined>;

export interface FieldOption {
  value: string;
  label: string;
  description?: string;
  icon?: string;
}

export interface FieldAppearance {
  label: string;
  hint?: string;
  isOptional?: boolean;
  /** Shares a row with its neighbour on a wide screen. */
  isHalfWidth?: boolean;
  /** Shown inside the input, after the text. */
  unit?: string;
  /** HTML attributes of the input. */
  attributes?: Record<string, string>;
}

/** One declaration serves the page, validation and the audit log. */
export interface Field<Value> extends FieldAppearance {
  /** A template in server/views/fields. */
  template: string;
  options?: FieldOption[];
  /** @throws ProblemError with an error for each invalid input. */
  parse(values: FormValues, name: string): Value;
  toFormValues(value: Value, name: string): FormValues;
  describe(value: Value): string;
  /** Names one input of a field that has several, for the error summary. */
  describeInput?(inputName: string): string;
}

export type Fields<Values> = { [Name in keyof Values]: Field<Values[Name]> };

/** What a template needs to draw a form. */
export interface Form {
  fields: object;
  values: FormValues;
  errors: FieldError[];
  /** Why the form was refused, when no one input is the cause. */
  refusal?: string;
}

export function parseFormInput<Value>(schema: z.ZodType<Value>, values: FormValues, name: string) {
  const input = { [name]: values[name] ?? '' };
  return parseInput(z.record(z.string(), schema), input, name)[name] as Value;
}

/** Like `items.map`, but one validation error reports every item that `parseItem` rejects. */
export function parseEach<Item, Value>(items: Item[], parseItem: (item: Item) => Value): Value[] {
  const errors: FieldError[] = [];
  const values = items.flatMap(item => {
    try {
      return [parseItem(item)];
    } catch (error) {
      errors.push(...getFieldErrors(error));
      return [];
    }
  });
  if (errors.length > 0) throw createValidationError(errors);
  return values;
}

export function parseForm<Values>(fields: Fields<Values>, values: FormValues): Values {
  const entries = parseEach(listFieldNames(fields), name => [
    name,
    fields[name].parse(values, name),
  ]);
  return Object.fromEntries(entries);
}

export function createForm<Values>(fields: Fields<Values>, record: Partial<Values> = {}): Form {
  const values = listFieldNames(fields).map(name => {
    const value = record[name];
    return value === undefined ? {} : fields[name].toFormValues(value, name);
  });
  return { fields, values: Object.assign({}, ...values), errors: [] };
}

/** Returns the form as submitted, with the cause of `error`. Rethrows an unexpected error. */
export function createRefusedForm(
  fields: object,
  values: FormValues,
  error: unknown,
): Form & { status: number } {
  if (!(error instanceof ProblemError)) throw error;
  const form = { fields, values, status: error.status, errors: error.options.errors ?? [] };
  if (form.errors.length > 0) return form;

  const refusal = FORM_REFUSALS[error.code];
  if (!refusal) throw error;
  const { field, message } = refusal;
  return field ? { ...form, errors: [{ field, message }] } : { ...form, refusal: message };
}

/** Lists the fields that read differently in `values` and `previous`. */
export function describeChanges<Values>(
  fields: Fields<Values>,
  previous: Partial<Values>,
  values: Values,
): AuditDetail[] {
  return listFieldNames(fields).flatMap(name => {
    const field = fields[name];
    const previousValue = previous[name] === undefined ? '' : field.describe(previous[name]);
    const value = field.describe(values[name]);
    return value === previousValue ? [] : [{ label: field.label, previousValue, value }];
  });
}

function listFieldNames<Values>(fields: Fields<Values>) {
  return Object.keys(fields) as (keyof Values & string)[];
}

function getFieldErrors(error: unknown): FieldError[] {
  if (error instanceof ProblemError && error.options.errors) return error.options.errors;
  throw error;
}
