import { defineRecurringJob, type Job } from '../jobs/job.js';
import { retryRefunds } from './cancellation.service.js';
import { completeBookings } from './completion.service.js';
import { reconcilePayments } from './reconciliation.service.js';
import { notifyLateReturns } from './return-flights.service.js';

// Each job finds its work from the state of the rows, so a crash at any point loses none.
export const parkingJobs: Job[] = [
  defineRecurringJob({
    name: 'reconcile-payments',
    getIntervalSeconds: () => 15,
    run: reconcilePayments,
  }),
  defineRecurringJob({ name: 'retry-refunds', getIntervalSeconds: () => 30, run: retryRefunds }),
  defineRecurringJob({
    name: 'complete-bookings',
    getIntervalSeconds: () => 60,
    run: completeBookings,
  }),
  defineRecurringJob({
    name: 'notify-late-returns',
    getIntervalSeconds: () => 60,
    run: notifyLateReturns,
  }),
];
