import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Itinerary } from '../../../api/generated';
import type { Journey } from '../../../domain/journey';
import { formatDuration, formatTimeWithDay } from '../../../lib';
import { useJourney, useToday } from '../journeyHooks';

/** Describes how `editedItinerary` would move leave-by: "Leave by 11:05, 15 min earlier". */
export function useLeaveByEffect(
  journey: Journey,
  editedItinerary: Itinerary | undefined,
): string | undefined {
  const today = useToday();
  const edited = useJourney(editedItinerary);
  if (!edited?.hasTravelTime || edited.progress) return undefined;

  const leaveBy = `Leave by ${formatTimeWithDay(edited.leaveBy, today)}`;
  const shiftMinutes = differenceInMinutes(edited.leaveBy, journey.leaveBy);
  if (shiftMinutes === 0 || !journey.hasTravelTime) return leaveBy;
  return `${leaveBy}, ${formatDuration(Math.abs(shiftMinutes))} ${shiftMinutes < 0 ? 'earlier' : 'later'}`;
}
