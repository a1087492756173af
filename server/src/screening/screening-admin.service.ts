import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { sql } from 'drizzle-orm';
import type { TerminalCode } from '../airport/airport.dto.js';
import { listTerminals, type TerminalRow } from '../airport/airport.service.js';
import { getOnlyRow, type Executor, type Transaction } from '../database/database.js';
import { listScreeningTimes } from './screening.service.js';

/** The app shows an older wait as an estimate. */
const STALE_AFTER_SECONDS = 30 * 60;
const MAX_UNCONFIRMED_CHANGE_MINUTES = 30;

export interface ScreeningStatus {
  terminal: TerminalRow;
  /** The terminal's typical wait until one is published, as in the app. */
  waitMin: number;
  updatedAt: Date | null;
  isStale: boolean;
}

export async function listScreeningStatuses(
  executor: Executor,
  now: Date,
): Promise<ScreeningStatus[]> {
  const terminals = await listTerminals(executor);
  const screeningTimes = await listScreeningTimes(executor);
  return terminals.map(terminal => {
    const screeningTime = screeningTimes.find(time => time.terminal === terminal.code);
    const updatedAt = screeningTime ? new Date(screeningTime.updatedAt) : null;
    return {
      terminal,
      waitMin: screeningTime?.waitMin ?? terminal.typicalScreeningMinutes,
      updatedAt,
      isStale: !updatedAt || differenceInSeconds(now, updatedAt) > STALE_AFTER_SECONDS,
    };
  });
}

/** Serialises publication until `transaction` ends. An advisory lock works before a row exists. */
export async function lockScreeningStatus(
  transaction: Transaction,
  terminalCode: TerminalCode,
  now: Date,
): Promise<ScreeningStatus> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtext('screening_times'))`);
  const statuses = await listScreeningStatuses(transaction, now);
  return getOnlyRow(statuses.filter(({ terminal }) => terminal.code === terminalCode));
}

export function requiresConfirmation(current: ScreeningStatus, waitMin: number): boolean {
  return Math.abs(waitMin - current.waitMin) > MAX_UNCONFIRMED_CHANGE_MINUTES;
}
