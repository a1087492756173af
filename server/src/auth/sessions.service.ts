import { createHash, randomBytes } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { subDays } from 'date-fns/subDays';
import { and, eq, inArray, lt, ne, sql } from 'drizzle-orm';
import type { ServerContext } from '../context.js';
import { getOnlyRow, type Executor, type Transaction } from '../database/database.js';
import { ProblemError } from '../http/problem.js';
import { getUserById, toUser, type UserRow } from '../users/users.service.js';
import type { Session } from './auth.dto.js';
import { memberSessions, refreshTokens } from './auth.table.js';
import { signAccessToken } from './authentication.service.js';
import { computeKeyedHash } from './keyed-hash.js';

// Many members fly once a year, so an idle session outlasts that interval.
const SESSION_IDLE_LIFETIME_DAYS = 400;
const REFRESH_RETRY_WINDOW_SECONDS = 30;
const USED_TOKEN_RETENTION_DAYS = 30;

export async function createSession(
  context: ServerContext,
  transaction: Transaction,
  user: UserRow,
): Promise<Session> {
  const expiresAt = addDays(context.clock.now(), SESSION_IDLE_LIFETIME_DAYS);
  const session = getOnlyRow(
    await transaction.insert(memberSessions).values({ userId: user.id, expiresAt }).returning(),
  );
  const refreshToken = randomBytes(32).toString('base64url');
  return issueTokens(context, transaction, { user, sessionId: session.id, refreshToken });
}

/**
 * Exchanges `refreshToken` for its successor. A repeat within REFRESH_RETRY_WINDOW_SECONDS returns
 * the same successor. A later repeat implies that the token was copied, and revokes the session.
 *
 * @throws ProblemError with status 401 if the token is unknown, expired or reused.
 */
export async function refreshSession(
  context: ServerContext,
  refreshToken: string,
): Promise<Session> {
  // The error is thrown after the commit, so that it does not roll back a revocation.
  const session = await context.database.transaction(transaction =>
    rotateRefreshToken(context, transaction, refreshToken),
  );
  if (session) return session;
  throw new ProblemError(
    401,
    'invalid_refresh_token',
    'refreshToken is unknown, expired or reused',
  );
}

async function rotateRefreshToken(
  context: ServerContext,
  transaction: Transaction,
  refreshToken: string,
): Promise<Session | undefined> {
  const now = context.clock.now();
  const isTokenSession = matchSessionOfToken(transaction, refreshToken);
  const [session] = await transaction
    .select()
    .from(memberSessions)
    .where(isTokenSession)
    .for('update');
  if (!session || session.expiresAt <= now) return undefined;

  const [token] = await transaction
    .update(refreshTokens)
    .set({ usedAt: sql`coalesce(${refreshTokens.usedAt}, ${now})` })
    .where(eq(refreshTokens.tokenHash, hashRefreshToken(refreshToken)))
    .returning();
  if (!token?.usedAt || now > addSeconds(token.usedAt, REFRESH_RETRY_WINDOW_SECONDS)) {
    await transaction.delete(memberSessions).where(eq(memberSessions.id, session.id));
    return undefined;
  }

  await transaction
    .update(memberSessions)
    .set({ expiresAt: addDays(now, SESSION_IDLE_LIFETIME_DAYS) })
    .where(eq(memberSessions.id, session.id));
  return issueTokens(context, transaction, {
    user: await getUserById(transaction, session.userId),
    sessionId: session.id,
    refreshToken: computeKeyedHash(context.config, 'next-refresh-token', refreshToken),
  });
}

async function issueTokens(
  context: ServerContext,
  transaction: Transaction,
  { user, sessionId, refreshToken }: { user: UserRow; sessionId: string; refreshToken: string },
): Promise<Session> {
  await transaction
    .insert(refreshTokens)
    .values({ sessionId, tokenHash: hashRefreshToken(refreshToken) })
    .onConflictDoNothing();
  const accessToken = signAccessToken(context, { id: user.id, sessionId });
  return { accessToken, refreshToken, user: toUser(user) };
}

export async function revokeSession(executor: Executor, refreshToken: string): Promise<void> {
  await executor.delete(memberSessions).where(matchSessionOfToken(executor, refreshToken));
}

export async function revokeUserSessions(
  executor: Executor,
  userId: string,
  exceptSessionId?: string,
): Promise<void> {
  const isOtherSession = exceptSessionId ? ne(memberSessions.id, exceptSessionId) : undefined;
  await executor
    .delete(memberSessions)
    .where(and(eq(memberSessions.userId, userId), isOtherSession));
}

export async function deleteExpiredSessions({ database, clock }: ServerContext): Promise<void> {
  const now = clock.now();
  await database.delete(memberSessions).where(lt(memberSessions.expiresAt, now));
  await database
    .delete(refreshTokens)
    .where(lt(refreshTokens.usedAt, subDays(now, USED_TOKEN_RETENTION_DAYS)));
}

function matchSessionOfToken(executor: Executor, refreshToken: string) {
  return inArray(
    memberSessions.id,
    executor
      .select({ sessionId: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, hashRefreshToken(refreshToken))),
  );
}

/** A token has 256 random bits, so an unsalted hash is sufficient. */
function hashRefreshToken(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}
