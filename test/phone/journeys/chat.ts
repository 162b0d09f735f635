import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { endSession } from '../../../app/src/api/session';
import { asEmployee, asManager, expectText, forgetInstall, launch, press, type } from '../phone';

test('the assistant answers from the account', async () => {
  await asEmployee();
  await press('Aiuto', 'link');
  await press(/^Chat/);
  await type('Il tuo messaggio', 'quanto credito ho');
  await press('Invia');
  await expectText(/Il credito del 348 100 0001 è €/);
});

test('an agent signs in by link, takes a chat and closes it', async () => {
  await asManager();
  await press('Aiuto', 'link');
  await press(/^Chat/);
  await press('Parla con una persona');
  await screen.findByText(/In attesa di un operatore/);
  await screen.unmount();
  endSession();
  forgetInstall();

  await launch('agent');
  await type('E-mail', 'sara@operatore.example');
  await type('Password', 'maestrale27');
  await press('Accedi');
  await press(/giulia@bellandi.example/);
  await press('Prendi in carico');
  await press('Chiudi la chat');
  expect(await screen.findByRole('heading', { name: 'Le tue chat' })).toBeOnTheScreen();
});
