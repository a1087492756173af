import { subMinutes } from 'date-fns/subMinutes';
import { toAirportDateTime } from '../lib/airport-time.js';
import type { TravelMode } from './travel-times.dto.js';

// A linear fit of no-traffic drive times to the airport against straight-line distance.
const BASE_MINUTES = 12.4;
const MINUTES_PER_KM = 1.1;

/** Congestion delays only the part of a trip that is inside the urban area. */
const URBAN_RADIUS_KM = 40;

/** Covers walking, waiting and one transfer. */
const TRANSIT_FACTOR = 2.2;

/** Estimates. Each factor applies from its Auckland hour until the next entry's. */
const WEEKDAY_TRAFFIC = [
  { fromHour: 0, factor: 1 },
  { fromHour: 6, factor: 1.4 },
  { fromHour: 7, factor: 1.8 },
  { fromHour: 9, factor: 1.3 },
  { fromHour: 15, factor: 1.6 },
  { fromHour: 16, factor: 1.8 },
  { fromHour: 18, factor: 1.4 },
  { fromHour: 19, factor: 1.1 },
  { fromHour: 22, factor: 1 },
];
const WEEKEND_TRAFFIC = [
  { fromHour: 0, factor: 1 },
  { fromHour: 8, factor: 1.15 },
  { fromHour: 10, factor: 1.35 },
  { fromHour: 18, factor: 1.1 },
  { fromHour: 22, factor: 1 },
];

export function calculateNoTrafficMinutes(distanceKm: number): number {
  return BASE_MINUTES + MINUTES_PER_KM * distanceKm;
}

function getTrafficFactor(instant: Date): number {
  const { dayOfWeek, hour } = toAirportDateTime(instant);
  const periods = dayOfWeek <= 5 ? WEEKDAY_TRAFFIC : WEEKEND_TRAFFIC;
  return periods.findLast(({ fromHour }) => fromHour <= hour)?.factor ?? 1;
}

/** Returns the minutes that usual traffic adds to a drive that ends at `arriveAt`. */
export function calculateTypicalDelayMinutes(distanceKm: number, arriveAt: Date): number {
  const urbanMinutes = calculateNoTrafficMinutes(Math.min(distanceKm, URBAN_RADIUS_KM));
  // A trip that spans two periods takes the slower one, so that the estimate is not short.
  const factor = Math.max(
    getTrafficFactor(subMinutes(arriveAt, urbanMinutes)),
    getTrafficFactor(arriveAt),
  );
  return urbanMinutes * (factor - 1);
}

/** `distanceKm` is the straight-line distance to the terminal. */
export function calculateTypicalMinutes(
  distanceKm: number,
  mode: TravelMode,
  arriveAt: Date,
): number {
  const noTrafficMinutes = calculateNoTrafficMinutes(distanceKm);
  return Math.ceil(
    mode === 'transit'
      ? noTrafficMinutes * TRANSIT_FACTOR
      : noTrafficMinutes + calculateTypicalDelayMinutes(distanceKm, arriveAt),
  );
}
