import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Itinerary } from '../../api/generated';
import { calculateJourney, type Journey } from '../../domain/journey';
import { useClockSelector } from '../../hooks/useClockSelector';
import { useNow } from '../../hooks/useNow';
import { MILLISECONDS_PER_HOUR } from '../../lib';
import { refreshFlight } from '../../store/flights/flightsThunks';
import { useAppDispatch } from '../../store/hooks';
import { selectInputsForItinerary } from '../../store/trips/journeySelectors';
import { refreshTrips } from '../../store/trips/refreshThunks';

/** Returns an instant on today's Auckland date, as the reference for "Wed 01:20". Updates hourly. */
export function useToday(): Date {
  return useNow(MILLISECONDS_PER_HOUR);
}

/** Calculates the journey for `itinerary`, which may contain unsaved edits. */
export function useJourney(itinerary: Itinerary | undefined): Journey | undefined {
  return useClockSelector((state, now) => {
    const inputs = itinerary && selectInputsForItinerary(state, itinerary);
    return inputs && calculateJourney(inputs, now);
  });
}

/**
 * Refreshes flights, screening and traffic whenever the screen gains focus.
 * @param flightId A flight to refresh even if it is not followed.
 */
export function useTripsRefresh(flightId?: string) {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(true);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await Promise.all([dispatch(refreshTrips()), flightId && dispatch(refreshFlight(flightId))]);
    setIsRefreshing(false);
  }, [dispatch, flightId]);

  useFocusEffect(useCallback(() => void refresh(), [refresh]));
  return { refresh, isRefreshing };
}
