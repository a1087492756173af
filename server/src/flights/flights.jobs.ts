import { defineRecurringJob } from '../jobs/job.js';
import { pollFeedIfDue } from './feed/feed-poll.service.js';
import { refreshSchedule } from './feed/schedule.service.js';
import { deleteOldFlights } from './flights.service.js';

export const flightJobs = [
  defineRecurringJob({
    name: 'poll-flight-feed',
    getIntervalSeconds: config => config.FLIGHT_FEED_POLL_SECONDS,
    run: pollFeedIfDue,
  }),
  // Each date is requested once a day. The short interval only finds the dates that are due.
  defineRecurringJob({
    name: 'refresh-flight-schedule',
    getIntervalSeconds: () => 300,
    run: refreshSchedule,
  }),
  defineRecurringJob({
    name: 'delete-old-flights',
    getIntervalSeconds: () => 3600,
    run: deleteOldFlights,
  }),
];
