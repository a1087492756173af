import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from '../database/database.js';
import { ProblemError, type Problem } from './problem.js';

const DATABASE_RETRY_AFTER_SECONDS = 5;

export function rejectUnknownRoute(request: Request): never {
  throw new ProblemError(404, 'not_found', `No route matches ${request.method} ${request.path}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    const { status, code, message, options } = toProblemError(error);
    if (status >= 500 && !(error instanceof ProblemError)) {
      logger.error({ err: error, requestId: request.id, path: request.path }, 'Request failed');
    }
    if (response.headersSent) {
      response.destroy();
      return;
    }

    const problem: Problem = {
      title: STATUS_CODES[status] ?? 'Error',
      status,
      code,
      detail: message,
      errors: options.errors,
    };
    if (options.retryAfterSeconds) response.setHeader('Retry-After', options.retryAfterSeconds);
    if (status === 401) response.setHeader('WWW-Authenticate', 'Bearer');
    response.setHeader('Cache-Control', 'no-store');
    response.status(status).type('application/problem+json').json(problem);
  };
}

export function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;

  // Express and its body parser set `status`. Their messages can quote the body, so omit them.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  const isRequestError = error instanceof URIError || (error instanceof Error && 'expose' in error);
  if (isRequestError && status === 413) {
    return new ProblemError(413, 'body_too_large', 'The request body exceeds 100 kB');
  }
  if (isRequestError && status >= 400 && status < 500) {
    return new ProblemError(status, 'malformed_request', 'The URL or the body cannot be decoded');
  }
  if (isDatabaseUnavailable(error)) {
    return new ProblemError(503, 'database_unavailable', 'The database is unavailable', {
      retryAfterSeconds: DATABASE_RETRY_AFTER_SECONDS,
    });
  }
  return new ProblemError(500, 'internal_error', 'The server failed to handle the request');
}
