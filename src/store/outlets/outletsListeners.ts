import { isAnyOf } from '@reduxjs/toolkit';

import { selectIsForeground } from '../device/deviceSelectors';
import { appForegrounded, appStarted, connectionRestored } from '../device/deviceSlice';
import type { AppStartListening } from '../types';
import { refreshOutlets } from './outletsThunks';

export function registerOutletsListeners(startListening: AppStartListening): void {
  // Loads before Explore is opened, so that Explore and the assistant work offline.
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, connectionRestored),
    async effect(_action, { dispatch, getState }) {
      if (selectIsForeground(getState())) await dispatch(refreshOutlets());
    },
  });
}
