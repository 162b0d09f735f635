import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';

import { press, signIn } from './app';

test('what arrives becomes a local alert, whose tap opens a link into the app', async () => {
  // As after a long gap, so that the server sends all that is unread.
  const streaming = require('expo/fetch');
  const { fetch } = streaming;
  jest
    .spyOn(streaming, 'fetch')
    .mockImplementationOnce((url, { headers, signal }) =>
      fetch(url, { signal, headers: { ...headers, 'Last-Event-ID': '1' } }),
    );
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  await signIn('giulia@bellandi.example');
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));

  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content.title).toMatch(/^\d+ nuove notifiche$/);
  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(() => tap({ notification: { request } }));
  expect(openURL).toHaveBeenCalledWith('areabusiness://notifications');
});

test('an employee allows notifications and turns a threshold off', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await signIn('348 100 0001');
  await press('Impostazioni', 'link');
  await press('Consenti le notifiche');
  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalled());

  await press(/Soglie/);
  await fireEvent.press((await screen.findAllByRole('switch', { name: /80%/ }))[0]);
  expect(await screen.findByRole('switch', { name: /80%/, checked: false })).toBeOnTheScreen();
});

test('with notifications denied the inbox still fills, and a banner offers the settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await signIn('giulia@bellandi.example');
  await press(/^Notifiche, \d+ da leggere/);
  await press('Apri le impostazioni di sistema');
  expect(openSettings).toHaveBeenCalled();

  await press(/Una fattura è scaduta/);
  expect(await screen.findByText('Scaduta')).toBeOnTheScreen();
});
