import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import axios from 'axios';
import { Linking, Platform } from 'react-native';

import { endSession } from '../../app/src/api/session';
import { forgetInstall, launch, press, signIn, type } from './app';

// On a phone, axios names no content type for a request without a body. Through Node it does.
axios.interceptors.request.use((request) => {
  if (request.data === undefined) request.headers.setContentType(false);
  return request;
});

test('the assistant answers from the account', async () => {
  await signIn('348 100 0001');
  await press('Aiuto', 'link');
  await press(/^Chat/);
  await type('Il tuo messaggio', 'quanto credito ho');
  await press('Invia');
  expect(await screen.findAllByText(/Il credito del 348 100 0001 è €/)).not.toHaveLength(0);
});

test('an agent signs in by link, takes a chat and closes it', async () => {
  // The two platforms share one server, so each has a customer of its own.
  const customer = Platform.select({ ios: '348 100 0002', android: 'giulia@bellandi.example' });
  await signIn(customer);
  await press('Aiuto', 'link');
  await press(/^Chat/);
  await press('Parla con una persona');
  await screen.findByText(/In attesa di un operatore/);
  await screen.unmount();
  endSession();
  forgetInstall();

  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('areabusiness://agent');
  await launch();
  await type('E-mail', 'sara@operatore.example');
  await type('Password', 'maestrale27');
  await press('Accedi');
  await press(new RegExp(customer));
  await press('Prendi in carico');
  await press('Chiudi la chat');
  expect(await screen.findByRole('heading', { name: 'Le tue chat' })).toBeOnTheScreen();
});
