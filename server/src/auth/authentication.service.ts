import { getUnixTime } from 'date-fns/getUnixTime';
import { eq } from 'drizzle-orm';
import type { Request } from 'express';
import jwt from 'jsonwebtoken';
import { createSecretKey } from 'node:crypto';
import { z } from 'zod';
import type { ServerContext } from '../context.js';
import { ProblemError } from '../http/problem.js';
import { memberSessions } from './auth.table.js';

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;
const BEARER_PATTERN = /^Bearer (\S+)$/i;

const accessTokenClaimsSchema = z.object({ sid: z.uuid() });

export interface Member {
  id: string;
  sessionId: string;
}

export function signAccessToken(context: ServerContext, member: Member): string {
  const claims = { sub: member.id, sid: member.sessionId, iat: getUnixTime(context.clock.now()) };
  return jwt.sign(claims, createSigningKey(context), { expiresIn: ACCESS_TOKEN_LIFETIME_SECONDS });
}

/**
 * Reads the session on every request, so that sign-out, reset and deletion take effect at once.
 *
 * @throws ProblemError with status 401 if the bearer token is missing, expired or revoked.
 */
export async function authenticateMember(
  context: ServerContext,
  request: Request,
): Promise<Member> {
  const [, accessToken = ''] = BEARER_PATTERN.exec(request.headers.authorization ?? '') ?? [];
  const sessionId = readSessionId(context, accessToken);
  const [member] = await context.database
    .select({ id: memberSessions.userId, sessionId: memberSessions.id })
    .from(memberSessions)
    .where(eq(memberSessions.id, sessionId));
  if (!member) throw createUnauthenticatedError();
  return member;
}

function readSessionId(context: ServerContext, accessToken: string): string {
  try {
    const claims = jwt.verify(accessToken, createSigningKey(context), {
      algorithms: ['HS256'],
      clockTimestamp: getUnixTime(context.clock.now()),
    });
    return accessTokenClaimsSchema.parse(claims).sid;
  } catch {
    throw createUnauthenticatedError();
  }
}

/** Given a string, jsonwebtoken first tries to parse it as a PEM key on every call. */
function createSigningKey(context: ServerContext) {
  return createSecretKey(context.config.JWT_SECRET, 'utf8');
}

function createUnauthenticatedError(): ProblemError {
  return new ProblemError(401, 'unauthenticated', 'The access token is missing or invalid');
}
