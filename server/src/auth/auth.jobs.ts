import { defineRecurringJob, type Job } from '../jobs/job.js';
import { deleteExpiredEmailCodes, sendEmailCodeJob } from './email-codes.service.js';
import { deleteExpiredSessions } from './sessions.service.js';

export const deleteExpiredCredentialsJob = defineRecurringJob({
  name: 'delete-expired-credentials',
  getIntervalSeconds: () => 60 * 60,
  async run(context) {
    await deleteExpiredEmailCodes(context);
    await deleteExpiredSessions(context);
  },
});

export const authJobs: Job[] = [sendEmailCodeJob, deleteExpiredCredentialsJob];
