import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { systemAlerts } from '../../../app/src/device/notifications';
import { aUsage } from '../../support/records';
import { expectText, launchAs, press, scene } from '../phone';

const openURL = jest.spyOn(Linking, 'openURL');
const openSettings = jest.spyOn(Linking, 'openSettings');
const { line, session } = scene.newEmployee;

function launchWith(permission) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  return launchAs(session);
}

async function report(usage) {
  const headers = { 'content-type': 'application/x-ndjson' };
  await axios.post(`${scene.panelUrl}/billing/usage`, JSON.stringify(aUsage(line, usage)), {
    headers,
  });
  await axios.post(`${scene.panelUrl}/settle`, {});
}

test('once allowed, a threshold becomes a local alert, whose tap opens its screen', async () => {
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
  expect(await screen.findByRole('heading', { name: 'Consumi e addebiti' })).toBeOnTheScreen();
  expect(openURL).not.toHaveBeenCalled();
});

test('with the permission denied the inbox still fills, and a banner offers the settings', async () => {
  await launchWith({ granted: false, canAskAgain: false });
  await press(/^Notifiche/);
  await act(() => report({ minutes: 400 }));
  expect(await screen.findByRole('link', { name: /80% dei minuti/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /80% dei minuti/ })).toBeOnTheScreen();
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();

  await press('Apri le impostazioni di sistema');
  expect(openSettings).toHaveBeenCalled();
});

if (Platform.OS === 'android') {
  test('a muted app or channel counts as denied, so the alert is shown in the app', async () => {
    const { getPermissionsAsync, setNotificationChannelAsync, AndroidImportance } = Notifications;
    getPermissionsAsync.mockResolvedValue({ granted: true, status: 'denied' });
    expect(await systemAlerts.permission()).toBe('denied');

    getPermissionsAsync.mockResolvedValue({ granted: true, status: 'granted' });
    expect(await systemAlerts.permission()).toBe('granted');
    setNotificationChannelAsync.mockResolvedValueOnce({ importance: AndroidImportance.NONE });
    expect(await systemAlerts.permission()).toBe('denied');
  });
}

test('a tap that starts the app opens its screen', async () => {
  const request = { identifier: 'an-id', content: { data: { path: '/lines/L-101/usage' } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } });
  await launchAs(scene.sessions.employee);
  await expectText('Dati per giorno');
});
