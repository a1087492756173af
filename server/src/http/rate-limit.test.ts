import { describe, expect, it } from 'vitest';
import { createTestContext } from '../../test/test-context.js';
import { enforceRateLimit, ProcessRateLimiter } from './rate-limit.js';

const limit = { name: 'example', maxRequestCount: 1, windowSeconds: 3600 };

describe('enforceRateLimit', () => {
  it('counts requests across processes', async () => {
    const { context } = await createTestContext();
    const secondProcess = await createTestContext({
      environment: { DATABASE_URL: context.config.DATABASE_URL },
    });
    await enforceRateLimit(context, limit, 'sam@example.com');

    const secondRequest = enforceRateLimit(secondProcess.context, limit, 'sam@example.com');

    await expect(secondRequest).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
  });

  it('counts each subject separately', async () => {
    const { context } = await createTestContext();
    await enforceRateLimit(context, limit, 'sam@example.com');

    await expect(enforceRateLimit(context, limit, 'kim@example.com')).resolves.toBeUndefined();
  });
});

describe('ProcessRateLimiter', () => {
  it('counts each limit separately', async () => {
    const limiter = new ProcessRateLimiter();
    await limiter.enforce(limit, '192.0.2.1');

    const otherRequest = limiter.enforce({ ...limit, name: 'other' }, '192.0.2.1');

    await expect(otherRequest).resolves.toBeUndefined();
  });
});
