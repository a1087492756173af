import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { subMinutes } from 'date-fns/subMinutes';
import { calculateGateTime, getMovementTime } from './flightTimes';
import { calculateItineraryState } from './itineraryState';
import { calculateProgress } from './progress';
import { resolveSteps } from './resolveSteps';
import { findStepByType, isOutletStep, sumMinutes } from './steps';
import { calculateBagDropCutoff } from './terminalTimings';
import { buildPlannedTimeline, buildProjectedTimeline, truncateToMinute } from './timeline';
import type { Journey, JourneyInputs, ResolvedStep } from './types';

type Plan = Pick<
  Journey,
  'kind' | 'leaveBy' | 'deadline' | 'targetTime' | 'bagDropCutoff' | 'bufferMinutes' | 'arrivalStep'
>;

/** Leave-by is the earlier of the times that meet the gate time and, with a bag, the bag-drop cut-off. */
function planDeparture(
  { itinerary, flight, terminal }: JourneyInputs,
  steps: ResolvedStep[],
): Plan {
  const bufferMinutes = itinerary.bufferMin;
  const targetTime = truncateToMinute(calculateGateTime(flight));
  const gatePlan: Plan = {
    kind: 'departure',
    leaveBy: subMinutes(targetTime, sumMinutes(steps) + bufferMinutes),
    deadline: 'gate',
    targetTime,
    bagDropCutoff: null,
    bufferMinutes,
    arrivalStep: null,
  };
  if (!itinerary.hasCheckedBag) return gatePlan;

  const bagDropCutoff = calculateBagDropCutoff(terminal, flight);
  const stepsToBagDrop = steps.slice(0, steps.findIndex(step => step.type === 'checkin') + 1);
  const bagDropLeaveBy = subMinutes(bagDropCutoff, sumMinutes(stepsToBagDrop) + bufferMinutes);

  return bagDropLeaveBy < gatePlan.leaveBy
    ? { ...gatePlan, bagDropCutoff, leaveBy: bagDropLeaveBy, deadline: 'bagDrop' }
    : { ...gatePlan, bagDropCutoff };
}

/** A greeter spends the buffer waiting in the terminal, so outlet visits draw on it first. */
function planPickup(
  { itinerary, flight }: JourneyInputs,
  steps: ResolvedStep[],
  passengerSteps: ResolvedStep[],
): Plan {
  const landingTime = truncateToMinute(getMovementTime(flight));
  const arrivalStep = buildPlannedTimeline(passengerSteps, landingTime).at(0) ?? null;
  const targetTime = arrivalStep?.endTime ?? landingTime;
  const bufferMinutes = Math.max(0, itinerary.bufferMin - sumMinutes(steps.filter(isOutletStep)));

  return {
    kind: 'pickup',
    leaveBy: subMinutes(targetTime, sumMinutes(steps) + bufferMinutes),
    deadline: 'arrivalsHall',
    targetTime,
    bagDropCutoff: null,
    bufferMinutes,
    arrivalStep,
  };
}

/** Calculates the timeline, leave-by time, state and progress of a departure or a pick-up. */
export function calculateJourney(inputs: JourneyInputs, now: Date): Journey {
  const { itinerary, flight, travelEstimate, booking } = inputs;
  const resolvedSteps = resolveSteps(inputs, now);
  const steps = resolvedSteps.filter(step => step.type !== 'arrival');
  const passengerSteps = resolvedSteps.filter(step => step.type === 'arrival');

  const plan =
    flight.direction === 'arrival'
      ? planPickup(inputs, steps, passengerSteps)
      : planDeparture(inputs, steps);
  const { leaveBy, targetTime, bagDropCutoff } = plan;

  const state = calculateItineraryState(flight, itinerary.state, now, sumMinutes(passengerSteps));
  const leftAt = state === 'active' ? itinerary.leftAt : null;
  const timeline = leftAt
    ? buildProjectedTimeline(steps, leftAt, now)
    : buildPlannedTimeline(steps, leaveBy);
  const targetDeadline = plan.kind === 'pickup' ? 'arrivalsHall' : 'gate';

  const finishTime = timeline.at(-1)?.endTime ?? leaveBy;
  const travelStep = findStepByType(timeline, 'travel');

  return {
    ...plan,
    itinerary,
    flight,
    state,
    timeline,
    finishTime,
    airportArrivalTime: travelStep?.endTime ?? leaveBy,
    slackMinutes: Math.max(0, differenceInMinutes(targetTime, finishTime) - plan.bufferMinutes),
    hasTravelTime: travelStep !== undefined && travelStep.basis !== 'unknown',
    isHeavyTraffic: travelStep?.basis === 'live' && Boolean(travelEstimate?.isHeavyTraffic),
    booking: booking ?? null,
    progress: leftAt
      ? calculateProgress(timeline, { targetDeadline, targetTime, bagDropCutoff }, leftAt, now)
      : null,
  };
}
