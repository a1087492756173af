import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { Itinerary } from '../../../api/generated';
import type { Journey } from '../../../domain/journey';
import { describeLeaveByMove } from '../../../domain/reminders';
import { useJourney, useToday } from '../journeyHooks';

/** Describes how `editedItinerary` would move leave-by: "Leave by 11:05, 15 min earlier". */
export function useLeaveByPreview(
  journey: Journey,
  editedItinerary: Itinerary | undefined,
): string | undefined {
  const today = useToday();
  const edited = useJourney(editedItinerary);
  if (!edited?.hasTravelTime || edited.progress) return undefined;

  const moveMinutes = journey.hasTravelTime
    ? differenceInMinutes(edited.leaveBy, journey.leaveBy)
    : 0;
  return describeLeaveByMove(edited.leaveBy, moveMinutes, today);
}
