import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { Flight, ItineraryStep, ScreeningTime, Terminal } from '../../api/generated';
import { getMovementTime } from './flightTimes';
import type { StepTiming, TravelEstimate } from './types';

const LIVE_SCREENING_MAX_AGE_MINUTES = 30;
const LIVE_TRAFFIC_MAX_AGE_MINUTES = 15;
/** A measured wait predicts the queue for this long. */
const SCREENING_HORIZON_HOURS = 6;

export function getCurrentScreeningTiming(
  terminal: Terminal,
  screening: ScreeningTime | undefined,
  now: Date,
): StepTiming {
  if (!screening || now > addHours(screening.updatedAt, SCREENING_HORIZON_HOURS)) {
    return { minutes: terminal.typicalScreeningMinutes, basis: 'typical' };
  }
  const isStale = now > addMinutes(screening.updatedAt, LIVE_SCREENING_MAX_AGE_MINUTES);
  return {
    minutes: screening.waitMin,
    basis: isStale ? 'lastKnown' : 'live',
    measuredAt: screening.updatedAt,
  };
}

export function getFlightScreeningTiming(
  flight: Flight,
  terminal: Terminal,
  screening: ScreeningTime | undefined,
  now: Date,
): StepTiming {
  const isWithinHorizon = getMovementTime(flight) <= addHours(now, SCREENING_HORIZON_HOURS);
  return getCurrentScreeningTiming(terminal, isWithinHorizon ? screening : undefined, now);
}

/** Without an estimate, uses the minutes saved with the step, as after a sync from another device. */
export function getTravelTiming(
  savedStep: ItineraryStep,
  estimate: TravelEstimate | undefined,
  now: Date,
): StepTiming {
  if (!estimate) {
    const hasSavedEstimate = savedStep.source !== 'user' && savedStep.minutes > 0;
    return hasSavedEstimate
      ? { minutes: savedStep.minutes, basis: 'lastKnown' }
      : { minutes: 0, basis: 'unknown' };
  }

  const { durationMinutes: minutes, updatedAt: measuredAt } = estimate;
  if (estimate.isLastKnown) return { minutes, basis: 'lastKnown', measuredAt };
  if (estimate.source === 'estimate') return { minutes, basis: 'typical' };

  const isStale = now > addMinutes(measuredAt, LIVE_TRAFFIC_MAX_AGE_MINUTES);
  return { minutes, basis: isStale ? 'lastKnown' : 'live', measuredAt };
}
