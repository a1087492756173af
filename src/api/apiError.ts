import { AxiosError } from 'axios';

import type { FieldError, Problem } from './generated';

const PROXY_STATUSES = [502, 503, 504];

export interface ApiError {
  /** `response` means that the server answered with an error status. */
  kind: 'network' | 'timeout' | 'response';
  status: number | null;
  /** The problem document's stable code. Null without one, as for a proxy's error page. */
  code: string | null;
  /** Validation messages, written for the user. */
  fieldErrors: FieldError[];
  retryAfterSeconds: number | null;
}

export function toApiError({ code, response }: AxiosError<Partial<Problem> | null>): ApiError {
  const failureKind = code === AxiosError.ETIMEDOUT ? 'timeout' : 'network';
  return {
    kind: response ? 'response' : failureKind,
    status: response?.status ?? null,
    code: response?.data?.code ?? null,
    fieldErrors: response?.data?.errors ?? [],
    retryAfterSeconds: Number(response?.headers['retry-after']) || null,
  };
}

/** Narrows a hook's `error`, or the rejection of `unwrap()`. */
export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'kind' in error && 'fieldErrors' in error;
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return isApiError(error) && error.code === code;
}

/**
 * True when the server did not answer, so it may or may not have handled the request. That
 * includes a proxy's own error page, which has no problem code.
 */
export function isUnreachableError(error: unknown): boolean {
  if (!isApiError(error)) return false;
  return error.status === null || (error.code === null && PROXY_STATUSES.includes(error.status));
}

/** The message for a failure that the calling screen has no specific wording for. */
export function getErrorMessage(error: unknown): string {
  if (isApiError(error)) {
    if (error.kind === 'network') return 'Can’t reach Godwit. Check your connection and try again.';
    if (error.kind === 'timeout') return 'Godwit is taking too long to answer. Please try again.';
    if (error.status === 429) return 'Too many attempts. Wait a few minutes and try again.';
    if (error.fieldErrors[0]) return error.fieldErrors[0].message;
  }
  return 'Something went wrong on our side. Please try again.';
}
