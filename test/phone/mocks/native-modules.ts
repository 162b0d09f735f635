// What a phone's own code would provide. The app itself and the server are real.
import { jest } from '@jest/globals';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-localization', () => {
  const locales = [{ languageTag: 'it-IT' }];
  return { getLocales: () => locales, useLocales: () => locales };
});

jest.mock('@expo/dom-webview', () => ({ WebView: () => null }));

// The phone's XMLHttpRequest is native too, so requests go out through Node's HTTP.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
