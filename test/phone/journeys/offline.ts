import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';

import { expectText, launch, press, signIn } from '../phone';

const STAMP = /^Aggiornato: [^.]+$/;
const topUp = () => screen.findByRole('button', { name: 'Ricarica' });

test('Home outlives a restart in airplane mode, recovers, and leaves with its user', async () => {
  await signIn('348 100 0001');
  await waitFor(async () => expect(await AsyncStorage.getItem('replies')).toContain('getLine'));

  await screen.unmount();
  NetInfo.report({ isConnected: false });
  await launch();
  expect(await topUp()).toBeDisabled();
  await expectText(STAMP);

  // As Android reports a SIM with no data left, which still reaches the zero-rated server.
  await act(() => NetInfo.report({ isConnected: true, isInternetReachable: false }));
  expect(await topUp()).toBeEnabled();
  await waitFor(() => expect(screen.queryByText(STAMP)).toBeNull());

  await press('Impostazioni', 'link');
  await press('Esci');
  await screen.findByRole('button', { name: 'Accedi' });
  expect((await AsyncStorage.getAllKeys()).toSorted()).toEqual(['preferences', 'unsentMessages']);
  expect(JSON.parse(await AsyncStorage.getItem('unsentMessages')).state).toEqual({ messages: [] });
});
