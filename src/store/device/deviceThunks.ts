import { baseApi } from '../../api/baseApi';
import type { Unsubscribe } from '../../services';
import type { AppThunk } from '../types';
import { selectIsForeground, selectIsOnline } from './deviceSelectors';
import {
  appBackgrounded,
  appForegrounded,
  connectionLost,
  connectionRestored,
} from './deviceSlice';

/** Dispatches each change of app state and connectivity, to the slices and to RTK Query. */
export function subscribeToDevice(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { appState, connectivity }) => {
    const { onFocus, onFocusLost, onOnline, onOffline } = baseApi.internalActions;

    const unsubscribeFromAppState = appState.subscribe(isForeground => {
      if (isForeground === selectIsForeground(getState())) return;
      dispatch(isForeground ? appForegrounded() : appBackgrounded());
      dispatch(isForeground ? onFocus() : onFocusLost());
    });
    const unsubscribeFromConnectivity = connectivity.subscribe(isOnline => {
      if (isOnline === selectIsOnline(getState())) return;
      dispatch(isOnline ? connectionRestored() : connectionLost());
      dispatch(isOnline ? onOnline() : onOffline());
    });

    return () => {
      unsubscribeFromAppState();
      unsubscribeFromConnectivity();
    };
  };
}
