import { isAnyOf } from '@reduxjs/toolkit';

import { selectIsForeground } from '../device/deviceSelectors';
import { appForegrounded, appStarted, connectionRestored } from '../device/deviceSlice';
import { signedIn } from '../session/sessionActions';
import type { AppStartListening } from '../types';
import { refreshOffers, refreshRewards } from './rewardsThunks';

export function registerRewardsListeners(startListening: AppStartListening): void {
  // Loads before Rewards is opened, so that vouchers are readable offline.
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, connectionRestored, signedIn),
    async effect(_action, { dispatch, getState }) {
      if (!selectIsForeground(getState())) return;
      await Promise.all([dispatch(refreshRewards()), dispatch(refreshOffers())]);
    },
  });
}
