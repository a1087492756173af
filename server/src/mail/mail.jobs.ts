import type { Job } from '../jobs/job.js';
import { sendMailJob } from './mail.service.js';

export const mailJobs: Job[] = [sendMailJob];
