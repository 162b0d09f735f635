import { jest } from '@jest/globals';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({})),
  scheduleNotificationAsync: jest.fn(async () => 'an-id'),
  dismissAllNotificationsAsync: jest.fn(async () => {}),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

// The phone's streaming fetch is native, so the stream comes through Node's HTTP.
jest.mock('expo/fetch', () => ({
  async fetch(url, { headers, signal }) {
    const request = require('node:http').get(url, { headers, agent: false });
    signal.addEventListener('abort', () => request.destroy());
    const [response] = await require('node:events').once(
      request.on('error', () => {}),
      'response',
    );
    const chunks = response[Symbol.asyncIterator]();
    const body = { getReader: () => ({ read: () => chunks.next() }) };
    return { ok: response.statusCode === 200, status: response.statusCode, body };
  },
}));
