import { AppState } from 'react-native';

import type { AppStateService } from '../device';

/** iOS reports `inactive` while a system prompt or Control Centre covers the visible app. */
function isForegroundState(state: string | null | undefined): boolean {
  return state === 'active' || state === 'inactive';
}

export const appState: AppStateService = {
  isForeground: () => isForegroundState(AppState.currentState),

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(isForegroundState(state)),
    );
    return () => subscription.remove();
  },
};
