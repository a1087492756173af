const INITIAL_DELAY_LIMIT_MS = 2_000;
const MAXIMUM_DELAY_LIMIT_MS = 60_000;

/**
 * Returns the wait before reconnecting after `failureCount` (0 or more) consecutive failures.
 * `random` (0–1) spreads it over the last three quarters of the limit, so that devices dropped by
 * one server restart do not all return together.
 */
export function calculateReconnectDelayMs(failureCount: number, random: number): number {
  const limitMs = Math.min(MAXIMUM_DELAY_LIMIT_MS, INITIAL_DELAY_LIMIT_MS * 2 ** failureCount);
  return limitMs * (0.25 + 0.75 * random);
}
