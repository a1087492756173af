import type { Itinerary, ItineraryStep } from '../../api/generated';
import {
  isOutletStep,
  MAX_STEP_COUNT,
  MAX_STEP_MINUTES,
  sortSteps,
  sumMinutes,
  UNASSIGNED_STEP_ID,
} from './steps';
import type { Journey, JourneySettings } from './types';

export type StepPlacement = 'onTheWay' | 'beforeSecurity' | 'afterSecurity';

/** The fields of an outlet that its step keeps, so that the step outlives the outlet. */
export interface OutletVisit {
  outletId: string;
  name: string;
  type: 'shop' | 'dine';
  isAirside: boolean;
  minutes: number;
}

function updateStep(
  itinerary: Itinerary,
  stepId: string,
  changes: Partial<ItineraryStep>,
): Itinerary {
  const steps = itinerary.steps.map(step => (step.id === stepId ? { ...step, ...changes } : step));
  return { ...itinerary, steps };
}

function replaceSteps(itinerary: Itinerary, steps: ItineraryStep[]): Itinerary {
  return { ...itinerary, steps: steps.map((step, order) => ({ ...step, order })) };
}

/** Another start point or mode is another route, so it discards the travel minutes of the old one. */
export function applySettings(itinerary: Itinerary, settings: Partial<JourneySettings>): Itinerary {
  const updated = { ...itinerary, ...settings };
  const isSameRoute =
    updated.startLat === itinerary.startLat &&
    updated.startLng === itinerary.startLng &&
    updated.startLabel === itinerary.startLabel &&
    updated.mode === itinerary.mode;
  return isSameRoute ? updated : resetStepMinutes(updated, 'travel');
}

/** Fixes a step at `minutes` until resetStepMinutes. For parking, use setParkingMinutes. */
export function setStepMinutes(itinerary: Itinerary, stepId: string, minutes: number): Itinerary {
  if (stepId !== UNASSIGNED_STEP_ID) {
    return updateStep(itinerary, stepId, { minutes, source: 'user' });
  }
  const assignedMinutes = sumMinutes(itinerary.steps.filter(isOutletStep));
  return { ...itinerary, shoppingDiningMin: Math.min(assignedMinutes + minutes, MAX_STEP_MINUTES) };
}

/** @param bookingId The booking whose transfer the minutes replace, or null without a booking. */
export function setParkingMinutes(
  itinerary: Itinerary,
  minutes: number,
  bookingId: string | null,
): Itinerary {
  return updateStep(itinerary, 'parking', { minutes, source: 'user', refId: bookingId });
}

/** Returns a standard step to live or typical data. */
export function resetStepMinutes(itinerary: Itinerary, stepId: string): Itinerary {
  return updateStep(itinerary, stepId, { minutes: 0, source: 'estimate', refId: null });
}

export function canAddStep(itinerary: Itinerary): boolean {
  return itinerary.steps.length < MAX_STEP_COUNT;
}

const FOLLOWING_STEP_IDS: Record<StepPlacement, string[]> = {
  onTheWay: ['travel'],
  beforeSecurity: ['screening', 'arrival'],
  afterSecurity: [UNASSIGNED_STEP_ID, 'arrival'],
};

function insertStep(
  itinerary: Itinerary,
  newStep: Pick<ItineraryStep, 'id' | 'type' | 'label' | 'refId' | 'minutes'>,
  placement: StepPlacement,
): Itinerary {
  if (!canAddStep(itinerary)) return itinerary;

  const steps = sortSteps(itinerary.steps);
  const placementIndex = steps.findIndex(step => FOLLOWING_STEP_IDS[placement].includes(step.id));
  const completedCount = steps.filter(step => step.completedAt).length;
  const step: ItineraryStep = { ...newStep, order: 0, source: 'user', completedAt: null };

  // Completed steps are always a prefix of the list, so a new step never goes before one.
  steps.splice(Math.max(placementIndex, completedCount), 0, step);
  return replaceSteps(itinerary, steps);
}

/** Adds a visit, or changes its minutes if the outlet is already a step. */
export function addOutletStep(itinerary: Itinerary, visit: OutletVisit): Itinerary {
  const id = `outlet-${visit.outletId}`;
  if (itinerary.steps.some(step => step.id === id)) {
    return setStepMinutes(itinerary, id, visit.minutes);
  }
  return insertStep(
    itinerary,
    { id, type: visit.type, label: visit.name, refId: visit.outletId, minutes: visit.minutes },
    visit.isAirside ? 'afterSecurity' : 'beforeSecurity',
  );
}

export function addCustomStep(
  itinerary: Itinerary,
  { label, minutes, placement }: { label: string; minutes: number; placement: StepPlacement },
): Itinerary {
  const usedIds = new Set(itinerary.steps.map(step => step.id));
  let sequenceNumber = 1;
  while (usedIds.has(`custom-${sequenceNumber}`)) sequenceNumber += 1;

  const id = `custom-${sequenceNumber}`;
  return insertStep(itinerary, { id, type: 'custom', label, refId: null, minutes }, placement);
}

/**
 * Removes a step that the user added. An outlet's minutes become unassigned again. Parking and
 * screening are only reset, so that they return with a booking or a gate change.
 */
export function removeStep(itinerary: Itinerary, stepId: string): Itinerary {
  if (stepId === UNASSIGNED_STEP_ID) return setStepMinutes(itinerary, stepId, 0);
  if (stepId === 'parking' || stepId === 'screening') return resetStepMinutes(itinerary, stepId);

  const steps = sortSteps(itinerary.steps).filter(step => step.id !== stepId);
  return replaceSteps(itinerary, steps);
}

/**
 * Returns the journey's itinerary with the calculated values written into it, for storage and sync.
 * `updatedAt` always advances, even if the device's clock is behind the one that made the last edit.
 */
export function createItinerarySnapshot(journey: Journey, now: Date): Itinerary {
  const { itinerary, timeline, arrivalStep } = journey;
  const resolvedSteps = arrivalStep ? [...timeline, arrivalStep] : timeline;

  const steps = itinerary.steps.map(step => {
    const resolvedStep = resolvedSteps.find(({ id }) => id === step.id);
    const minutes = Math.min(resolvedStep?.minutes ?? 0, MAX_STEP_MINUTES);
    if (step.id === UNASSIGNED_STEP_ID) return { ...step, minutes };
    if (step.source === 'user') return step;
    return { ...step, minutes, source: resolvedStep?.source ?? 'estimate' };
  });

  return {
    ...itinerary,
    steps,
    leaveBy: journey.leaveBy.toISOString(),
    state: itinerary.state === 'draft' ? 'draft' : journey.state,
    updatedAt: new Date(Math.max(now.getTime(), Date.parse(itinerary.updatedAt) + 1)).toISOString(),
  };
}
