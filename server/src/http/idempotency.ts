import { createHash } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context.js';
import { getOnlyRow, type Transaction } from '../database/database.js';
import { idempotencyKeys } from './http.table.js';
import { ProblemError } from './problem.js';

export const idempotencyHeadersSchema = z.object({
  'idempotency-key': z
    .uuid()
    .describe('A request repeated with this key returns the first result.'),
});

interface IdempotentRequest {
  userId: string;
  operationId: string;
  key: string;
  /** The validated parameters and body. */
  input: unknown;
}

/**
 * Runs `operation` once per key, in the transaction that stores its JSON-serialisable result. A
 * concurrent repeat waits for that transaction. If `operation` throws, the key stays unused.
 * `operation` must query only through `transaction`: waiting repeats can hold the whole pool.
 */
export async function runIdempotently<Result>(
  context: ServerContext,
  { userId, operationId, key, input }: IdempotentRequest,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const requestHash = createHash('sha256').update(JSON.stringify(input)).digest('hex');
  const matchesKey = and(
    eq(idempotencyKeys.userId, userId),
    eq(idempotencyKeys.operationId, operationId),
    eq(idempotencyKeys.key, key),
  );

  return context.database.transaction(async transaction => {
    const { rowCount } = await transaction
      .insert(idempotencyKeys)
      .values({ userId, operationId, key, requestHash, createdAt: context.clock.now() })
      .onConflictDoNothing();

    if (rowCount === 1) {
      const result = await operation(transaction);
      await transaction.update(idempotencyKeys).set({ result }).where(matchesKey);
      return result;
    }

    const stored = getOnlyRow(await transaction.select().from(idempotencyKeys).where(matchesKey));
    if (stored.requestHash !== requestHash) {
      const detail = `Idempotency-Key ${key} was already used with a different request`;
      throw new ProblemError(422, 'idempotency_key_reused', detail);
    }
    return stored.result as Result;
  });
}
