import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { API_BASE } from '@telecom/contract/route';
import { routes } from '@telecom/contract/routes';

import { serverOrigin } from './host';

// Online means that our server answers, whatever it says. The system's own verdict would be wrong
// for a SIM that has run out of data, which still reaches this zero-rated host.
NetInfo.configure({
  useNativeReachability: false,
  reachabilityUrl: serverOrigin() + API_BASE + routes.getHealth.path,
  reachabilityMethod: 'GET',
  reachabilityTest: async () => true,
});

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
    setOnline(isConnected !== false && isInternetReachable !== false),
  ),
);

export { onOnline, useIsOnline } from './online';
