import { pino, type DestinationStream, type Logger } from 'pino';
import { describeError, getErrorCode, unwrapQueryError } from './errors.js';

/** Log errors as `logger.error({ err: error }, 'Message')`, so that `serializeError` applies. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}

/**
 * Keeps only the type, code, message and stack. Other properties can hold personal data or
 * secrets: a query's parameters, a constraint's row values, or an axios request's URL and body.
 */
function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  return {
    type: cause instanceof Error ? cause.name : typeof cause,
    code: getErrorCode(cause),
    message: describeError(cause),
    stack: cause instanceof Error ? cause.stack : undefined,
  };
}
