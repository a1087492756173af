import type { Itinerary, Terminal } from '../../api/generated';
import type { TravelEstimate } from '../../domain/journey';
import type { RootState } from '../types';
import { findTravelTimeEntry, type TravelTimeEntry } from './travelTimesSlice';

export const selectTravelTimeEntries = (state: RootState) => state.travelTimes.entries;

export function getRouteKey(itinerary: Itinerary, terminal: Terminal): string {
  return [itinerary.startLat, itinerary.startLng, itinerary.mode, terminal.code].join(',');
}

/** Falls back to the same route's value for another flight, so a recent start point works offline. */
export function findTravelEstimate(
  entries: TravelTimeEntry[],
  itinerary: Itinerary,
  terminal: Terminal,
): TravelEstimate | undefined {
  const routeKey = getRouteKey(itinerary, terminal);
  const ownEntry = findTravelTimeEntry(entries, { flightId: itinerary.flightId, routeKey });
  if (ownEntry) return ownEntry;

  const otherEntry = entries.find(entry => entry.routeKey === routeKey);
  return otherEntry && { ...otherEntry, isLastKnown: true };
}
