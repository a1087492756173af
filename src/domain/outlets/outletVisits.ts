import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';

import type { Outlet } from '../../api/generated';
import {
  calculateFreeTime,
  calculateJourney,
  calculateOutletEffect,
  findStepByType,
  getMovementTime,
  hasFlightDeparted,
  isScreeningRequired,
  type Journey,
  type JourneyInputs,
  type OutletVisit,
} from '../journey';
import { isOpenBetween } from './openingHours';

export type VisitRestriction =
  'temporarilyClosed' | 'otherTerminal' | 'internationalOnly' | 'afterSecurity' | 'beforeSecurity';

/** Returns why a traveller on this trip cannot visit `outlet`, or null if they can. */
export function findVisitRestriction(
  outlet: Outlet,
  { flight, terminal, itinerary }: JourneyInputs,
): VisitRestriction | null {
  const isDeparture = flight.direction === 'departure';
  const requiresInternationalTrip = ['duty_free', 'tax_free'].includes(outlet.category);
  const passesScreening = isDeparture && isScreeningRequired(terminal, flight);
  const hasPassedScreening =
    passesScreening && Boolean(findStepByType(itinerary.steps, 'screening')?.completedAt);

  if (outlet.isTemporarilyClosed) return 'temporarilyClosed';
  if (outlet.terminal !== terminal.code) return 'otherTerminal';
  if (outlet.airside && !passesScreening) return 'afterSecurity';
  if (!outlet.airside && hasPassedScreening) return 'beforeSecurity';
  if (requiresInternationalTrip && !(isDeparture && flight.isInternational)) {
    return 'internationalOnly';
  }
  return null;
}

export function createVisit(outlet: Outlet, minutes = outlet.visitMinutes): OutletVisit {
  return {
    outletId: outlet.id,
    name: outlet.name,
    type: outlet.category === 'food' ? 'dine' : 'shop',
    isAirside: outlet.airside,
    minutes,
  };
}

export function findOutletStep<Step extends { refId: string | null }>(
  steps: readonly Step[],
  outletId: string,
): Step | undefined {
  return steps.find(step => step.refId === outletId);
}

export interface VisitPreview {
  /** The journey before the visit is added. */
  journey: Journey;
  /** Leave-by after the visit is added. */
  leaveBy: Date;
  /** Negative when the visit replaces a longer one. */
  earlierByMinutes: number;
  startTime: Date;
  isOpenThroughout: boolean;
  /** The longest visit that fits without an earlier start. */
  availableMinutes: number;
  /**
   * `earlierStart`: the visit needs more than `availableMinutes`, and the user can still leave earlier.
   * `tooLong`: it needs more, and the user has left or the new leave-by has passed.
   */
  fit: 'fits' | 'earlierStart' | 'tooLong';
}

/** Calculates what a visit of `minutes` would do to the journey, without changing it. */
export function previewVisit(
  inputs: JourneyInputs,
  outlet: Outlet,
  minutes: number,
  now: Date,
): VisitPreview {
  const journey = calculateJourney(inputs, now);
  const { freeMinutes, passTime, canLeaveEarlier } = calculateFreeTime(journey, now);
  const effect = calculateOutletEffect(inputs, createVisit(outlet, minutes), now);
  const { leaveBy } = effect.journey;

  const plannedStep = findOutletStep(effect.journey.timeline, outlet.id);
  const startTime = max([plannedStep?.startTime ?? passTime, now]);
  const remainingSteps = journey.timeline.filter(step => !step.completedAt);
  const replacedMinutes = findOutletStep(remainingSteps, outlet.id)?.minutes ?? 0;
  const availableMinutes = freeMinutes + replacedMinutes;
  const overrunFit = canLeaveEarlier && leaveBy >= now ? 'earlierStart' : 'tooLong';

  return {
    journey,
    leaveBy,
    earlierByMinutes: effect.earlierByMinutes,
    startTime,
    isOpenThroughout: isOpenBetween(outlet, startTime, addMinutes(startTime, minutes)),
    availableMinutes,
    fit: minutes <= availableMinutes ? 'fits' : overrunFit,
  };
}

/** A draft has no start point or travel minutes, so its leave-by must not be shown. */
export function hasLeaveBy(journey: Journey): boolean {
  return journey.state === 'active' && journey.hasTravelTime;
}

/** True until a departure leaves or a pick-up's passenger is due in the hall, unless cancelled. */
export function isTripUpcoming({ flight, kind, targetTime }: Journey, now: Date): boolean {
  if (['cancelled', 'diverted', 'incident'].includes(flight.status)) return false;
  if (kind === 'pickup') return now < targetTime;
  return !hasFlightDeparted(flight) && now < getMovementTime(flight);
}
