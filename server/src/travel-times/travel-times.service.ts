import { addMinutes } from 'date-fns/addMinutes';
import { max } from 'date-fns/max';
import { subMinutes } from 'date-fns/subMinutes';
import { getTerminal } from '../airport/airport.service.js';
import type { ServerContext } from '../context.js';
import { ProblemError } from '../http/problem.js';
import { calculateDistanceKm } from '../lib/position.js';
import type { RouteDuration, RouteRequest, TravelTimeProvider } from './travel-time-provider.js';
import type { TravelTime, TravelTimeRequest } from './travel-times.dto.js';
import {
  calculateNoTrafficMinutes,
  calculateTypicalDelayMinutes,
  calculateTypicalMinutes,
} from './typical-duration.js';

export const MAX_START_DISTANCE_KM = 400;
const MAX_MINUTES_ABOVE_TYPICAL = 240;
const HEAVY_TRAFFIC_RATIO = 1.3;
const HEAVY_TRAFFIC_MIN_EXTRA_MINUTES = 10;

/** @throws ProblemError with code `start_too_far` beyond MAX_START_DISTANCE_KM. */
export async function estimateTravelTime(
  context: ServerContext,
  request: TravelTimeRequest,
): Promise<TravelTime> {
  const { mode } = request;
  const destination = await getTerminal(context.database, request.terminal);
  const distanceKm = calculateDistanceKm(request, destination);
  if (distanceKm > MAX_START_DISTANCE_KM) {
    const detail = `That’s more than ${MAX_START_DISTANCE_KM} km from Auckland Airport. Choose where you’ll leave from on the day.`;
    throw new ProblemError(422, 'start_too_far', detail);
  }

  const now = context.clock.now();
  const earliestArrival = addMinutes(now, calculateNoTrafficMinutes(distanceKm));
  const arriveAt = max([request.arriveAt, earliestArrival]);
  const typicalMinutes = calculateTypicalMinutes(distanceKm, mode, arriveAt);
  const typicalTravelTime: TravelTime = {
    durationMinutes: typicalMinutes,
    source: 'estimate',
    isHeavyTraffic: false,
    isFallback: false,
    updatedAt: now.toISOString(),
  };
  if (!context.travelTimeProvider) return typicalTravelTime;

  const departAt = max([now, subMinutes(arriveAt, typicalMinutes)]);
  const routeRequest = { origin: request, destination, mode, departAt };
  let route: RouteDuration;
  try {
    route = await getPlausibleRoute(context.travelTimeProvider, routeRequest, typicalMinutes);
  } catch (error) {
    context.logger.warn({ err: error }, 'Routing failed; returning the typical duration');
    return { ...typicalTravelTime, isFallback: true };
  }

  // Without live speeds a router may assume empty roads, so the hour's usual delay is added, up
  // to the typical duration.
  const addedDelayMinutes =
    route.isLive || mode === 'transit'
      ? 0
      : Math.min(
          calculateTypicalDelayMinutes(distanceKm, arriveAt),
          Math.max(0, typicalMinutes - route.durationMinutes),
        );
  return {
    ...typicalTravelTime,
    durationMinutes: Math.max(1, Math.ceil(route.durationMinutes + addedDelayMinutes)),
    source: route.isLive ? 'live' : 'estimate',
    isHeavyTraffic: isHeavyTraffic(route, typicalMinutes),
  };
}

async function getPlausibleRoute(
  provider: TravelTimeProvider,
  request: RouteRequest,
  typicalMinutes: number,
): Promise<RouteDuration> {
  const route = await provider.getRouteDuration(request);
  if (route.durationMinutes > typicalMinutes + MAX_MINUTES_ABOVE_TYPICAL) {
    throw new Error(`durationMinutes is more than ${MAX_MINUTES_ABOVE_TYPICAL} above typical`);
  }
  return route;
}

function isHeavyTraffic(route: RouteDuration, typicalMinutes: number): boolean {
  return (
    route.isLive &&
    route.durationMinutes >= typicalMinutes * HEAVY_TRAFFIC_RATIO &&
    route.durationMinutes >= typicalMinutes + HEAVY_TRAFFIC_MIN_EXTRA_MINUTES
  );
}
