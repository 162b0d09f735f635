import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

import { forgetInstall, launch, signIn } from './app';

test('an employee signs in and sees Home', async () => {
  await signIn('348 100 0001');
  expect(await screen.findByText('€18,40')).toBeOnTheScreen();
  expect(screen.getByText('Dati rimasti')).toBeOnTheScreen();
});

test('a token left in the keychain by an earlier install is discarded', async () => {
  await signIn('348 100 0001');
  await screen.findByText('Dati rimasti');
  await screen.unmount();
  expect(await getItemAsync('session')).toContain('token');

  forgetInstall();
  await launch();
  expect(await screen.findByText('Scegli la tua offerta')).toBeOnTheScreen();
  expect(await getItemAsync('session')).not.toContain('token');
});
