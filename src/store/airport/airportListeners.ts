import { api } from '../../api/generated';
import type { AppStartListening } from '../types';
import { selectTerminals } from './airportSelectors';
import { refreshAirport } from './airportThunks';

export function registerAirportListeners(startListening: AppStartListening): void {
  // No journey can be calculated without terminals, so retry as soon as the server answers.
  startListening({
    matcher: api.endpoints.listFlights.matchFulfilled,
    effect: async (_action, { dispatch, getState }) => {
      if (selectTerminals(getState()).length === 0) await dispatch(refreshAirport());
    },
  });
}
