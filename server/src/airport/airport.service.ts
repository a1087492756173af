import { desc, eq } from 'drizzle-orm';
import { getOnlyRow, type Executor } from '../database/database.js';
import type { TerminalCode } from './airport.dto.js';
import { terminals } from './airport.table.js';

export type TerminalRow = typeof terminals.$inferSelect;

/** Returns the international terminal first. */
export async function listTerminals(executor: Executor): Promise<TerminalRow[]> {
  return executor.select().from(terminals).orderBy(desc(terminals.code));
}

export async function getTerminal(executor: Executor, code: TerminalCode): Promise<TerminalRow> {
  return getOnlyRow(await executor.select().from(terminals).where(eq(terminals.code, code)));
}
