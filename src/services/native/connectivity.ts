import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../device';
import { appState } from './appState';

export function createConnectivity(apiUrl: string): ConnectivityService {
  // iOS checks reachability by fetching this URL, which defaults to a Google host.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/ping` });
  // NetInfo misses changes while the app is suspended, and a suspension fails its running check.
  appState.subscribe(isForeground => {
    if (isForeground) void NetInfo.refresh();
  });

  return {
    // Both fields are null until known, which must not show the offline banner.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
