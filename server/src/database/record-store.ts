import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { ProblemError } from '../http/problem.js';
import { getOnlyRow, type Executor, type Transaction } from './database.js';
import { PAGE_SIZE, toPage, type Page } from './pages.js';

/** Identifies a record as it was when the operator opened it. */
export interface RecordVersion {
  id: string;
  version: number;
}

export interface ManagedRecord extends RecordVersion {
  archivedAt: Date | null;
}

export interface RecordQuery {
  isArchived: boolean;
  /** Part of the name. Ignores case and macrons. */
  searchText: string;
  cursor?: string;
}

export interface EditableStore<Row, Values> {
  find: (executor: Executor, id: string) => Promise<Row | undefined>;
  /** @throws ProblemError `version_conflict` if the record changed after `key.version`. */
  update: (transaction: Transaction, key: RecordVersion, values: Values) => Promise<Row>;
}

export interface RecordStore<Row, Values> extends EditableStore<Row, Values> {
  list: (executor: Executor, query: RecordQuery) => Promise<Page<Row>>;
  insert: (transaction: Transaction, values: Values) => Promise<Row>;
  /** A null `archivedAt` restores the record. Checks `key.version` as `update` does. */
  setArchivedAt: (
    transaction: Transaction,
    key: RecordVersion,
    archivedAt: Date | null,
  ) => Promise<Row>;
}

type ManagedTable = PgTable &
  Record<keyof ManagedRecord, PgColumn> & { $inferSelect: ManagedRecord };

export function createVersionConflictError({ id, version }: RecordVersion): ProblemError {
  return new ProblemError(409, 'version_conflict', `Record ${id} changed after version ${version}`);
}

/**
 * Implements the operator's reads and writes for a table that has `operatorManagedColumns`.
 * Lists are sorted by `groupColumn`, if given, and then by `nameColumn`.
 */
export function createRecordStore<Table extends ManagedTable>(
  managedTable: Table,
  nameColumn: PgColumn,
  groupColumn?: PgColumn,
): RecordStore<Table['$inferSelect'], Partial<Table['$inferInsert']>> {
  // Drizzle cannot infer the row type of a generic table, so each result is asserted.
  type Row = Table['$inferSelect'];
  const table: ManagedTable = managedTable;
  const nameKey = sql`lower(unaccent(${nameColumn})), ${table.id}`;
  const sortKey = groupColumn ? sql`${groupColumn}, ${nameKey}` : nameKey;
  // Compared as text, so that an id that is not a UUID matches nothing instead of failing.
  const hasId = (id: string) => sql`${table.id}::text = ${id}`;

  async function update(transaction: Transaction, key: RecordVersion, changes: object) {
    const [row] = await transaction
      .update(table)
      .set({ ...changes, version: key.version + 1 })
      .where(and(hasId(key.id), eq(table.version, key.version)))
      .returning();
    if (!row) throw createVersionConflictError(key);
    return row as Row;
  }

  return {
    async list(executor, { isArchived, searchText, cursor }) {
      const rows = await executor
        .select()
        .from(table)
        .where(
          and(
            isArchived ? isNotNull(table.archivedAt) : isNull(table.archivedAt),
            sql`strpos(lower(unaccent(${nameColumn})), lower(unaccent(${searchText}))) > 0`,
            cursor
              ? sql`(${sortKey}) > (select ${sortKey} from ${table} where ${hasId(cursor)})`
              : undefined,
          ),
        )
        .orderBy(sortKey)
        .limit(PAGE_SIZE + 1);
      return toPage(rows as Row[], row => row.id);
    },
    async find(executor, id) {
      const [row] = await executor.select().from(table).where(hasId(id));
      return row as Row | undefined;
    },
    async insert(transaction, values) {
      return getOnlyRow(await transaction.insert(table).values(values).returning()) as Row;
    },
    update,
    setArchivedAt: (transaction, key, archivedAt) => update(transaction, key, { archivedAt }),
  };
}
