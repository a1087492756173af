import { and, eq, isNull, sql } from 'drizzle-orm';
import { hashPassword, verifyPassword } from '../../auth/password-hash.service.js';
import type { ServerContext } from '../../context.js';
import {
  getOnlyRow,
  isUniqueViolation,
  type Executor,
  type Transaction,
} from '../../database/database.js';
import { createRecordStore, type RecordStore } from '../../database/record-store.js';
import { createValidationError, ProblemError } from '../../http/problem.js';
import { enforceRateLimit, resetRateLimit, type RateLimit } from '../../http/rate-limit.js';
import { staffAccounts } from './staff.table.js';

/** A correct password resets the count. */
const PASSWORD_ATTEMPTS_PER_EMAIL: RateLimit = {
  name: 'staff_password_attempts',
  maxRequestCount: 10,
  windowSeconds: 15 * 60,
};

export type StaffAccount = typeof staffAccounts.$inferSelect;
export type StaffRole = StaffAccount['role'];

export interface StaffValues extends Pick<StaffAccount, 'name' | 'email' | 'role'> {
  /** Null keeps the current password. */
  password: string | null;
}

const tableStore = createRecordStore(staffAccounts, staffAccounts.name);

export const staffStore: RecordStore<StaffAccount, StaffValues> = {
  ...tableStore,
  async insert(transaction, { password, ...profile }) {
    if (password === null) throw new Error('password is required for a new staff account');
    const passwordHash = await hashPassword(password);
    return tableStore.insert(transaction, { ...profile, passwordHash }).catch(rejectDuplicateEmail);
  },
  async update(transaction, key, { password, ...profile }) {
    if (profile.role !== 'operator') await requireAnotherOperator(transaction, key.id);
    const account = await tableStore.update(transaction, key, profile).catch(rejectDuplicateEmail);
    return password === null ? account : setPassword(transaction, key.id, password);
  },
  async setArchivedAt(transaction, key, archivedAt) {
    if (archivedAt) await requireAnotherOperator(transaction, key.id);
    await tableStore.setArchivedAt(transaction, key, archivedAt);
    return revokeSessions(transaction, key.id);
  },
};

export function listAllStaff(executor: Executor): Promise<StaffAccount[]> {
  return executor.select().from(staffAccounts).orderBy(staffAccounts.name);
}

/**
 * Returns the active account with these credentials, or undefined.
 *
 * @throws ProblemError with status 429 after too many wrong passwords for `email`.
 */
export async function verifyStaffCredentials(
  context: ServerContext,
  { email, password }: { email: string; password: string },
): Promise<StaffAccount | undefined> {
  await enforceRateLimit(context, PASSWORD_ATTEMPTS_PER_EMAIL, email);
  const [account] = await context.database
    .select()
    .from(staffAccounts)
    .where(and(eq(staffAccounts.email, email), isNull(staffAccounts.archivedAt)));
  if (!(await verifyPassword(account?.passwordHash, password))) return undefined;

  await resetRateLimit(context, PASSWORD_ATTEMPTS_PER_EMAIL, email);
  return account;
}

export async function recordSignIn(executor: Executor, id: string, now: Date): Promise<void> {
  await executor.update(staffAccounts).set({ lastSignedInAt: now }).where(eq(staffAccounts.id, id));
}

/** Also signs the account out on every device. */
export async function setPassword(
  transaction: Transaction,
  id: string,
  password: string,
): Promise<StaffAccount> {
  const passwordHash = await hashPassword(password);
  await transaction.update(staffAccounts).set({ passwordHash }).where(eq(staffAccounts.id, id));
  return revokeSessions(transaction, id);
}

async function revokeSessions(transaction: Transaction, id: string): Promise<StaffAccount> {
  return getOnlyRow(
    await transaction
      .update(staffAccounts)
      .set({ sessionGeneration: sql`${staffAccounts.sessionGeneration} + 1` })
      .where(eq(staffAccounts.id, id))
      .returning(),
  );
}

/** Locks the active operators, so that two of them cannot remove each other concurrently. */
async function requireAnotherOperator(transaction: Transaction, id: string): Promise<void> {
  const operators = await transaction
    .select({ id: staffAccounts.id })
    .from(staffAccounts)
    .where(and(eq(staffAccounts.role, 'operator'), isNull(staffAccounts.archivedAt)))
    .orderBy(staffAccounts.id)
    .for('no key update');
  if (operators.length === 1 && operators[0]?.id === id) {
    throw new ProblemError(409, 'last_operator', `Staff account ${id} is the only active operator`);
  }
}

function rejectDuplicateEmail(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  const message = 'A staff account already uses this email address.';
  throw createValidationError([{ field: 'email', message }]);
}
