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

// The map's web view draws nothing here, but tells the app that it has, as the real one would.
jest.mock('@expo/dom-webview', () => {
  const { useEffect } = require('react');
  const drawn = { type: '$$native_action', data: { actionId: 'onStatus', args: ['drawn'] } };
  return {
    WebView({ onMessage }) {
      useEffect(() => void onMessage({ nativeEvent: { data: JSON.stringify(drawn) } }));
      return null;
    },
  };
});

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

jest.mock('expo-file-system', () => ({ File: { pickFileAsync: jest.fn() } }));

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

jest.mock('expo-location', () => ({
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
