import { setImmediate } from 'node:timers/promises';

import { startRuntime, type AppRuntime } from '../src/runtime';
import type { RootState } from '../src/store/types';
import { createTestServices, type TestServices } from './createTestServices';

export interface TestRuntimeOptions {
  /** Pass an earlier runtime's services to simulate a restart. */
  services?: TestServices;
  /** Each slice given here must be complete. */
  preloadedState?: Partial<RootState>;
}

const runningRuntimes: AppRuntime[] = [];

afterEach(async () => {
  const runtimes = runningRuntimes.splice(0);
  runtimes.forEach(runtime => runtime.stop());
  // `stop` aborts the requests in flight, and a refresh then sends its next one. Stopping again
  // clears that request's 60-second cache timer, which would keep the Jest worker from exiting.
  await setImmediate();
  runtimes.forEach(runtime => runtime.stop());
});

/** Starts the real store and listeners on fake services, with no UI. */
export async function startTestRuntime({
  services = createTestServices(),
  preloadedState,
}: TestRuntimeOptions = {}) {
  const runtime = startRuntime(services, preloadedState);
  runningRuntimes.push(runtime);
  await runtime.started;
  return { ...runtime, services };
}
