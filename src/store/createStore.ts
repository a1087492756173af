import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { PERSIST, REGISTER, REHYDRATE, FLUSH } from 'redux-persist';

import { baseApi } from '../api/baseApi';
import type { AppServices } from '../services';
import { registerListeners } from './listeners';
import { createRootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export function createStore(services: AppServices, preloadedState?: Partial<RootState>) {
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, AppServices>({
    extra: services,
  });
  registerListeners(listenerMiddleware.startListening);

  const store = configureStore({
    reducer: createRootReducer(services.storage),
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action, which is too slow with cached boards.
        // Immer already freezes the state.
        immutableCheck: false,
        serializableCheck: {
          ignoreState: true,
          ignoredActions: [FLUSH, PERSIST, REGISTER, REHYDRATE],
          warnAfter: 1_000,
        },
      })
        .prepend(listenerMiddleware.middleware)
        .concat(baseApi.middleware),
  });

  return { store, stopListeners: listenerMiddleware.clearListeners };
}

export type AppStore = ReturnType<typeof createStore>['store'];
