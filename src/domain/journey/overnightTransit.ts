import { getWallTime } from '../../lib';
import { findStepByType } from './steps';
import type { Journey } from './types';

const FIRST_SERVICE_HOUR = 5;

/**
 * Returns whether the journey boards public transport between midnight and FIRST_SERVICE_HOUR,
 * when the typical travel minutes assume a service that may not run.
 */
export function isOvernightTransit({ itinerary, timeline }: Journey): boolean {
  const travelStep = findStepByType(timeline, 'travel');
  if (itinerary.mode !== 'transit' || !travelStep) return false;
  return getWallTime(travelStep.startTime).hour < FIRST_SERVICE_HOUR;
}
