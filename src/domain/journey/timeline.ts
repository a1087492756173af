import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { MILLISECONDS_PER_MINUTE, toEpochMs, type Instant } from '../../lib';
import type { ResolvedStep, TimelineStep } from './types';

/** Drops the seconds, so that minute counts agree with the clock times on screen. */
export function truncateToMinute(instant: Instant): Date {
  const epochMs = toEpochMs(instant);
  return new Date(epochMs - (epochMs % MILLISECONDS_PER_MINUTE));
}

/** Places the steps end to end from `leaveBy`. */
export function buildPlannedTimeline(steps: ResolvedStep[], leaveBy: Date): TimelineStep[] {
  let endTime = leaveBy;
  return steps.map(step => {
    const startTime = endTime;
    endTime = addMinutes(startTime, step.minutes);
    return { ...step, startTime, endTime };
  });
}

/** A completed step ends when it was marked. Any other step cannot end before `now`. */
export function buildProjectedTimeline(
  steps: ResolvedStep[],
  leftAt: string,
  now: Date,
): TimelineStep[] {
  let endTime = truncateToMinute(leftAt);
  return steps.map(step => {
    const startTime = endTime;
    endTime = step.completedAt
      ? truncateToMinute(step.completedAt)
      : max([addMinutes(startTime, step.minutes), truncateToMinute(now)]);
    return { ...step, startTime, endTime };
  });
}
