import { v4 as createUuid } from 'uuid';

import { appStarted } from '../device/deviceSlice';
import type { AppStartListening } from '../types';
import { runBackgroundRefresh } from './backgroundRefresh';
import { pushTokenCreated } from './notificationsSlice';
import { reconcileNotifications } from './reconcileNotifications';

/** `device` covers start-up and each return to the foreground, when permissions may have changed. */
const WATCHED_SLICES = ['device', 'flights', 'trips', 'airport', 'travelTimes', 'parking'] as const;

export function registerNotificationsListeners(startListening: AppStartListening): void {
  startListening({
    // Before `isStarted` the slices are still loading, and would appear to need no reminders.
    predicate: (_action, state, previousState) =>
      state.device.isStarted && WATCHED_SLICES.some(name => state[name] !== previousState[name]),
    effect: (_action, { dispatch }) => dispatch(reconcileNotifications()),
  });

  startListening({
    actionCreator: appStarted,
    async effect(_action, { dispatch, getState, condition, extra: { push } }) {
      if (!push) return;
      const unsubscribe = push.onMessage(() => void dispatch(runBackgroundRefresh()));
      const token = getState().notifications.pushToken ?? createUuid();
      dispatch(pushTokenCreated(token));
      try {
        // Without a registration the stream and the refresh timers still deliver each change.
        await push.register(token).catch(() => {});
        // Rejects when the listeners are stopped.
        await condition(() => false);
      } finally {
        unsubscribe();
      }
    },
  });
}
