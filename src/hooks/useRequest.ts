import { useState } from 'react';

interface RequestState {
  isPending: boolean;
  error: unknown;
}

const IDLE: RequestState = { isPending: false, error: null };

/** Tracks the progress and the error of `sendRequest`. */
export function useRequest<Args extends unknown[], Result>(
  sendRequest: (...args: Args) => Promise<Result>,
) {
  const [state, setState] = useState(IDLE);

  /** Resolves to null on failure, and sets `error`. */
  async function submit(...args: Args): Promise<Result | null> {
    setState({ isPending: true, error: null });
    try {
      const result = await sendRequest(...args);
      setState(IDLE);
      return result;
    } catch (error) {
      setState({ isPending: false, error });
      return null;
    }
  }

  return { ...state, submit, clearError: () => setState(IDLE) };
}
