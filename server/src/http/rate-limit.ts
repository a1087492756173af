import { createHash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context.js';
import { rateLimits } from './http.table.js';
import { ProblemError } from './problem.js';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/**
 * Counts one request by `subject` (an email or IP address) across all processes.
 *
 * @throws ProblemError with status 429 when `limit` is exceeded.
 */
export async function enforceRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  try {
    await createLimiter(context, limit).consume(hashSubject(subject));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const detail = `Limit ${limit.name} allows ${limit.maxRequestCount} requests per ${limit.windowSeconds} seconds`;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ProblemError(429, 'rate_limited', detail, { retryAfterSeconds });
  }
}

export async function resetRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).delete(hashSubject(subject));
}

function createLimiter(context: ServerContext, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: context.database.$client,
    storeType: 'pool',
    tableName: getTableName(rateLimits),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxRequestCount,
    duration: limit.windowSeconds,
  });
}

function hashSubject(subject: string): string {
  return createHash('sha256').update(subject).digest('base64url');
}
