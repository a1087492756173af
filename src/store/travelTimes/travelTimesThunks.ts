import { hasErrorCode } from '../../api/apiError';
import { api, type Itinerary } from '../../api/generated';
import { calculateJourney } from '../../domain/journey';
import { selectInputsForItinerary } from '../trips/journeySelectors';
import type { AppThunk } from '../types';
import { getRouteKey } from './travelTimesSelectors';
import { travelTimeFailed, travelTimeReceived } from './travelTimesSlice';

export type TravelTimeOutcome = 'received' | 'failed' | 'tooFar' | 'skipped';

/** Requests travel minutes for the hour that `itinerary` travels. It need not be saved yet. */
export function refreshTravelTime(itinerary: Itinerary): AppThunk<Promise<TravelTimeOutcome>> {
  return async (dispatch, getState, { clock }) => {
    const { flightId, startLat: lat, startLng: lng, mode } = itinerary;
    const inputs = selectInputsForItinerary(getState(), itinerary);
    if (!inputs || lat === null || lng === null) return 'skipped';

    const arriveAt = calculateJourney(inputs, clock.now()).airportArrivalTime.toISOString();
    const request = { flightId, routeKey: getRouteKey(itinerary, inputs.terminal), arriveAt };
    const { data: travelTime, error } = await dispatch(
      api.endpoints.estimateTravelTime.initiate(
        { travelTimeRequest: { lat, lng, mode, terminal: inputs.terminal.code, arriveAt } },
        { forceRefetch: true, subscribe: false },
      ),
    );

    // After a failed refetch, `data` still holds the previous response.
    if (error || !travelTime) {
      dispatch(travelTimeFailed(request));
      return hasErrorCode(error, 'start_too_far') ? 'tooFar' : 'failed';
    }
    dispatch(travelTimeReceived({ ...request, travelTime }));
    return 'received';
  };
}
