import { isAnyOf } from '@reduxjs/toolkit';

import { MILLISECONDS_PER_MINUTE } from '../../lib';
import { selectIsForeground, selectIsOnline } from '../device/deviceSelectors';
import { appForegrounded, appStarted, connectionRestored } from '../device/deviceSlice';
import { sessionRevoked, signedIn } from '../session/sessionActions';
import { selectCurrentUser, selectIsSignedIn } from '../session/sessionSelectors';
import type { AppStartListening, RootState } from '../types';
import { listUnsyncedEdits } from './syncSelectors';
import { editQueued, editsRetained } from './syncSlice';
import { syncTrips } from './syncThunks';
import { createTripEdit } from './tripEdits';

const SYNC_INTERVAL_MS = MILLISECONDS_PER_MINUTE;
const FIRST_RETRY_DELAY_MS = 2000;

function canSync(state: RootState): boolean {
  return selectIsSignedIn(state) && selectIsOnline(state) && selectIsForeground(state);
}

export function registerSyncListeners(startListening: AppStartListening): void {
  startListening({
    predicate: (action, state) => action.type.startsWith('trips/') && selectIsSignedIn(state),
    effect(action, { dispatch, getOriginalState, extra }) {
      const edit = createTripEdit(action, getOriginalState(), extra.clock.now());
      if (edit) dispatch(editQueued(edit));
    },
  });

  // Unlike a sign-out, a revocation gives the member no chance to sync first.
  startListening({
    actionCreator: sessionRevoked,
    effect(_action, { dispatch, getState }) {
      const user = selectCurrentUser(getState());
      if (user) dispatch(editsRetained({ userId: user.id, edits: listUnsyncedEdits(getState()) }));
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, connectionRestored, signedIn, editQueued),
    async effect(_action, { cancelActiveListeners, delay, dispatch, getState }) {
      cancelActiveListeners();
      let retryDelayMs = FIRST_RETRY_DELAY_MS;
      while (canSync(getState())) {
        const isSynced = await dispatch(syncTrips());
        // `delay` throws, which ends the loop, when a later action cancels this listener.
        await delay(isSynced ? SYNC_INTERVAL_MS : retryDelayMs);
        retryDelayMs = isSynced
          ? FIRST_RETRY_DELAY_MS
          : Math.min(retryDelayMs * 2, SYNC_INTERVAL_MS);
      }
    },
  });
}
