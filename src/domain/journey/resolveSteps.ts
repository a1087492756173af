import type { ItineraryStep } from '../../api/generated';
import { getFlightScreeningTiming, getTravelTiming } from './liveTimings';
import { isOutletStep, sortSteps, sumMinutes, UNASSIGNED_STEP_ID } from './steps';
import { getWalkTiming, isScreeningRequired } from './terminalTimings';
import type { JourneyInputs, ResolvedStep, StepTiming } from './types';

/** Returns the timing from live or typical data, or undefined if the step has none. */
function getAutomaticTiming(
  step: ItineraryStep,
  { itinerary, flight, terminal, screening, travelEstimate, booking }: JourneyInputs,
  now: Date,
): StepTiming | undefined {
  switch (step.type) {
    case 'travel':
      return getTravelTiming(step, travelEstimate, now);
    case 'parking':
      return booking && { minutes: booking.transferMinutes, basis: 'booking' };
    case 'checkin':
      return {
        minutes: itinerary.hasCheckedBag
          ? terminal.checkInMinutesWithBag
          : terminal.checkInMinutesWithoutBag,
        basis: 'typical',
      };
    case 'screening':
      return isScreeningRequired(terminal, flight)
        ? getFlightScreeningTiming(flight, terminal, screening, now)
        : undefined;
    case 'walk':
      return getWalkTiming(terminal, flight);
    case 'arrival':
      return { minutes: terminal.arrivalsHallMinutes, basis: 'typical' };
    case 'shop':
    case 'dine':
    case 'custom':
      return undefined;
  }
}

/** Returns the user's minutes for the step, or undefined if none apply. */
function getUserMinutes(
  step: ItineraryStep,
  { itinerary, booking }: JourneyInputs,
): number | undefined {
  if (step.id === UNASSIGNED_STEP_ID) {
    const assignedMinutes = sumMinutes(itinerary.steps.filter(isOutletStep));
    const unassignedMinutes = itinerary.shoppingDiningMin - assignedMinutes;
    return unassignedMinutes > 0 ? unassignedMinutes : undefined;
  }
  if (step.source !== 'user') return undefined;

  if (step.type === 'parking') {
    // An edit applies only to the booking that it was made for: another car park has another transfer.
    const isApplicable = booking
      ? step.refId === booking.id
      : step.refId === null && itinerary.mode === 'drive';
    return isApplicable ? step.minutes : undefined;
  }
  return step.minutes;
}

function resolveStep(step: ItineraryStep, inputs: JourneyInputs, now: Date): ResolvedStep[] {
  const automaticTiming = getAutomaticTiming(step, inputs, now);
  const userMinutes = getUserMinutes(step, inputs);
  const timing: StepTiming | undefined =
    userMinutes === undefined ? automaticTiming : { minutes: userMinutes, basis: 'user' };
  if (!timing) return [];

  const { id, type, refId, label, completedAt } = step;
  const source = timing.basis === 'user' || timing.basis === 'live' ? timing.basis : 'estimate';
  return [{ id, type, refId, label, completedAt, source, automaticTiming, ...timing }];
}

/** Returns the steps that apply to the journey now, in order, with their current minutes. */
export function resolveSteps(inputs: JourneyInputs, now: Date): ResolvedStep[] {
  return sortSteps(inputs.itinerary.steps).flatMap(step => resolveStep(step, inputs, now));
}
