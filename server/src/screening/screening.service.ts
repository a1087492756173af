import { desc } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { sendNotification } from '../database/notifications.js';
import type { ScreeningTime } from './screening.dto.js';
import { screeningTimes } from './screening.table.js';

type ScreeningRow = typeof screeningTimes.$inferSelect;

/** Omits a terminal for which no wait was ever published. */
export async function listScreeningTimes(executor: Executor): Promise<ScreeningTime[]> {
  const rows = await executor.select().from(screeningTimes).orderBy(desc(screeningTimes.terminal));
  return rows.map(toScreeningTime);
}

/** Stores the wait and sends it to every process, as a `ScreeningTime` in JSON. */
export async function publishScreeningTime(executor: Executor, row: ScreeningRow): Promise<void> {
  await executor.transaction(async transaction => {
    await transaction
      .insert(screeningTimes)
      .values(row)
      .onConflictDoUpdate({ target: screeningTimes.terminal, set: row });
    await sendNotification(transaction, 'screening', JSON.stringify(toScreeningTime(row)));
  });
}

function toScreeningTime({ terminal, waitMin, updatedAt }: ScreeningRow): ScreeningTime {
  return { terminal, waitMin, updatedAt: updatedAt.toISOString() };
}
