import type { Executor } from '../../database/database.js';
import { getFeedStatus } from '../../flights/flights-admin.service.js';
import { discardExhaustedJobs, listFailedJobs, retryFailedJobs } from '../../jobs/failed-jobs.js';
import { toAirportDate } from '../../lib/airport-time.js';
import { countBookings, findBookingsByIds } from '../../parking/bookings-admin.service.js';
import { listFailedRefunds } from '../../payments/payments-admin.service.js';
import { listScreeningStatuses } from '../../screening/screening-admin.service.js';
import { OPERATORS, type AdminRequest, type AdminRoute } from '../web/admin-route.js';
import { formatCount, formatIdentifier } from '../web/formats.js';

/** A refund of a late capture has no booking, since an unpaid booking is deleted. */
async function loadFailedRefunds(executor: Executor) {
  const { payments, totalCount } = await listFailedRefunds(executor);
  const bookingIds = payments.map(({ bookingId }) => bookingId);
  const bookings = await findBookingsByIds(executor, bookingIds);
  const refunds = payments.map(payment => ({
    payment,
    booking: bookings.find(({ id }) => id === payment.bookingId),
  }));
  return { refunds, totalCount };
}

async function showOverview({ context }: AdminRequest) {
  const { database, clock } = context;
  const today = toAirportDate(clock.now());
  const [feed, screeningStatuses, failedJobs, failedRefunds, entries, exits] = await Promise.all([
    getFeedStatus(context),
    listScreeningStatuses(database, clock.now()),
    listFailedJobs(database),
    loadFailedRefunds(database),
    countBookings(database, today, 'entryAt'),
    countBookings(database, today, 'exitAt'),
  ]);
  const issueCount = [
    feed.state !== 'healthy',
    ...screeningStatuses.map(({ isStale }) => isStale),
    failedJobs.length > 0,
    failedRefunds.totalCount > 0,
  ].filter(Boolean).length;

  return {
    view: 'overview',
    data: { feed, screeningStatuses, failedJobs, failedRefunds, entries, exits, issueCount },
  };
}

function createJobRoute(
  path: string,
  verb: string,
  updateJobs: (executor: Executor, jobName: string) => Promise<number>,
): AdminRoute {
  return {
    method: 'post',
    path,
    roles: OPERATORS,
    async handle({ context, params: { jobName = '' }, writeAuditEntry }) {
      const action = await context.database.transaction(async transaction => {
        const jobCount = await updateJobs(transaction, jobName);
        const entry = {
          area: 'system' as const,
          action: `${verb} ${formatCount(jobCount, 'failed job')}`,
          subject: formatIdentifier(jobName),
          subjectPath: '/overview',
          details: [],
        };
        if (jobCount > 0) await writeAuditEntry(transaction, entry);
        return entry.action;
      });
      return { redirectPath: '/overview', notice: `${action}.` };
    },
  };
}

export const overviewRoutes: AdminRoute[] = [
  { method: 'get', path: '/overview', roles: OPERATORS, handle: showOverview },
  createJobRoute('/overview/jobs/:jobName/retry', 'Restarted', retryFailedJobs),
  createJobRoute('/overview/jobs/:jobName/discard', 'Discarded', discardExhaustedJobs),
];
