import { isAnyOf } from '@reduxjs/toolkit';

import { baseApi } from '../../api/baseApi';
import { appForegrounded, appStarted, connectionRestored } from '../device/deviceSlice';
import { selectIsForeground } from '../device/deviceSelectors';
import type { AppStartListening } from '../types';
import { sessionRevoked, signedOut } from './sessionActions';
import { refreshProfile } from './sessionThunks';

export function registerSessionListeners(startListening: AppStartListening): void {
  startListening({
    actionCreator: signedOut,
    effect(_action, { dispatch }) {
      dispatch(baseApi.util.resetApiState());
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, connectionRestored),
    async effect(_action, { dispatch, getState }) {
      if (selectIsForeground(getState())) await dispatch(refreshProfile());
    },
  });

  // Sign-out removes the member's reminders, which must not go unnoticed while the app is closed.
  startListening({
    actionCreator: sessionRevoked,
    async effect(_action, { getState, extra: { notifications } }) {
      if (selectIsForeground(getState())) return;
      await notifications.display({
        id: 'session-revoked',
        channel: 'reminders',
        title: 'You’ve been signed out of Godwit',
        body: 'Sign in again to get your reminders and flight alerts back.',
        url: null,
      });
    },
  });
}
