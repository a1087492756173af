import { randomInt } from 'node:crypto';
import { eq, inArray } from 'drizzle-orm';
import { getOnlyRow, type Executor, type Transaction } from '../database/database.js';
import { createNotFoundError } from '../http/problem.js';
import type { ProfileUpdate, User } from './users.dto.js';
import { users, type UserRow } from './users.table.js';

export type { UserRow };
export type NewUser = Pick<UserRow, 'email' | 'name' | 'passwordHash' | 'createdAt'>;

const MAX_MEMBER_NUMBER_ATTEMPTS = 10;

export function toUser({ passwordHash: _passwordHash, createdAt, ...profile }: UserRow): User {
  return { ...profile, createdAt: createdAt.toISOString() };
}

export async function findUserById(executor: Executor, id: string): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.id, id));
  return user;
}

/** @throws ProblemError with status 404 if no user has `id`. */
export async function getUserById(executor: Executor, id: string): Promise<UserRow> {
  const user = await findUserById(executor, id);
  if (!user) throw createNotFoundError('User', id);
  return user;
}

/** Omits ids that match no user. */
export async function findUsersByIds(executor: Executor, ids: string[]): Promise<UserRow[]> {
  return executor.select().from(users).where(inArray(users.id, ids));
}

/** @param email Trimmed and lower case, as `emailSchema` returns it. */
export async function findUserByEmail(
  executor: Executor,
  email: string,
): Promise<UserRow | undefined> {
  const [user] = await executor.select().from(users).where(eq(users.email, email));
  return user;
}

/** @param typedNumber Eight digits. Separators are ignored. */
export async function findUserByMemberNumber(
  executor: Executor,
  typedNumber: string,
): Promise<UserRow | undefined> {
  const memberNumber = typedNumber.replace(/\D/g, '');
  const [user] = await executor.select().from(users).where(eq(users.memberNumber, memberNumber));
  return user;
}

/**
 * Locks the user's row until `transaction` ends, which serialises changes to one member's records.
 *
 * @throws ProblemError with status 404 if no user has `id`.
 */
export async function lockUser(transaction: Transaction, id: string): Promise<UserRow> {
  const [user] = await transaction.select().from(users).where(eq(users.id, id)).for('update');
  if (!user) throw createNotFoundError('User', id);
  return user;
}

/** Inserts a user with a random member number. Returns `undefined` if `email` is registered. */
export async function createUser(
  executor: Executor,
  newUser: NewUser,
): Promise<UserRow | undefined> {
  for (let attempt = 0; attempt < MAX_MEMBER_NUMBER_ATTEMPTS; attempt += 1) {
    const memberNumber = String(randomInt(10_000_000, 100_000_000));
    const [user] = await executor
      .insert(users)
      .values({ ...newUser, memberNumber })
      .onConflictDoNothing()
      .returning();
    if (user) return user;
    if (await findUserByEmail(executor, newUser.email)) return undefined;
  }
  throw new Error(`No unused member number was found in ${MAX_MEMBER_NUMBER_ATTEMPTS} attempts`);
}

export async function updateProfile(
  executor: Executor,
  id: string,
  update: ProfileUpdate,
): Promise<UserRow> {
  if (Object.keys(update).length === 0) return getUserById(executor, id);

  const phone = update.phone === '' ? null : update.phone;
  const [user] = await executor
    .update(users)
    .set({ ...update, phone })
    .where(eq(users.id, id))
    .returning();
  if (!user) throw createNotFoundError('User', id);
  return user;
}

export async function updatePasswordHash(
  executor: Executor,
  id: string,
  passwordHash: string,
): Promise<UserRow> {
  return getOnlyRow(
    await executor.update(users).set({ passwordHash }).where(eq(users.id, id)).returning(),
  );
}

/** Foreign keys delete or detach every record that references the user. */
export async function deleteUser(executor: Executor, id: string): Promise<void> {
  await executor.delete(users).where(eq(users.id, id));
}
