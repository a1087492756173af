import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { max } from 'date-fns/max';
import { calculateJourney } from './calculateJourney';
import { addOutletStep, type OutletVisit } from './itineraryEdits';
import { isOutletStep, sumMinutes, UNASSIGNED_STEP_ID } from './steps';
import { truncateToMinute } from './timeline';
import type { Journey, JourneyInputs } from './types';

export interface FreeTime {
  /** Minutes available for further outlets; never negative. */
  freeMinutes: number;
  /** When the user reaches the outlets: after screening, or after parking for a pick-up. */
  passTime: Date;
  /** True while an earlier start could still make room for a longer visit. */
  canLeaveEarlier: boolean;
  /** The ids of the outlets that are already steps. */
  addedOutletIds: string[];
}

const ENTRY_STEP_TYPES = ['travel', 'parking', 'checkin', 'screening'];

/**
 * Returns the minutes from clearing screening (or `now`, if later) to the gate time, less the walk,
 * the buffer and the steps already added. For a pick-up, the buffer is waiting time and so is free.
 */
export function calculateFreeTime(journey: Journey, now: Date): FreeTime {
  const { timeline, progress } = journey;
  const lastEntryStep = timeline.filter(step => ENTRY_STEP_TYPES.includes(step.type)).at(-1);
  const passTime = max([lastEntryStep?.endTime ?? journey.leaveBy, truncateToMinute(now)]);

  const committedSteps = timeline
    .slice(lastEntryStep ? timeline.indexOf(lastEntryStep) + 1 : 0)
    .filter(step => step.id !== UNASSIGNED_STEP_ID && !step.completedAt);
  const bufferMinutes = journey.kind === 'departure' ? journey.bufferMinutes : 0;
  const availableMinutes = differenceInMinutes(journey.targetTime, passTime);
  const hasPassedOutlets = journey.kind === 'departure' && progress?.status === 'finished';

  return {
    freeMinutes: hasPassedOutlets
      ? 0
      : Math.max(0, availableMinutes - sumMinutes(committedSteps) - bufferMinutes),
    passTime,
    canLeaveEarlier: progress === null && now < journey.leaveBy,
    addedOutletIds: timeline.filter(isOutletStep).flatMap(step => step.refId ?? []),
  };
}

export interface OutletEffect {
  /** The journey with the visit added. */
  journey: Journey;
  /** How much earlier the visit makes leave-by; 0 if it fits, negative if it shortens a visit. */
  earlierByMinutes: number;
}

export function calculateOutletEffect(
  inputs: JourneyInputs,
  visit: OutletVisit,
  now: Date,
): OutletEffect {
  const itinerary = addOutletStep(inputs.itinerary, visit);
  const journey = calculateJourney({ ...inputs, itinerary }, now);
  const { leaveBy } = calculateJourney(inputs, now);
  return { journey, earlierByMinutes: differenceInMinutes(leaveBy, journey.leaveBy) };
}
