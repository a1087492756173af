import { useEffect, useRef, useState } from 'react';

import type { Itinerary } from '../../../api/generated';
import {
  applySettings,
  calculateJourney,
  type Journey,
  type StartPoint,
} from '../../../domain/journey';
import { useAppDispatch } from '../../../store/hooks';
import { refreshTravelTime } from '../../../store/travelTimes/travelTimesThunks';
import { selectInputsForItinerary } from '../../../store/trips/journeySelectors';
import { activateItinerary, saveItinerary } from '../../../store/trips/tripsThunks';
import type { AppThunk } from '../../../store/types';
import { useJourney } from '../journeyHooks';
import { resolveTypedAddress } from './addressSearch';
import { useTravelLookup } from './useTravelLookup';

export type SetupEdit = (itinerary: Itinerary) => Itinerary;

/** What stopped a save, and so what the form must ask for next. */
export type SetupProblem =
  'startMissing' | 'startNotFound' | 'startAmbiguous' | 'startTooFar' | 'travel' | 'bag';

/** Waits for the server only when no travel minutes are known for the route. */
function findTravelProblem(itinerary: Itinerary): AppThunk<Promise<SetupProblem | null>> {
  return async (dispatch, getState, { clock }) => {
    const inputs = selectInputsForItinerary(getState(), itinerary);
    if (inputs && calculateJourney(inputs, clock.now()).hasTravelTime) return null;

    const outcome = await dispatch(refreshTravelTime(itinerary));
    if (outcome === 'received') return null;
    return outcome === 'tooFar' ? 'startTooFar' : 'travel';
  };
}

/**
 * Holds the form as a list of edits over the stored itinerary, so that saving never overwrites a
 * step that a sync or another screen changed in the meantime.
 */
export function useJourneySetup(baseJourney: Journey, onSaved: () => void) {
  const dispatch = useAppDispatch();
  const [edits, setEdits] = useState<SetupEdit[]>([]);
  const [query, setQuery] = useState(baseJourney.itinerary.startLabel ? null : '');
  const [problem, setProblem] = useState<SetupProblem | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const saveController = useRef<AbortController>(null);
  useEffect(() => () => saveController.current?.abort(), []);

  const itinerary = edits.reduce((edited, edit) => edit(edited), baseJourney.itinerary);
  const journey = useJourney(itinerary) ?? baseJourney;
  const travelStatus = useTravelLookup(journey);
  const isBagUnanswered = ({ hasCheckedBag }: Itinerary) =>
    journey.kind === 'departure' && hasCheckedBag === null;

  /** A save that is waiting for the server holds the earlier values, so any change cancels it. */
  function cancelSave() {
    saveController.current?.abort();
    setIsSaving(false);
  }

  function addEdit(edit: SetupEdit) {
    cancelSave();
    setEdits(current => [...current, edit]);
  }

  function setStartPoint(startPoint: StartPoint) {
    setEdits(current => [...current, edited => applySettings(edited, startPoint)]);
    setQuery(null);
    setProblem(null);
  }

  function selectStartPoint(startPoint: StartPoint) {
    cancelSave();
    setStartPoint(startPoint);
  }

  function changeQuery(text: string) {
    cancelSave();
    setQuery(text);
    setProblem(null);
  }

  /** Resolves to the itinerary to store, or to what is missing from it. */
  async function completeItinerary(
    edited: Itinerary,
    signal: AbortSignal,
  ): Promise<Itinerary | SetupProblem> {
    let candidate = edited;
    if (query?.trim()) {
      const startOrProblem = await dispatch(resolveTypedAddress(query));
      if (typeof startOrProblem === 'string') return startOrProblem;
      if (!signal.aborted) setStartPoint(startOrProblem);
      candidate = applySettings(candidate, startOrProblem);
    } else if (query !== null) {
      return 'startMissing';
    }

    const travelProblem = await dispatch(findTravelProblem(candidate));
    if (travelProblem) return travelProblem;
    return isBagUnanswered(candidate) ? 'bag' : candidate;
  }

  /** @param answer The edit that answers the current problem. */
  async function save(answer?: SetupEdit) {
    if (answer) addEdit(answer);
    setProblem(null);
    setIsSaving(true);
    saveController.current = new AbortController();
    const { signal } = saveController.current;

    const result = await completeItinerary(answer ? answer(itinerary) : itinerary, signal);
    if (signal.aborted) return;
    setIsSaving(false);
    if (typeof result === 'string') {
      setProblem(result);
      return;
    }
    dispatch(activateItinerary(result));
    onSaved();
  }

  /** Stores the form so that a booking can link to it: as active if it is complete, else as a draft. */
  function saveForBooking() {
    cancelSave();
    const isComplete = query === null && journey.hasTravelTime && !isBagUnanswered(itinerary);
    if (!isComplete && itinerary.state !== 'draft') return;

    dispatch(isComplete ? activateItinerary(itinerary) : saveItinerary(itinerary));
    setEdits([]);
  }

  return {
    journey,
    query,
    travelStatus,
    problem: travelStatus === 'tooFar' && query === null ? 'startTooFar' : problem,
    isSaving,
    hasUnsavedEdits: edits.length > 0 || Boolean(query),
    addEdit,
    changeQuery,
    selectStartPoint,
    dismissProblem: () => setProblem(null),
    save,
    saveForBooking,
  };
}
