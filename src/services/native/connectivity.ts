import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../device';

export function createConnectivity(apiUrl: string): ConnectivityService {
  // The default reachability URL is a Google host. `configure` also removes existing listeners.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/ping`, useNativeReachability: false });

  return {
    // Both fields are null until known, which must not show the offline banner.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
