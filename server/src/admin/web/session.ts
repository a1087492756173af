import { promisify } from 'node:util';
import connectPgSimple from 'connect-pg-simple';
import { csrfSync } from 'csrf-sync';
import { getTableName } from 'drizzle-orm';
import type { Request, RequestHandler } from 'express';
import session from 'express-session';
import type { ServerContext } from '../../context.js';
import { staffStore, type StaffAccount } from '../staff/staff.service.js';
import { staffSessions } from '../staff/staff.table.js';

/** The maximum length of a shift, counted from sign-in. */
const SESSION_LIFETIME_MS = 12 * 60 * 60 * 1000;

declare module 'express-session' {
  interface SessionData {
    signIn: { staffId: string; sessionGeneration: number; expiresAtMs: number };
    notice: string;
  }
}

const PostgresSessionStore = connectPgSimple(session);

export const { generateToken: getCsrfToken, isRequestValid: hasValidCsrfToken } = csrfSync({
  getTokenFromRequest: request => request.body?.csrfToken,
  size: 32,
});

export function createSessionMiddleware(context: ServerContext): RequestHandler {
  return session({
    name: 'godwit_admin',
    secret: context.config.SESSION_SECRET,
    store: new PostgresSessionStore({
      pool: context.database.$client,
      tableName: getTableName(staffSessions),
      disableTouch: true,
      errorLog: (message: string, err: unknown) => context.logger.warn({ err }, message),
    }),
    resave: false,
    saveUninitialized: false,
    cookie: {
      path: '/admin',
      httpOnly: true,
      sameSite: 'lax',
      secure: !context.allowsInsecureCookies,
      maxAge: SESSION_LIFETIME_MS,
    },
  });
}

/** Replaces the session id and the CSRF token, which prevents session fixation. */
export async function startSession(
  context: ServerContext,
  request: Request,
  { id: staffId, sessionGeneration }: StaffAccount,
): Promise<void> {
  await clearSession(request);
  const expiresAtMs = context.clock.now().getTime() + SESSION_LIFETIME_MS;
  request.session.signIn = { staffId, sessionGeneration, expiresAtMs };
  // Created now, so that two tabs that load concurrently cannot each store a different token.
  getCsrfToken(request);
}

export async function clearSession({ session }: Request): Promise<void> {
  await promisify(session.regenerate.bind(session))();
}

export async function saveSession({ session }: Request): Promise<void> {
  await promisify(session.save.bind(session))();
}

/** Reads the account on every request, so that a change of role or status applies at once. */
export async function findSignedInStaff(
  { database, clock }: ServerContext,
  { session: { signIn } }: Request,
): Promise<StaffAccount | undefined> {
  if (!signIn || clock.now().getTime() >= signIn.expiresAtMs) return undefined;
  const account = await staffStore.find(database, signIn.staffId);
  return account?.sessionGeneration === signIn.sessionGeneration ? account : undefined;
}
