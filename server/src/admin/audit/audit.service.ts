import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import type { Executor, Transaction } from '../../database/database.js';
import { PAGE_SIZE, toPage, type Page } from '../../database/pages.js';
import { staffAccounts } from '../staff/staff.table.js';
import type { AuditArea } from './audit.dto.js';
import { auditEntries } from './audit.table.js';

const HISTORY_LENGTH = 5;

export type NewAuditEntry = Omit<typeof auditEntries.$inferSelect, 'id'>;
export type AuditEntry = typeof auditEntries.$inferSelect & { staffName: string | null };

interface AuditQuery {
  area?: AuditArea;
  staffId?: string;
  subjectPath?: string;
  cursor?: number;
}

/** Takes the transaction that makes the change, so that both commit or neither does. */
export async function insertAuditEntry(
  transaction: Transaction,
  entry: NewAuditEntry,
): Promise<void> {
  await transaction.insert(auditEntries).values(entry);
}

/** Returns the newest entry first. */
export async function listAuditEntries(
  executor: Executor,
  { area, staffId, subjectPath, cursor }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const rows = await executor
    .select({ ...getTableColumns(auditEntries), staffName: staffAccounts.name })
    .from(auditEntries)
    .leftJoin(staffAccounts, eq(staffAccounts.id, auditEntries.staffId))
    .where(
      and(
        area ? eq(auditEntries.area, area) : undefined,
        staffId ? eq(auditEntries.staffId, staffId) : undefined,
        subjectPath ? eq(auditEntries.subjectPath, subjectPath) : undefined,
        cursor ? lt(auditEntries.id, cursor) : undefined,
      ),
    )
    .orderBy(desc(auditEntries.id))
    .limit(PAGE_SIZE + 1);
  return toPage(rows, row => String(row.id));
}

export async function listRecentHistory(
  executor: Executor,
  subjectPath: string,
): Promise<AuditEntry[]> {
  const { rows } = await listAuditEntries(executor, { subjectPath });
  return rows.slice(0, HISTORY_LENGTH);
}
