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

afterEach(() => runningRuntimes.splice(0).forEach(runtime => runtime.stop()));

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
