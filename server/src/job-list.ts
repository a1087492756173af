import { authJobs } from './auth/auth.jobs.js';
import { flightJobs } from './flights/flights.jobs.js';
import { followJobs } from './follows/follows.jobs.js';
import { httpJobs } from './http/http.jobs.js';
import type { Job } from './jobs/job.js';
import { mailJobs } from './mail/mail.jobs.js';
import { parkingJobs } from './parking/parking.jobs.js';

export const jobs: Job[] = [
  ...authJobs,
  ...flightJobs,
  ...followJobs,
  ...mailJobs,
  ...parkingJobs,
  ...httpJobs,
];
