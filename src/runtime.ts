import { persistStore } from 'redux-persist';

import { baseApi } from './api/baseApi';
import type { AppServices, Unsubscribe } from './services';
import { createStore, type AppStore } from './store/createStore';
import { appStarted } from './store/device/deviceSlice';
import { subscribeToDevice } from './store/device/deviceThunks';
import { runBackgroundRefresh } from './store/notifications/backgroundRefresh';
import type { RootState } from './store/types';

/** The app without its UI. Screens and background work share the one instance in a process. */
export interface AppRuntime {
  services: AppServices;
  store: AppStore;
  /** Resolves when stored state has loaded and `appStarted` has been dispatched. */
  started: Promise<void>;
  flushStorage(): Promise<void>;
  refreshInBackground(): Promise<void>;
  stop(): void;
}

export function startRuntime(
  services: AppServices,
  preloadedState?: Partial<RootState>,
): AppRuntime {
  const { store, stopListeners } = createStore(services, preloadedState);
  let unsubscribeFromDevice: Unsubscribe | undefined;

  let resolveRehydration: () => void;
  const rehydration = new Promise<void>(resolve => {
    resolveRehydration = resolve;
  });
  const persistor = persistStore(store, null, () => resolveRehydration());

  const started = rehydration.then(() => {
    store.dispatch(appStarted({ isForeground: services.appState.isForeground() }));
    unsubscribeFromDevice = store.dispatch(subscribeToDevice());
  });

  async function flushStorage() {
    await persistor.flush();
  }

  async function refreshInBackground() {
    await started;
    try {
      await store.dispatch(runBackgroundRefresh());
    } finally {
      await flushStorage();
    }
  }

  // The OS may end a backgrounded app before redux-persist's timer writes the last change.
  const unsubscribeFromAppState = services.appState.subscribe(isForeground => {
    if (!isForeground) void flushStorage();
  });
  void services.backgroundRefresh.register(refreshInBackground);

  function stop() {
    unsubscribeFromAppState();
    unsubscribeFromDevice?.();
    stopListeners();
    store.dispatch(baseApi.util.resetApiState());
    void flushStorage();
  }

  return { services, store, started, flushStorage, refreshInBackground, stop };
}
