import { defineRecurringJob, type Job } from '../jobs/job.js';
import { retryRefunds } from './cancellation.service.js';
import { completeBookings } from './completion.service.js';
import { reconcilePayments } from './reconciliation.service.js';
import { notifyLateReturns } from './return-flights.service.js';

// Each job finds its work from the state of the rows, so a crash at any point loses none.
export const parkingJobs: Job[] = [
  defineRecurringJob({
    name: 'reconcile_payments',
    getIntervalSeconds: () => 15,
    run: reconcilePayments,
  }),
  defineRecurringJob({ name: 'retry_refunds', getIntervalSeconds: () => 30, run: retryRefunds }),
  defineRecurringJob({
    name: 'complete_bookings',
    getIntervalSeconds: () => 60,
    run: completeBookings,
  }),
  defineRecurringJob({
    name: 'notify_late_returns',
    getIntervalSeconds: () => 60,
    run: notifyLateReturns,
  }),
];
