import { z } from 'zod';
import { formatCents } from '../../lib/money.js';
import { formatNumber } from '../web/formats.js';

// A comma is accepted only between thousands, so that `20,50` is refused and not read as $2,050.
const WHOLE_NUMBER = String.raw`\d{1,3}(?:,\d{3})+|\d+`;
const MONEY_PATTERN = new RegExp(
  String.raw`^(?:NZD|NZ\$|\$)?\s*(?=\.?\d)(${WHOLE_NUMBER})?(?:\.(\d{0,2}))?$`,
  'i',
);
const INTEGER_PATTERN = new RegExp(`^[+-]?(?:${WHOLE_NUMBER})$`);
const DECIMAL_PATTERN = /^[+-]?\d+(\.\d+)?$/;
const TIME_PATTERN = /^(\d{1,2})(?:[:.]?([0-5]\d))?\s*(?:([ap])\.?m\.?)?$/i;

export interface NumberRange {
  min: number;
  max: number;
}

/** Converts `$20`, `20.5` or `1,250.00` to cents. */
export function parseMoney(text: string): number | undefined {
  const match = MONEY_PATTERN.exec(text);
  if (!match) return undefined;
  const [, dollars = '0', cents = ''] = match;
  return Number(dollars.replaceAll(',', '')) * 100 + Number(cents.padEnd(2, '0'));
}

/** Converts `6:30`, `0630`, `6.30 pm` or `24:00` to `HH:mm`. */
export function parseTime(text: string): string | undefined {
  const [, hourText, minute = '00', meridiem] = TIME_PATTERN.exec(text) ?? [];
  if (!hourText) return undefined;

  let hour = Number(hourText);
  if (meridiem) {
    if (hour < 1 || hour > 12) return undefined;
    hour = (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0);
  }
  if (hour === 24 && minute === '00') return '00:00';
  return hour < 24 ? `${String(hour).padStart(2, '0')}:${minute}` : undefined;
}

function parseNumber(pattern: RegExp, text: string): number | undefined {
  const asciiText = text.replace(/^[−–]/, '-');
  return pattern.test(asciiText) ? Number(asciiText.replaceAll(',', '')) : undefined;
}

/** `parseText` returns undefined for text that it cannot read. */
function createParsingSchema<Value>(
  parseText: (text: string) => Value | undefined,
  message: string,
) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      const value = parseText(text);
      if (value !== undefined) return value;
      context.addIssue(message);
      return z.NEVER;
    });
}

export const timeSchema = createParsingSchema(parseTime, 'Enter a time like 06:30.');

export const decimalSchema = createParsingSchema(
  text => parseNumber(DECIMAL_PATTERN, text),
  'Enter a number.',
);

export function createIntegerSchema({ min, max }: NumberRange) {
  const message = `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}.`;
  return createParsingSchema(text => parseNumber(INTEGER_PATTERN, text), message).refine(
    value => value >= min && value <= max,
    message,
  );
}

/** @param range In cents. */
export function createMoneySchema({ min, max }: NumberRange) {
  return createParsingSchema(parseMoney, 'Enter an amount like 20 or 20.50.').refine(
    cents => cents >= min && cents <= max,
    `Enter an amount from ${formatCents(min)} to ${formatCents(max)}.`,
  );
}

export function createTextSchema(label: string, maxLength: number) {
  return z
    .string()
    .overwrite(text => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .min(1, `Enter the ${label.toLowerCase()}.`)
    .max(maxLength, `Use ${maxLength} characters or fewer.`);
}
