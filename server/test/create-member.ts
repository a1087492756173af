import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import { signAccessToken } from '../src/auth/authentication.service.js';
import { hashPassword } from '../src/auth/password-hash.service.js';
import { createSession } from '../src/auth/sessions.service.js';
import { createUser } from '../src/users/users.service.js';
import { users } from '../src/users/users.table.js';

export const MEMBER_PASSWORD = 'correct horse battery';
const passwordHash = await hashPassword(MEMBER_PASSWORD);

/**
 * Creates a verified, signed-in member. `columns` overrides columns of the user row.
 *
 * `headers` is signed at the test clock's current time on each read, so it stays valid after the
 * clock moves: `api.get('/me').set(member.headers)`.
 */
export async function createMember(context, columns = {}) {
  const { user, accessToken, refreshToken } = await context.database.transaction(
    async transaction => {
      const { id, name } = await createUser(transaction, {
        email: `member-${randomUUID()}@example.com`,
        name: 'Sam Taylor',
        passwordHash,
        createdAt: context.clock.now(),
      });
      const [userRow] = await transaction
        .update(users)
        .set({ name, ...columns })
        .where(eq(users.id, id))
        .returning();
      return createSession(context, transaction, userRow);
    },
  );
  const sessionId = jwt.decode(accessToken).sid;

  return {
    ...user,
    password: MEMBER_PASSWORD,
    accessToken,
    refreshToken,
    get headers() {
      return { Authorization: `Bearer ${signAccessToken(context, { id: user.id, sessionId })}` };
    },
  };
}
