import { randomInt } from 'node:crypto';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, inArray, isNotNull, lt, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context.js';
import { getOnlyRow, type Executor, type Transaction } from '../database/database.js';
import { ProblemError } from '../http/problem.js';
import { defineJob, enqueueJob } from '../jobs/job.js';
import { sendMail } from '../mail/mail.service.js';
import { findUserByEmail } from '../users/users.service.js';
import { buildCodeMail, buildExistingAccountMail } from './auth.mails.js';
import { emailCodes, type EmailCodeRow } from './auth.table.js';
import { computeKeyedHash } from './keyed-hash.js';

const CODE_LIFETIME_MINUTES = 15;
const MAX_FAILED_ATTEMPT_COUNT = 5;
// An undelivered code is kept past its expiry, so that the mail job can still retry.
const EXPIRED_CODE_RETENTION_HOURS = 24;

type CodeOwner = Pick<EmailCodeRow, 'email' | 'purpose'>;

export const sendEmailCodeJob = defineJob({
  name: 'send-email-code',
  payloadSchema: z.object({ emailCodeId: z.uuid() }),
  run: (context, { emailCodeId }) => sendEmailCode(context, emailCodeId),
});

/** Does the same work for a known and an unknown `email`. The job decides what to send. */
export async function requestEmailCode(
  context: ServerContext,
  request: CodeOwner & { name?: string; passwordHash?: string },
): Promise<void> {
  const expiresAt = addMinutes(context.clock.now(), CODE_LIFETIME_MINUTES);
  await context.database.transaction(async transaction => {
    const emailCode = getOnlyRow(
      await transaction
        .insert(emailCodes)
        .values({ ...request, expiresAt })
        .returning(),
    );
    await enqueueJob(transaction, sendEmailCodeJob, { emailCodeId: emailCode.id });
  });
}

/** Generates the code at the time of sending, so that the job queue never contains it. */
async function sendEmailCode(context: ServerContext, id: string): Promise<void> {
  const { database, clock } = context;
  const [emailCode] = await database.select().from(emailCodes).where(eq(emailCodes.id, id));
  if (!emailCode) return;

  const { email, purpose } = emailCode;
  const isRegistered = (await findUserByEmail(database, email)) !== undefined;
  const needsAccount = purpose === 'password_reset';
  if (isRegistered !== needsAccount) {
    if (isRegistered) await sendMail(context, buildExistingAccountMail(email));
    await database.delete(emailCodes).where(eq(emailCodes.id, id));
    return;
  }

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await database
    .update(emailCodes)
    .set({
      codeHash: hashEmailCode(context, email, code),
      expiresAt: addMinutes(clock.now(), CODE_LIFETIME_MINUTES),
    })
    .where(eq(emailCodes.id, id));
  await sendMail(context, buildCodeMail(emailCode, code, CODE_LIFETIME_MINUTES));
}

/**
 * Consumes `code` and runs `applyCode` in the same transaction. A wrong code counts as a failed
 * attempt against every valid code of the address.
 *
 * @param applyCode Returns `undefined` if the code no longer applies.
 * @throws ProblemError with status 400, identical for a wrong, expired, used or unknown code.
 */
export async function redeemEmailCode<Result>(
  context: ServerContext,
  { email, purpose, code }: CodeOwner & { code: string },
  applyCode: (transaction: Transaction, emailCode: EmailCodeRow) => Promise<Result | undefined>,
): Promise<Result> {
  const result = await context.database.transaction(async transaction => {
    const validCodes = await lockValidCodes(transaction, { email, purpose }, context.clock.now());
    const codeHash = hashEmailCode(context, email, code);
    const matchingCode = validCodes.find(validCode => validCode.codeHash === codeHash);
    if (!matchingCode) {
      await recordFailedAttempt(transaction, validCodes);
      return undefined;
    }
    await deleteEmailCodes(transaction, email);
    return applyCode(transaction, matchingCode);
  });
  if (result !== undefined) return result;

  const message = 'That code is wrong or has expired. Check it, or ask for a new one.';
  throw new ProblemError(400, 'invalid_code', 'code is wrong, expired or already used', {
    errors: [{ field: 'code', message }],
  });
}

function lockValidCodes(transaction: Transaction, { email, purpose }: CodeOwner, now: Date) {
  return transaction
    .select()
    .from(emailCodes)
    .where(
      and(
        eq(emailCodes.email, email),
        eq(emailCodes.purpose, purpose),
        isNotNull(emailCodes.codeHash),
        gt(emailCodes.expiresAt, now),
        lt(emailCodes.failedAttemptCount, MAX_FAILED_ATTEMPT_COUNT),
      ),
    )
    .orderBy(emailCodes.id)
    .for('update');
}

async function recordFailedAttempt(transaction: Transaction, codes: EmailCodeRow[]): Promise<void> {
  const ids = codes.map(({ id }) => id);
  await transaction
    .update(emailCodes)
    .set({ failedAttemptCount: sql`${emailCodes.failedAttemptCount} + 1` })
    .where(inArray(emailCodes.id, ids));
}

export async function deleteEmailCodes(executor: Executor, email: string): Promise<void> {
  await executor.delete(emailCodes).where(eq(emailCodes.email, email));
}

export async function deleteExpiredEmailCodes({ database, clock }: ServerContext): Promise<void> {
  const cutoff = subHours(clock.now(), EXPIRED_CODE_RETENTION_HOURS);
  await database.delete(emailCodes).where(lt(emailCodes.expiresAt, cutoff));
}

/** A six-digit code can be enumerated from an unkeyed hash. */
function hashEmailCode(context: ServerContext, email: string, code: string): string {
  return computeKeyedHash(context.config, 'email-code', `${email}:${code}`);
}
