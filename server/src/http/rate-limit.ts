import { createHash } from 'node:crypto';
import { getTableName } from 'drizzle-orm';
import type { Request } from 'express';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { ServerContext } from '../context.js';
import { rateLimits } from './http.table.js';
import { ProblemError } from './problem.js';

/** For the `errors` of a route that enforces a limit. */
export const RATE_LIMITED = { 429: 'Too many requests. `Retry-After` gives the delay.' };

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
export function enforceRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  return countRequest(createLimiter(context, limit), limit, hashSubject(subject));
}

export async function resetRateLimit(
  context: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await createLimiter(context, limit).delete(hashSubject(subject));
}

/**
 * Counts requests in this process's memory. It bounds the load of a frequent read, for which
 * `enforceRateLimit` would add a database write to every request.
 */
export class ProcessRateLimiter {
  private readonly limitersByName = new Map<string, RateLimiterMemory>();

  /** @throws ProblemError with status 429 when `subject` exceeds `limit`. */
  enforce(limit: RateLimit, subject: string): Promise<void> {
    const limiter =
      this.limitersByName.get(limit.name) ??
      new RateLimiterMemory({ points: limit.maxRequestCount, duration: limit.windowSeconds });
    this.limitersByName.set(limit.name, limiter);
    return countRequest(limiter, limit, subject);
  }
}

/** Express reports no address for a socket that has already closed. */
export function getIpAddress(request: Request): string {
  return request.ip ?? 'unknown';
}

async function countRequest(
  limiter: RateLimiterMemory | RateLimiterPostgres,
  limit: RateLimit,
  key: string,
): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    const detail = `Limit ${limit.name} allows ${limit.maxRequestCount} requests per ${limit.windowSeconds} seconds`;
    const retryAfterSeconds = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
    throw new ProblemError(429, 'rate_limited', detail, { retryAfterSeconds });
  }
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
