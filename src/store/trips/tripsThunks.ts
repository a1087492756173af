import { v4 as createUuid } from 'uuid';

import type { Itinerary } from '../../api/generated';
import {
  addOutletStep,
  calculateJourney,
  createItinerary,
  createItinerarySnapshot,
  type OutletVisit,
} from '../../domain/journey';
import { selectFlightById } from '../flights/flightsSelectors';
import type { AppThunk } from '../types';
import { selectInputsForItinerary } from './journeySelectors';
import { selectIsFollowing, selectItinerary, selectRememberedSettings } from './tripsSelectors';
import {
  flightFollowed,
  flightUnfollowed,
  itineraryDeleted,
  itinerarySaved,
  settingsRemembered,
} from './tripsSlice';

export function followFlight(flightId: string): AppThunk {
  return (dispatch, getState, { clock }) => {
    if (selectIsFollowing(getState(), flightId)) return;
    dispatch(flightFollowed({ flightId, notify: true, createdAt: clock.now().toISOString() }));
  };
}

/** Also deletes the journey, which would otherwise stop receiving the flight's changes. */
export function unfollowFlight(flightId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectItinerary(getState(), flightId)) dispatch(itineraryDeleted({ flightId }));
    dispatch(flightUnfollowed({ flightId }));
  };
}

/** Returns the flight's itinerary, or an unsaved draft with the remembered settings. */
export function getOrCreateItinerary(flightId: string): AppThunk<Itinerary | undefined> {
  return (_dispatch, getState, { clock }) => {
    const state = getState();
    const flight = selectFlightById(state, flightId);
    return (
      selectItinerary(state, flightId) ??
      (flight &&
        createItinerary(createUuid(), flight, selectRememberedSettings(state), clock.now()))
    );
  };
}

/** Stores `itinerary` with its calculated values and a new `updatedAt`, and follows its flight. */
export function saveItinerary(itinerary: Itinerary): AppThunk {
  return (dispatch, getState, { clock }) => {
    const now = clock.now();
    const inputs = selectInputsForItinerary(getState(), itinerary);
    const snapshot = inputs
      ? createItinerarySnapshot(calculateJourney(inputs, now), now)
      : { ...itinerary, updatedAt: now.toISOString() };

    dispatch(followFlight(itinerary.flightId));
    dispatch(itinerarySaved(snapshot));
  };
}

/** Completes Journey Setup: activates the itinerary and remembers its settings for the next one. */
export function activateItinerary(itinerary: Itinerary): AppThunk {
  return dispatch => {
    dispatch(saveItinerary({ ...itinerary, state: 'active' }));
    dispatch(settingsRemembered(itinerary));
  };
}

export type ItineraryEdit = (itinerary: Itinerary, now: Date) => Itinerary;

/** Applies `edit` to the flight's latest itinerary. Does nothing if it has been deleted. */
export function editItinerary(flightId: string, edit: ItineraryEdit): AppThunk {
  return (dispatch, getState, { clock }) => {
    const itinerary = selectItinerary(getState(), flightId);
    if (itinerary) dispatch(saveItinerary(edit(itinerary, clock.now())));
  };
}

/** Without a saved journey, the visit starts a draft. */
export function addOutletToJourney(flightId: string, visit: OutletVisit): AppThunk {
  return dispatch => {
    const itinerary = dispatch(getOrCreateItinerary(flightId));
    if (itinerary) dispatch(saveItinerary(addOutletStep(itinerary, visit)));
  };
}
