import { jest } from '@jest/globals';

// NetInfo's own mock, with a switch for tests: `NetInfo.setConnected(false)` is airplane mode.
jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  let state = { isConnected: true, isInternetReachable: true };
  return {
    ...require('@react-native-community/netinfo/jest/netinfo-mock'),
    addEventListener(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected) {
      state = { isConnected, isInternetReachable: isConnected };
      for (const listener of listeners) listener(state);
    },
  };
});
