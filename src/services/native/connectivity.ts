import NetInfo from '@react-native-community/netinfo';

import type { ConnectivityService } from '../device';

export function createConnectivity(apiUrl: string): ConnectivityService {
  // iOS checks reachability by fetching this URL, which defaults to a Google host.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/ping` });

  return {
    // Both fields are null until known, which must not show the offline banner.
    subscribe: listener =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
