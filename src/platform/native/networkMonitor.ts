import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a third-party host. Sync finds out if the API is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, and a request is then worth trying.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
