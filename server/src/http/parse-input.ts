import type { z } from 'zod';
import { createValidationError, type FieldError } from './problem.js';

const MAX_REPORTED_ERROR_COUNT = 20;

/**
 * Validates untrusted `input` and drops unknown properties.
 *
 * @param inputName Reported as the field when the input as a whole is invalid, such as `body`.
 * @throws ProblemError with status 400 and one error per invalid field.
 */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  inputName: string,
): Output {
  const result = schema.safeParse(input);
  const errors = result.success
    ? findUnstorableText(result.data, [])
    : result.error.issues.map(({ path, message }) => ({
        field: path.join('.') || inputName,
        message,
      }));
  if (result.success && errors.length === 0) return result.data;
  throw createValidationError(errors.slice(0, MAX_REPORTED_ERROR_COUNT));
}

/** PostgreSQL rejects NUL characters in text, and unpaired surrogates in JSON. */
function findUnstorableText(value: unknown, path: string[]): FieldError[] {
  if (typeof value === 'string') {
    const isStorable = value.isWellFormed() && !value.includes('\0');
    return isStorable ? [] : [{ field: path.join('.'), message: 'Remove the hidden characters.' }];
  }
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => findUnstorableText(child, [...path, key]));
}
