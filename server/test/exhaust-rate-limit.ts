/** Counts as many requests from `ipAddress` as `limit` allows, without sending them. */
export async function exhaustRateLimit({ processRateLimiter }, limit, ipAddress) {
  for (let count = 0; count < limit.maxRequestCount; count += 1) {
    await processRateLimiter.enforce(limit, ipAddress);
  }
}
