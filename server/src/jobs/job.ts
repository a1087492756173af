import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Config } from '../config.js';
import type { ServerContext } from '../context.js';
import type { Executor } from '../database/database.js';

// With exponential back-off, 16 attempts span about two days.
const MAX_ATTEMPTS = 16;

export interface Job {
  name: string;
  run: (context: ServerContext, payload?: unknown) => Promise<void>;
  /** Present on a recurring job. */
  getIntervalSeconds?: (config: Config) => number;
}

export interface QueuedJob<Payload> extends Job {
  payloadSchema: z.ZodType<unknown, Payload>;
}

/** Defines a job that `enqueueJob` adds. It is retried on failure, so it must be safe to repeat. */
export function defineJob<Schema extends z.ZodType>(definition: {
  name: string;
  payloadSchema: Schema;
  run: (context: ServerContext, payload: z.output<Schema>) => Promise<unknown>;
}): QueuedJob<z.input<Schema>> {
  const payloadSchema = definition.payloadSchema as z.ZodType<z.output<Schema>, z.input<Schema>>;
  return {
    name: definition.name,
    payloadSchema,
    async run(context, payload) {
      await definition.run(context, payloadSchema.parse(payload));
    },
  };
}

/**
 * Defines a job that runs once per interval across all processes. A failed run is not retried
 * before the next interval, and a run that outlasts the interval overlaps the next one.
 */
export function defineRecurringJob(definition: {
  name: string;
  getIntervalSeconds: (config: Config) => number;
  run: (context: ServerContext) => Promise<unknown>;
}): Job {
  return {
    ...definition,
    async run(context) {
      await definition.run(context);
    },
  };
}

/** Pass the transaction that makes the change, so that both commit or neither does. */
export async function enqueueJob<Payload>(
  executor: Executor,
  job: QueuedJob<Payload>,
  payload: Payload,
): Promise<void> {
  await executor.execute(sql`
    select graphile_worker.add_job(
      ${job.name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPTS}
    )`);
}
