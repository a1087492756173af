import type { Outlet } from '../../../api/generated';
import { showToast } from '../../../components';
import { createVisit, hasLeaveBy } from '../../../domain/outlets';
import { formatTimeWithDay } from '../../../lib';
import { useAppDispatch } from '../../../store/hooks';
import { selectJourney } from '../../../store/trips/journeySelectors';
import { addOutletToJourney } from '../../../store/trips/tripsThunks';
import type { AppThunk } from '../../../store/types';

function describeLeaveBy(flightId: string): AppThunk<string | undefined> {
  return (_dispatch, getState, { clock }) => {
    const now = clock.now();
    const journey = selectJourney(getState(), flightId, now);
    if (!journey || !hasLeaveBy(journey)) return 'Plan your journey to get a leave-by time.';
    return journey.progress ? undefined : `Leave by ${formatTimeWithDay(journey.leaveBy, now)}.`;
  };
}

/** Returns a function that adds a visit to the flight's journey and confirms the new leave-by. */
export function useAddVisit(flightId: string) {
  const dispatch = useAppDispatch();
  return (outlet: Outlet, minutes?: number) => {
    dispatch(addOutletToJourney(flightId, createVisit(outlet, minutes)));
    showToast({
      tone: 'success',
      message: `${outlet.name} is in your journey`,
      description: dispatch(describeLeaveBy(flightId)),
    });
  };
}
