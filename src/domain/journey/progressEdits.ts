import type { Itinerary } from '../../api/generated';
import { removeStep, setStepMinutes } from './itineraryEdits';
import { isShortenable } from './progress';
import { isOutletStep, sumMinutes, UNASSIGNED_STEP_ID } from './steps';
import type { Journey } from './types';

export function markLeft(itinerary: Itinerary, now: Date): Itinerary {
  return { ...itinerary, leftAt: itinerary.leftAt ?? now.toISOString() };
}

export function unmarkLeft(itinerary: Itinerary): Itinerary {
  const steps = itinerary.steps.map(step => ({ ...step, completedAt: null }));
  return { ...itinerary, leftAt: null, steps };
}

/** Marks the step, every earlier step and leaving home, since each is implied by the next. */
export function markStepDone(itinerary: Itinerary, stepId: string, now: Date): Itinerary {
  const markedStep = itinerary.steps.find(step => step.id === stepId);
  if (!markedStep) return itinerary;

  const steps = itinerary.steps.map(step =>
    step.order <= markedStep.order
      ? { ...step, completedAt: step.completedAt ?? now.toISOString() }
      : step,
  );
  return { ...markLeft(itinerary, now), steps };
}

/** Unmarks the step and every later step. */
export function unmarkStep(itinerary: Itinerary, stepId: string): Itinerary {
  const unmarkedStep = itinerary.steps.find(step => step.id === stepId);
  if (!unmarkedStep) return itinerary;

  const steps = itinerary.steps.map(step =>
    step.order >= unmarkedStep.order ? { ...step, completedAt: null } : step,
  );
  return { ...itinerary, steps };
}

/** Applies the journey's `progress.shortening`, taking minutes from the last visit first. */
export function shortenShoppingDining(journey: Journey): Itinerary {
  let itinerary = journey.itinerary;
  let remainingMinutes = journey.progress?.shortening?.byMinutes ?? 0;
  let unassignedMinutes = sumMinutes(
    journey.timeline.filter(({ id }) => id === UNASSIGNED_STEP_ID),
  );

  for (const step of journey.timeline.filter(isShortenable).reverse()) {
    const minutes = Math.max(0, step.minutes - remainingMinutes);
    remainingMinutes -= step.minutes - minutes;

    if (!isOutletStep(step)) unassignedMinutes = minutes;
    else if (minutes === 0) itinerary = removeStep(itinerary, step.id);
    else itinerary = setStepMinutes(itinerary, step.id, minutes);
  }

  // Set last, so that minutes taken from an outlet do not become unassigned minutes.
  return setStepMinutes(itinerary, UNASSIGNED_STEP_ID, unassignedMinutes);
}
