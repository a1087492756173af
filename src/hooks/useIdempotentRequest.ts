import { useRef, useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { isApiError } from '../api/apiError';

interface RequestState {
  isPending: boolean;
  error: unknown;
}

const IDLE: RequestState = { isPending: false, error: null };

function isRefusal(error: unknown): boolean {
  return isApiError(error) && error.status !== null && error.status < 500;
}

/**
 * Calls `sendRequest` with one idempotency key per `subject` until the server gives a definite
 * answer, so that a retry after a lost response spends nothing twice.
 */
export function useIdempotentRequest<Subject, Result>(
  sendRequest: (subject: Subject, idempotencyKey: string) => Promise<Result>,
) {
  const keysBySubject = useRef(new Map<Subject, string>()).current;
  const [state, setState] = useState(IDLE);

  /** Resolves to null on failure, and sets `error`. */
  async function submit(subject: Subject): Promise<Result | null> {
    const idempotencyKey = keysBySubject.get(subject) ?? createUuid();
    keysBySubject.set(subject, idempotencyKey);
    setState({ isPending: true, error: null });
    try {
      const result = await sendRequest(subject, idempotencyKey);
      keysBySubject.delete(subject);
      setState(IDLE);
      return result;
    } catch (error) {
      if (isRefusal(error)) keysBySubject.delete(subject);
      setState({ isPending: false, error });
      return null;
    }
  }

  return { ...state, submit, clearError: () => setState(IDLE) };
}
