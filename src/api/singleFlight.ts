/**
 * Returns a function that starts `run` unless a call with the same `owner` and `generation` is in
 * progress, in which case it returns that call's promise.
 */
export function createSingleFlight<Result>() {
  const pendingCalls = new WeakMap<object, { generation: number; result: Promise<Result> }>();

  return (owner: object, generation: number, run: () => Promise<Result>): Promise<Result> => {
    const pendingCall = pendingCalls.get(owner);
    if (pendingCall?.generation === generation) return pendingCall.result;

    const result = run().finally(() => {
      if (pendingCalls.get(owner)?.result === result) pendingCalls.delete(owner);
    });
    pendingCalls.set(owner, { generation, result });
    return result;
  };
}
