import { min } from 'date-fns/min';
import { subHours } from 'date-fns/subHours';

import type { Outlet } from '../../api/generated';
import {
  calculateFreeTime,
  calculateJourney,
  canAddStep,
  getGateNumber,
  getMovementTime,
  isScreeningRequired,
  type Journey,
  type JourneyInputs,
  type TimelineStep,
} from '../journey';
import { findVisitRestriction, hasLeaveBy, isTripUpcoming, previewVisit } from './outletVisits';

const ASSISTANT_LEAD_HOURS = 6;
const MAX_SUGGESTION_COUNT = 3;

export interface OutletSuggestion {
  outlet: Outlet;
  /** 0 if the visit fits the free time. */
  earlierByMinutes: number;
}

export interface AssistantAdvice {
  journey: Journey;
  freeMinutes: number;
  canLeaveEarlier: boolean;
  /** The outlets that are already in the journey and still to be visited. */
  plannedVisits: { outlet: Outlet; step: TimelineStep }[];
  suggestions: OutletSuggestion[];
}

/** A delay does not postpone the start, so it cannot hide an assistant that is already shown. */
function isAssistantActive(journey: Journey, now: Date): boolean {
  const { flight } = journey;
  const flightTime = min([flight.scheduled, getMovementTime(flight)]);
  return now >= subHours(flightTime, ASSISTANT_LEAD_HOURS) && isTripUpcoming(journey, now);
}

/**
 * Gate numbers rise with the distance from the terminal's entrance, so the route passes every lower
 * number. An unknown gate counts as the first, which leaves the outlets that every route passes.
 */
function listOutletsOnRoute(outlets: readonly Outlet[], inputs: JourneyInputs): Outlet[] {
  const { flight, terminal } = inputs;
  const isDeparture = flight.direction === 'departure';
  const isRouteAirside = isDeparture && isScreeningRequired(terminal, flight);
  const firstGate = Math.min(...terminal.gateRanges.map(range => range.firstGate));
  const lastPassedGate = isDeparture ? (getGateNumber(flight) ?? firstGate) : 0;

  return outlets
    .filter(
      outlet =>
        findVisitRestriction(outlet, inputs) === null &&
        outlet.airside === isRouteAirside &&
        (outlet.nearestGate ?? 0) <= lastPassedGate,
    )
    .sort((first, second) => (second.nearestGate ?? 0) - (first.nearestGate ?? 0));
}

function listPlannedVisits(outlets: readonly Outlet[], { timeline }: Journey) {
  return timeline.flatMap(step => {
    const outlet = outlets.find(({ id }) => id === step.refId);
    return outlet && !step.completedAt ? { outlet, step } : [];
  });
}

/**
 * Suggests outlets that are on the route and open for the whole visit, nearest to the gate first.
 * If too few fit the free time, it adds the one that needs the smallest earlier start. Returns null
 * outside the ASSISTANT_LEAD_HOURS before the flight.
 */
export function calculateAssistantAdvice(
  outlets: readonly Outlet[],
  inputs: JourneyInputs,
  now: Date,
): AssistantAdvice | null {
  const journey = calculateJourney(inputs, now);
  if (!isAssistantActive(journey, now)) return null;

  const { freeMinutes, canLeaveEarlier, addedOutletIds } = calculateFreeTime(journey, now);
  const candidates = listOutletsOnRoute(outlets, inputs)
    .filter(outlet => !addedOutletIds.includes(outlet.id))
    .map(outlet => ({ outlet, ...previewVisit(inputs, outlet, outlet.visitMinutes, now) }))
    .filter(({ isOpenThroughout }) => isOpenThroughout);

  const fittingSuggestions = candidates
    .filter(({ fit }) => fit === 'fits')
    .map(({ outlet }) => ({ outlet, earlierByMinutes: 0 }));
  const earlierStartSuggestions = candidates
    .filter(({ fit }) => fit === 'earlierStart' && hasLeaveBy(journey))
    .map(({ outlet, earlierByMinutes }) => ({ outlet, earlierByMinutes }))
    .sort((first, second) => first.earlierByMinutes - second.earlierByMinutes)
    .slice(0, 1);

  const suggestionCount = canAddStep(inputs.itinerary) ? MAX_SUGGESTION_COUNT : 0;
  return {
    journey,
    freeMinutes,
    canLeaveEarlier,
    plannedVisits: listPlannedVisits(outlets, journey),
    suggestions: [...fittingSuggestions, ...earlierStartSuggestions].slice(0, suggestionCount),
  };
}
