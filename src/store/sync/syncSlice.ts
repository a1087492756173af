import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Follow, Itinerary } from '../../api/generated';
import { persistSlice } from '../persistSlice';
import { signedIn, signedOut } from '../session/sessionActions';

/** Each kind is the name of the API operation that uploads it. */
export type TripEdit = { flightId: string } & (
  | { kind: 'saveFollow'; follow: Follow }
  | { kind: 'saveItinerary'; itinerary: Itinerary }
  | { kind: 'deleteFollow' | 'deleteItinerary'; deletedAt: string }
);

export interface RetainedEdits {
  userId: string;
  edits: TripEdit[];
}

export interface SyncState {
  /** False until the server acknowledges the trips that were on the device at sign-in. */
  hasMerged: boolean;
  /** A member's edits that the server has not acknowledged, oldest first. */
  queue: { id: number; edit: TripEdit }[];
  nextEditId: number;
  hasLastSyncFailed: boolean;
  /** What a revoked session had not uploaded. Only that member's next sign-in queues it again. */
  retained: RetainedEdits | null;
}

const initialState: SyncState = {
  hasMerged: false,
  queue: [],
  nextEditId: 1,
  hasLastSyncFailed: false,
  retained: null,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    /** Replaces the flight's previous edit if it is of the same kind. */
    editQueued(state, { payload: edit }: PayloadAction<TripEdit>) {
      const previous = state.queue.filter(entry => entry.edit.flightId === edit.flightId).pop();
      if (previous?.edit.kind === edit.kind) {
        state.queue = state.queue.filter(entry => entry.id !== previous.id);
      }
      state.queue.push({ id: state.nextEditId, edit });
      state.nextEditId += 1;
    },
    editAcknowledged(state, { payload: id }: PayloadAction<number>) {
      state.queue = state.queue.filter(entry => entry.id !== id);
    },
    syncFinished(state, action: PayloadAction<{ isSuccess: boolean }>) {
      state.hasLastSyncFailed = !action.payload.isSuccess;
    },
    mergeAcknowledged(state) {
      state.hasMerged = true;
    },
    editsRetained(state, action: PayloadAction<RetainedEdits>) {
      state.retained = action.payload;
    },
  },
  extraReducers: builder => {
    builder
      .addCase(signedIn, ({ retained }, { payload: user }) => {
        const edits = retained?.userId === user.id ? retained.edits : [];
        const queue = edits.map((edit, index) => ({ id: index + 1, edit }));
        return { ...initialState, queue, nextEditId: queue.length + 1 };
      })
      .addCase(signedOut, ({ retained }) => ({ ...initialState, retained }));
  },
});

export const { editQueued, editAcknowledged, editsRetained, mergeAcknowledged, syncFinished } =
  syncSlice.actions;
export const createSyncReducer = persistSlice(syncSlice, {
  version: 1,
  transientKeys: ['hasLastSyncFailed'],
});
