import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subHours } from 'date-fns/subHours';
import { findStepByType, isShoppingDiningStep, sumMinutes } from './steps';
import { buildProjectedTimeline } from './timeline';
import type { Deadline, Journey, JourneyProgress, TimelineStep } from './types';

const PROGRESS_PROMPT_HOURS = 6;

/** Returns whether leave-by is close enough to prompt the user to mark that they have left. */
export function isLeaveByNear(journey: Journey, now: Date): boolean {
  return now >= subHours(journey.leaveBy, PROGRESS_PROMPT_HOURS);
}

interface Deadlines {
  targetDeadline: Deadline;
  targetTime: Date;
  bagDropCutoff: Date | null;
}

/** Returns the nearest remaining deadline and the minutes to spare before it (negative if missed). */
function calculateMargin(
  timeline: TimelineStep[],
  { targetDeadline, targetTime, bagDropCutoff }: Deadlines,
): { deadline: Deadline; minutes: number } {
  const finishTime = timeline.at(-1)?.endTime ?? targetTime;
  const targetMinutes = differenceInMinutes(targetTime, finishTime);

  const checkInStep = findStepByType(timeline, 'checkin');
  if (bagDropCutoff && checkInStep && !checkInStep.completedAt) {
    const bagDropMinutes = differenceInMinutes(bagDropCutoff, checkInStep.endTime);
    if (bagDropMinutes < targetMinutes) return { deadline: 'bagDrop', minutes: bagDropMinutes };
  }
  return { deadline: targetDeadline, minutes: targetMinutes };
}

export function isShortenable(step: TimelineStep): boolean {
  return isShoppingDiningStep(step) && !step.completedAt;
}

/** Compares a projected timeline with its deadlines. An unused buffer counts as time to spare. */
export function calculateProgress(
  timeline: TimelineStep[],
  deadlines: Deadlines,
  leftAt: string,
  now: Date,
): JourneyProgress {
  const currentStep = timeline.find(step => !step.completedAt) ?? null;
  const margin = calculateMargin(timeline, deadlines);
  const progress = {
    currentStep,
    deadline: margin.deadline,
    spareMinutes: Math.max(0, margin.minutes),
    behindMinutes: 0,
    shortening: null,
  };
  if (!currentStep) return { ...progress, status: 'finished' };
  if (margin.minutes >= 0) return { ...progress, status: 'onTrack' };

  const essentialSteps = timeline.map(step =>
    isShortenable(step) ? { ...step, minutes: 0 } : step,
  );
  const essentialMargin = calculateMargin(
    buildProjectedTimeline(essentialSteps, leftAt, now),
    deadlines,
  );
  if (essentialMargin.minutes < 0) {
    const { deadline, minutes } = essentialMargin;
    return { ...progress, status: 'behind', deadline, behindMinutes: -minutes };
  }

  const byMinutes = -margin.minutes;
  const toMinutes = sumMinutes(timeline.filter(isShortenable)) - byMinutes;
  return { ...progress, status: 'tight', shortening: { toMinutes, byMinutes } };
}
