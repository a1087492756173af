import { useEffect, useEffectEvent, useState } from 'react';

import type { Journey } from '../../../domain/journey';
import { selectIsOnline } from '../../../store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import {
  refreshTravelTime,
  type TravelTimeOutcome,
} from '../../../store/travelTimes/travelTimesThunks';

export type TravelLookupStatus = TravelTimeOutcome | 'loading';

/** Requests travel minutes whenever an unsaved edit changes the route or the time of travel. */
export function useTravelLookup({ itinerary, airportArrivalTime }: Journey): TravelLookupStatus {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [result, setResult] = useState<{ routeKey: string; outcome: TravelTimeOutcome }>();

  const routeKey = [itinerary.startLat, itinerary.startLng, itinerary.mode].join(',');
  const arrivalEpochMs = airportArrivalTime.getTime();
  const requestTravelTime = useEffectEvent(() => dispatch(refreshTravelTime(itinerary)));

  useEffect(() => {
    let isCurrent = true;
    void requestTravelTime().then(outcome => {
      if (isCurrent) setResult({ routeKey, outcome });
    });
    return () => {
      isCurrent = false;
    };
  }, [routeKey, arrivalEpochMs, isOnline]);

  return result?.routeKey === routeKey ? result.outcome : 'loading';
}
