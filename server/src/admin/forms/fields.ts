import { z } from 'zod';
import { dateSchema } from '../../http/schemas.js';
import {
  addCalendarDays,
  formatAirportDay,
  parseAirportWallTime,
  toAirportDate,
} from '../../lib/airport-time.js';
import { formatCents } from '../../lib/money.js';
import { formatIdentifier } from '../web/formats.js';
import { parseFormInput, type Field, type FieldAppearance, type FieldOption } from './form.js';
import {
  createIntegerSchema,
  createMoneySchema,
  createTextSchema,
  decimalSchema,
  type NumberRange,
} from './input-schemas.js';

/** A field with one input, whose text `schema` converts and `format` produces. */
export function createInputField<Value>(
  appearance: FieldAppearance,
  schema: z.ZodType<Value>,
  format: (value: Value) => string = String,
): Field<Value> {
  return {
    template: 'input',
    ...appearance,
    parse: (values, name) => parseFormInput(schema, values, name),
    toFormValues: (value, name) => ({ [name]: format(value) }),
    describe: value => [format(value), appearance.unit].filter(Boolean).join(' '),
  };
}

/** Makes a blank input valid, as null. */
export function makeOptional<Value>(field: Field<Value>): Field<Value | null> {
  return {
    ...field,
    isOptional: true,
    parse: (values, name) => (values[name]?.trim() ? field.parse(values, name) : null),
    toFormValues: (value, name) => (value === null ? {} : field.toFormValues(value, name)),
    describe: value => (value === null ? '' : field.describe(value)),
  };
}

export function createTextField(appearance: FieldAppearance & { maxLength: number }) {
  return createInputField(appearance, createTextSchema(appearance.label, appearance.maxLength));
}

export function createParagraphField(appearance: FieldAppearance & { maxLength: number }) {
  return { ...createTextField(appearance), template: 'textarea' };
}

/** The template never sends a password back, and the audit log only says that one was set. */
export function createPasswordField(
  appearance: FieldAppearance,
  schema: z.ZodType<string>,
  autocomplete: 'current-password' | 'new-password',
): Field<string> {
  const attributes = { type: 'password', autocomplete };
  return { ...createInputField({ ...appearance, attributes }, schema), describe: () => 'Set' };
}

export function createIntegerField(appearance: FieldAppearance & NumberRange) {
  // A phone's numeric keypad has no minus sign.
  const attributes = { inputmode: appearance.min < 0 ? 'text' : 'numeric' };
  return createInputField(
    { isHalfWidth: true, attributes, ...appearance },
    createIntegerSchema(appearance),
  );
}

export function createDecimalField(appearance: FieldAppearance) {
  return createInputField({ isHalfWidth: true, ...appearance }, decimalSchema);
}

/** The value, `min` and `max` are in cents. */
export function createMoneyField(appearance: FieldAppearance & NumberRange): Field<number> {
  const field = createInputField(
    { isHalfWidth: true, unit: 'NZD', attributes: { inputmode: 'decimal' }, ...appearance },
    createMoneySchema(appearance),
    cents => (cents / 100).toFixed(2),
  );
  return { ...field, describe: formatCents };
}

/** The value is the last millisecond of the chosen Auckland day. */
export function createEndDateField(appearance: FieldAppearance): Field<Date> {
  const schema = z
    .string()
    .refine(text => dateSchema.safeParse(text).success, 'Choose a date.')
    .transform(date => new Date(parseAirportWallTime(addCalendarDays(date, 1)).getTime() - 1));
  const attributes = { type: 'date' };
  const field = createInputField(
    { isHalfWidth: true, attributes, ...appearance },
    schema,
    toAirportDate,
  );
  return { ...field, describe: formatAirportDay };
}

export function createCheckboxField(appearance: FieldAppearance): Field<boolean> {
  return {
    template: 'checkbox',
    ...appearance,
    parse: (values, name) => values[name] === 'on',
    toFormValues: (isChecked, name) => (isChecked ? { [name]: 'on' } : {}),
    describe: isChecked => (isChecked ? 'Yes' : 'No'),
  };
}

export function createChoiceField<Value extends string>(
  appearance: FieldAppearance & { template?: 'chips' | 'select' | 'swatches' },
  options: (FieldOption & { value: Value })[],
): Field<Value> {
  const schema = z.enum(
    options.map(({ value }) => value),
    'Choose one of the options.',
  );
  return {
    ...createInputField(appearance, schema),
    template: appearance.template ?? 'chips',
    options,
    describe: value => options.find(option => option.value === value)?.label ?? value,
  };
}

export function toLabelledOptions<Value extends string>(labels: Record<Value, string>) {
  return (Object.keys(labels) as Value[]).map(value => ({ value, label: labels[value] }));
}

/** Labels each option with its own value in sentence case. */
export function toOptions<Value extends string>(values: Value[], icons?: Record<Value, string>) {
  return values.map(value => ({ value, label: formatIdentifier(value), icon: icons?.[value] }));
}
