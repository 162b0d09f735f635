import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getItemAsync } from 'expo-secure-store';

import { expectText, forgetInstall, launch, press, signIn } from '../phone';

test('an employee signs in and sees Home', async () => {
  await signIn('348 100 0001');
  await expectText('€18,40');
  expect(screen.getByText('Dati rimasti')).toBeOnTheScreen();
});

test('a token left in the keychain by an earlier install is discarded', async () => {
  await signIn('348 100 0001');
  await screen.findByText('Dati rimasti');
  await screen.unmount();
  expect(await getItemAsync('session')).toContain('token');

  forgetInstall();
  await launch();
  await expectText('Scegli la tua offerta');
  expect(await getItemAsync('session')).not.toContain('token');
});

test('Sign-in leads to the SMS fallback and to both resets', async () => {
  await launch();
  await press('Famiglia di offerte A');
  await press('Accesso automatico');
  await expectText(/Non abbiamo riconosciuto la tua SIM/);
  await press('Indietro');
  await press('Password dimenticata?');
  await expectText('Reimposta la password');
  await press('Indietro');
  await press('Referente', 'radio');
  await press('Password dimenticata?');
  await expectText(/Conferma il tuo indirizzo e-mail/);
});

test('switching the offer family in Settings signs out', async () => {
  await signIn('348 100 0001');
  await press('Impostazioni', 'link');
  await press(/Cambia famiglia di offerte/);
  await press('Esci e passa alla famiglia B');
  await expectText('Famiglia di offerte B');
  expect(await getItemAsync('session')).not.toContain('token');
});
