import { fork } from 'node:child_process';
import { once } from 'node:events';

import { afterAll, beforeAll, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { beginSession } from '../../app/src/api/session';
import { chooseOfferFamily } from '../../app/src/device/preferences';
import { aUsage } from '../support/records';
import { launch, press } from './app';

const sharedUrl = process.env.EXPO_PUBLIC_API_URL;
const server = fork('test/phone/one-employee-server.ts');
const started = once(server, 'message');
let scene;

beforeAll(async () => {
  [scene] = await started;
  process.env.EXPO_PUBLIC_API_URL = scene.url;
});

afterAll(async () => {
  process.env.EXPO_PUBLIC_API_URL = sharedUrl;
  server.kill();
  await once(server, 'exit');
});

async function launchWith(permission) {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  chooseOfferFamily('A');
  beginSession(scene.session);
  await launch();
}

async function report(usage) {
  const headers = { 'content-type': 'application/x-ndjson' };
  await axios.post(`${scene.panelUrl}/billing/usage`, JSON.stringify(aUsage(scene.line, usage)), {
    headers,
  });
  await axios.post(`${scene.panelUrl}/settle`, {});
}

test('once allowed, a threshold becomes a local alert, whose tap opens a link into the app', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await launchWith({ granted: false, canAskAgain: true });
  await press('Impostazioni', 'link');
  await press(/Soglie/);
  expect(await screen.findAllByRole('switch', { name: /%/, checked: true })).toHaveLength(6);
  const allow = await screen.findByRole('button', { name: 'Consenti le notifiche' });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  await fireEvent.press(allow);
  await waitFor(() => expect(allow).not.toBeOnTheScreen());
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalled();

  await act(() => report({ sms: 80 }));
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content.title).toBe('Hai usato l’80% degli SMS');
  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(() => tap({ notification: { request } }));
  expect(openURL).toHaveBeenCalledWith(`areabusiness://lines/${scene.line.id}/usage`);
});

test('with the permission denied the inbox still fills, and a banner offers the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await launchWith({ granted: false, canAskAgain: false });
  await press(/^Notifiche/);
  await act(() => report({ minutes: 400 }));
  expect(await screen.findByRole('link', { name: /80% dei minuti/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /80% dei minuti/ })).toBeOnTheScreen();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

  await press('Apri le impostazioni di sistema');
  expect(openSettings).toHaveBeenCalled();
});
