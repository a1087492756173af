/** Returns a function that runs at most `maxRunningCount` tasks at once, in order of arrival. */
export function createConcurrencyLimit(maxRunningCount: number) {
  const waitingTasks: (() => void)[] = [];
  let runningCount = 0;

  return async <Result>(runTask: () => Promise<Result>): Promise<Result> => {
    if (runningCount < maxRunningCount) runningCount += 1;
    else await new Promise<void>(resolve => waitingTasks.push(resolve));

    try {
      return await runTask();
    } finally {
      // A waiting task inherits the slot, so `runningCount` decreases only when none is waiting.
      const startNextTask = waitingTasks.shift();
      if (startNextTask) startNextTask();
      else runningCount -= 1;
    }
  };
}
