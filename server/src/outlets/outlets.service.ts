import { isNull } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import type { Outlet } from './outlets.dto.js';
import { outlets } from './outlets.table.js';

/** Omits archived outlets. */
export function listOutlets(executor: Executor): Promise<Outlet[]> {
  return executor.select().from(outlets).where(isNull(outlets.archivedAt)).orderBy(outlets.name);
}

/** Returns a subquery for the ids of the outlets that are not archived. */
export function selectListedOutletIds(executor: Executor) {
  return executor.select({ id: outlets.id }).from(outlets).where(isNull(outlets.archivedAt));
}
