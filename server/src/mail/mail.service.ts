import type { ServerContext } from '../context.js';
import type { Executor } from '../database/database.js';
import { defineJob, enqueueJob } from '../jobs/job.js';
import { renderMailHtml, renderMailText } from './mail-template.js';
import { mailSchema, type Mail } from './mail.dto.js';

export type { Mail };

export const sendMailJob = defineJob({
  name: 'send-mail',
  payloadSchema: mailSchema,
  run: sendMail,
});

/**
 * Queues `mail` for delivery with retries. The queue stores it as plain text until it is sent, so
 * a job that emails a credential calls `sendMail` instead.
 */
export async function enqueueMail(executor: Executor, mail: Mail): Promise<void> {
  await enqueueJob(executor, sendMailJob, mail);
}

/** Sends `mail` at once. Call it only from a job, so that a failure is retried. */
export async function sendMail(context: ServerContext, mail: Mail): Promise<void> {
  await context.mailTransport.sendMail({
    from: context.config.MAIL_FROM,
    to: mail.to,
    subject: mail.subject,
    text: renderMailText(mail),
    html: renderMailHtml(mail),
  });
}
