import type { ServerContext } from '../context.js';
import { ProblemError } from '../http/problem.js';
import { enforceRateLimit, resetRateLimit } from '../http/rate-limit.js';
import { enqueueMail } from '../mail/mail.service.js';
import {
  createUser,
  findUserByEmail,
  getUserById,
  lockUser,
  updatePasswordHash,
  type UserRow,
} from '../users/users.service.js';
import {
  CODE_ATTEMPTS_PER_EMAIL,
  CODE_REQUESTS_PER_EMAIL,
  PASSWORD_ATTEMPTS_PER_EMAIL,
} from './auth-rate-limits.js';
import type {
  Credentials,
  PasswordChange,
  PasswordReset,
  Session,
  SignUpRequest,
  SignUpVerification,
} from './auth.dto.js';
import { buildPasswordChangedMail } from './auth.mails.js';
import type { Member } from './authentication.service.js';
import { deleteEmailCodes, redeemEmailCode, requestEmailCode } from './email-codes.service.js';
import { hashPassword, verifyPassword } from './password-hash.service.js';
import { createSession, revokeUserSessions } from './sessions.service.js';

export async function requestSignUp(
  context: ServerContext,
  { email, name, password }: SignUpRequest,
): Promise<void> {
  await enforceRateLimit(context, CODE_REQUESTS_PER_EMAIL, email);
  const passwordHash = await hashPassword(password);
  await requestEmailCode(context, { purpose: 'sign_up', email, name, passwordHash });
}

/** Creates the account with the name and password that were submitted with `code`. */
export async function verifySignUp(
  context: ServerContext,
  { email, code }: SignUpVerification,
): Promise<Session> {
  await enforceRateLimit(context, CODE_ATTEMPTS_PER_EMAIL, email);
  return redeemEmailCode(
    context,
    { purpose: 'sign_up', email, code },
    async (transaction, { name, passwordHash }) => {
      if (name === null || passwordHash === null) return undefined;
      const createdAt = context.clock.now();
      const user = await createUser(transaction, { email, name, passwordHash, createdAt });
      return user && createSession(context, transaction, user);
    },
  );
}

export async function signIn(
  context: ServerContext,
  { email, password }: Credentials,
): Promise<Session> {
  const user = await findUserByEmail(context.database, email);
  const isPasswordCorrect = await attemptPassword(context, email, user?.passwordHash, password);
  if (!user || !isPasswordCorrect) throw createInvalidCredentialsError();

  return context.database.transaction(async transaction => {
    // A reset that commits during verification must not be followed by a new session.
    const lockedUser = await lockUser(transaction, user.id);
    if (lockedUser.passwordHash !== user.passwordHash) throw createInvalidCredentialsError();
    return createSession(context, transaction, lockedUser);
  });
}

export async function requestPasswordReset(context: ServerContext, email: string): Promise<void> {
  await enforceRateLimit(context, CODE_REQUESTS_PER_EMAIL, email);
  await requestEmailCode(context, { purpose: 'password_reset', email });
}

/** Sets the password, revokes every session, and starts a new one. */
export async function resetPassword(
  context: ServerContext,
  { email, code, password }: PasswordReset,
): Promise<Session> {
  await enforceRateLimit(context, CODE_ATTEMPTS_PER_EMAIL, email);
  const passwordHash = await hashPassword(password);
  const session = await redeemEmailCode(
    context,
    { purpose: 'password_reset', email, code },
    async transaction => {
      const user = await findUserByEmail(transaction, email);
      if (!user) return undefined;
      await updatePasswordHash(transaction, user.id, passwordHash);
      await revokeUserSessions(transaction, user.id);
      await enqueueMail(transaction, buildPasswordChangedMail(email));
      return createSession(context, transaction, user);
    },
  );
  await resetRateLimit(context, PASSWORD_ATTEMPTS_PER_EMAIL, email);
  return session;
}

/** Sets the password and revokes every session except the caller's. */
export async function changePassword(
  context: ServerContext,
  member: Member,
  { currentPassword, newPassword }: PasswordChange,
): Promise<void> {
  const user = await confirmPassword(context, member.id, currentPassword, 'currentPassword');
  const passwordHash = await hashPassword(newPassword);
  await context.database.transaction(async transaction => {
    await deleteEmailCodes(transaction, user.email);
    const lockedUser = await lockUser(transaction, user.id);
    if (lockedUser.passwordHash !== user.passwordHash) {
      throw createWrongPasswordError('currentPassword');
    }
    await updatePasswordHash(transaction, user.id, passwordHash);
    await revokeUserSessions(transaction, user.id, member.sessionId);
    await enqueueMail(transaction, buildPasswordChangedMail(user.email));
  });
}

/**
 * Checks a signed-in member's password before a sensitive change.
 *
 * @param field The request field that the error names.
 * @throws ProblemError with status 403. A 401 would make the app refresh its token and retry.
 */
export async function confirmPassword(
  context: ServerContext,
  userId: string,
  password: string,
  field: string,
): Promise<UserRow> {
  const user = await getUserById(context.database, userId);
  if (await attemptPassword(context, user.email, user.passwordHash, password)) return user;
  throw createWrongPasswordError(field);
}

/** Counts the attempt before verifying it, so that concurrent guesses cannot exceed the limit. */
async function attemptPassword(
  context: ServerContext,
  email: string,
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  await enforceRateLimit(context, PASSWORD_ATTEMPTS_PER_EMAIL, email);
  const isCorrect = await verifyPassword(passwordHash, password);
  if (isCorrect) await resetRateLimit(context, PASSWORD_ATTEMPTS_PER_EMAIL, email);
  return isCorrect;
}

function createInvalidCredentialsError(): ProblemError {
  return new ProblemError(401, 'invalid_credentials', 'email and password match no account');
}

function createWrongPasswordError(field: string): ProblemError {
  return new ProblemError(403, 'wrong_password', `${field} is incorrect`, {
    errors: [{ field, message: 'That isn’t your current password.' }],
  });
}
