import { expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, screen, waitFor } from '@testing-library/react-native';

import { launch, press, signIn } from './app';

const STAMP = /^Aggiornato: [^.]+$/;
const topUp = () => screen.findByRole('button', { name: 'Ricarica' });

test('Home outlives a restart in airplane mode, recovers, and leaves with its user', async () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: `${process.env.EXPO_PUBLIC_API_URL}/api/live` }),
  );
  await signIn('348 100 0001');
  await waitFor(async () => expect(await AsyncStorage.getItem('replies')).toContain('getLine'));

  await screen.unmount();
  NetInfo.setConnected(false);
  await launch();
  expect(await topUp()).toBeDisabled();
  expect(await screen.findByText(STAMP)).toBeOnTheScreen();

  await act(() => NetInfo.setConnected(true));
  expect(await topUp()).toBeEnabled();
  await waitFor(() => expect(screen.queryByText(STAMP)).toBeNull());

  await press('Impostazioni', 'link');
  await press('Esci');
  await screen.findByRole('button', { name: 'Accedi' });
  expect(await AsyncStorage.getAllKeys()).toEqual(['preferences']);
});
