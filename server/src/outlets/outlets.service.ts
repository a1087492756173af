import { isNull } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import type { Outlet } from './outlets.dto.js';
import { outlets } from './outlets.table.js';

/** Omits archived outlets. */
export function listOutlets(executor: Executor): Promise<Outlet[]> {
  return executor.select().from(outlets).where(isNull(outlets.archivedAt)).orderBy(outlets.name);
}
