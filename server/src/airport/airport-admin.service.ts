import { and, eq, sql } from 'drizzle-orm';
import { createVersionConflictError, type EditableStore } from '../database/record-store.js';
import type { Terminal } from './airport.dto.js';
import type { TerminalRow } from './airport.service.js';
import { terminals } from './airport.table.js';

export type TerminalRecord = TerminalRow & { id: string };
export type TerminalTimings = Omit<Terminal, 'code' | 'name' | 'lat' | 'lng'>;

const hasCode = (code: string) => sql`${terminals.code} = ${code}`;

/** A terminal's `id` is its code. */
export const terminalStore: EditableStore<TerminalRecord, TerminalTimings> = {
  async find(executor, id) {
    const [terminal] = await executor.select().from(terminals).where(hasCode(id));
    return terminal && { ...terminal, id };
  },
  async update(transaction, key, timings) {
    const [terminal] = await transaction
      .update(terminals)
      .set({ ...timings, version: key.version + 1 })
      .where(and(hasCode(key.id), eq(terminals.version, key.version)))
      .returning();
    if (!terminal) throw createVersionConflictError(key);
    return { ...terminal, id: key.id };
  },
};
