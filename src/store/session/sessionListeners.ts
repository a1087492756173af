import { baseApi } from '../../api/baseApi';
import { appForegrounded, appStarted, connectionRestored } from '../device/deviceSlice';
import { selectIsForeground } from '../device/deviceSelectors';
import type { AppStartListening } from '../types';
import { signedOut } from './sessionActions';
import { refreshProfile } from './sessionThunks';
import { isAnyOf } from '@reduxjs/toolkit';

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
}
