import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.js';
import { staffAccounts } from '../staff/staff.table.js';
import type { AuditArea, AuditDetail } from './audit.dto.js';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Null for a change made from the command line. */
    staffId: uuid().references(() => staffAccounts.id),
    area: text().$type<AuditArea>().notNull(),
    /** What was done, such as `Edited outlet`. */
    action: text().notNull(),
    /** Names a member by number only, so that account deletion leaves no personal data here. */
    subject: text().notNull(),
    /** The admin page of the subject, which also keys the subject's history. */
    subjectPath: text().notNull(),
    details: jsonb().$type<AuditDetail[]>().notNull(),
    createdAt: instant().notNull(),
  },
  table => [
    index('audit_entries_staff_index').on(table.staffId, table.id),
    index('audit_entries_area_index').on(table.area, table.id),
    index('audit_entries_subject_index').on(table.subjectPath, table.id),
  ],
);
