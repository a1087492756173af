import { z } from 'zod';

const fieldErrorSchema = z
  .object({ field: z.string(), message: z.string() })
  .meta({ id: 'FieldError' });

/** An RFC 9457 problem document. */
export const problemSchema = z
  .object({
    title: z.string(),
    status: z.number().int(),
    code: z.string().describe('Stable identifier for clients to branch on.'),
    detail: z.string(),
    errors: z.array(fieldErrorSchema).optional(),
  })
  .meta({ id: 'Problem' });

export type FieldError = z.output<typeof fieldErrorSchema>;
export type Problem = z.output<typeof problemSchema>;

interface ProblemOptions {
  errors?: FieldError[];
  retryAfterSeconds?: number;
}

/** An expected failure, sent to the client with `status`, `code` and `detail`. */
export class ProblemError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly options: ProblemOptions = {},
  ) {
    super(detail);
    this.name = 'ProblemError';
  }
}

/** The app shows each `message` beside its field, so write it in the traveller's words. */
export function createValidationError(errors: FieldError[]): ProblemError {
  const detail = errors.map(({ field, message }) => `${field}: ${message}`).join('; ');
  return new ProblemError(400, 'validation_failed', detail, { errors });
}

export function createNotFoundError(resourceName: string, id: string): ProblemError {
  return new ProblemError(404, 'not_found', `${resourceName} ${id} was not found`);
}
