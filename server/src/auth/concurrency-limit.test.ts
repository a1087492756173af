import { setImmediate } from 'node:timers/promises';
import { describe, expect, it } from 'vitest';
import { createConcurrencyLimit } from './concurrency-limit.js';

describe('createConcurrencyLimit', () => {
  it('runs no more than maxRunningCount tasks at once', async () => {
    const runLimited = createConcurrencyLimit(2);
    let runningCount = 0;
    async function recordRunningCount() {
      runningCount += 1;
      const countAtStart = runningCount;
      await setImmediate();
      runningCount -= 1;
      return countAtStart;
    }

    const counts = await Promise.all([1, 2, 3, 4, 5].map(() => runLimited(recordRunningCount)));

    expect(Math.max(...counts)).toBe(2);
  });

  it('starts the next task after one rejects', async () => {
    const runLimited = createConcurrencyLimit(1);

    const results = await Promise.allSettled([
      runLimited(() => Promise.reject(new Error('Task failed'))),
      runLimited(() => Promise.resolve()),
    ]);

    expect(results.map(result => result.status)).toEqual(['rejected', 'fulfilled']);
  });
});
