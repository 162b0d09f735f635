import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

import { forgetInstall, launch, press, signIn } from './app';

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

test('Sign-in leads to the SMS fallback and to both resets', async () => {
  await launch();
  await press('Famiglia di offerte A');
  await press('Accesso automatico');
  expect(await screen.findByText(/Non abbiamo riconosciuto la tua SIM/)).toBeOnTheScreen();
  await press('Indietro');
  await press('Password dimenticata?');
  expect(await screen.findByText('Reimposta la password')).toBeOnTheScreen();
  await press('Indietro');
  await press('Referente', 'radio');
  await press('Password dimenticata?');
  expect(await screen.findByText(/Conferma il tuo indirizzo e-mail/)).toBeOnTheScreen();
});

test('switching the offer family in Settings signs out', async () => {
  await signIn('348 100 0001');
  await press('Impostazioni', 'link');
  await press(/Cambia famiglia di offerte/);
  await press('Esci e passa alla famiglia B');
  expect(await screen.findByText('Famiglia di offerte B')).toBeOnTheScreen();
  expect(await getItemAsync('session')).not.toContain('token');
});
