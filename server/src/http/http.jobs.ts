import { subHours } from 'date-fns/subHours';
import { lt } from 'drizzle-orm';
import { defineRecurringJob } from '../jobs/job.js';
import { idempotencyKeys, rateLimits } from './http.table.js';

const IDEMPOTENCY_KEY_RETENTION_HOURS = 7 * 24;

export const pruneRequestRecordsJob = defineRecurringJob({
  name: 'prune-request-records',
  getIntervalSeconds: () => 3600,
  async run({ database, clock }) {
    const cutoff = subHours(clock.now(), IDEMPOTENCY_KEY_RETENTION_HOURS);
    await database.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, cutoff));
    // rate-limiter-flexible reads the system clock, not the injected one.
    await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
});

export const httpJobs = [pruneRequestRecordsJob];
