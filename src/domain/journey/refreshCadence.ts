import { subHours } from 'date-fns/subHours';
import { isJourneyEditable } from './itineraryState';
import type { Journey } from './types';

const REFRESH_WINDOW_HOURS = 3;

/** Returns whether to poll traffic and screening: from three hours before leave-by until the target time. */
export function isInRefreshWindow(journey: Journey, now: Date): boolean {
  return (
    journey.state === 'active' &&
    now >= subHours(journey.leaveBy, REFRESH_WINDOW_HOURS) &&
    now <= journey.targetTime
  );
}

/** Travel minutes stop changing once the user has arrived, or the flight no longer needs them. */
export function isTravelPending(journey: Journey): boolean {
  const hasArrived = journey.timeline.some(step => step.type === 'travel' && step.completedAt);
  return isJourneyEditable(journey) && !hasArrived;
}
