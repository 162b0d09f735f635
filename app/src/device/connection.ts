import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe would call Google, and the app may call no host but its own.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells whether the device has a network, now and at each change. Returns how to stop. */
export function watchConnection(listener: (isConnected: boolean) => void): () => void {
  // Not `isInternetReachable`: Android says no for a SIM that has run out of data, whatever NetInfo
  // is configured to do, and that SIM still reaches this zero-rated server.
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
