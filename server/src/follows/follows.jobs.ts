import type { Job } from '../jobs/job.js';
import { emailFlightFollowersJob } from './follow-alerts.service.js';

export const followJobs: Job[] = [emailFlightFollowersJob];
