import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';

import { healthUrl } from './online';

// Online means that our server answers, whatever it says. The system's own verdict would be wrong
// for a SIM that has run out of data, which still reaches this zero-rated host.
NetInfo.configure({
  useNativeReachability: false,
  reachabilityUrl: healthUrl(),
  reachabilityMethod: 'GET',
  reachabilityTest: async () => true,
});

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    setOnline(isConnected !== false && isInternetReachable !== false),
  ),
);

export { isOnline, onOnline, useIsOnline } from './online';
