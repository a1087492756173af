import { DrizzleQueryError } from 'drizzle-orm';

/** Returns the driver's error for a failed query. The wrapper's message lists the parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** Returns a Node.js error code (`ECONNREFUSED`) or a PostgreSQL SQLSTATE (`23505`). */
export function getErrorCode(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : undefined;
}

/** Returns a one-line description without query parameters. */
export function describeError(error: unknown): string {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) return String(cause);
  // A refused connection to a host with several addresses is an AggregateError with no message.
  return cause.message || (getErrorCode(cause) ?? cause.name);
}
