import { jest } from '@jest/globals';

// `NetInfo.report({ isConnected: false })` is airplane mode.
jest.mock('@react-native-community/netinfo', () => {
  const listeners = new Set();
  let state = { isConnected: true };
  return {
    configure() {},
    fetch: async () => state,
    addEventListener(listener) {
      listeners.add(listener);
      listener(state);
      return () => listeners.delete(listener);
    },
    report(newState) {
      state = newState;
      for (const listener of listeners) listener(state);
    },
  };
});

// The phone's XMLHttpRequest is native, so requests go out through Node's HTTP.
jest.mock('axios', () => {
  const axios = jest.requireActual('axios/dist/node/axios.cjs');
  // On a phone, axios names no content type for a request without a body. Through Node it would.
  axios.interceptors.request.use((request) => {
    if (request.data === undefined) request.headers.setContentType(false);
    return request;
  });
  return axios;
});

// So is its streaming fetch, which Expo also makes the global one.
jest.mock('expo/fetch', () => ({
  async fetch(url, { headers, signal }) {
    const { isConnected } = await require('@react-native-community/netinfo').fetch();
    if (!isConnected) throw new TypeError('Network request failed');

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
globalThis.fetch = require('expo/fetch').fetch;
