import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { press, signIn, type } from './app';

// The card is declined, since other tests share this line and read its credit.
test('an employee pays, reads the outcome, and finds it in the list', async () => {
  await signIn('348 100 0001');
  await press('Ricarica');
  await press('€15,00', 'radio');
  await press('Vai al pagamento');
  await type('Numero della carta', '4000000000000002');
  await type('Scadenza', '1235');
  await type('Codice di sicurezza', '123');
  await press('Paga €15,00');
  expect(await screen.findByText('Ricarica non riuscita')).toBeOnTheScreen();

  await press('Chiudi');
  await press('Ricariche');
  const [latest] = await screen.findAllByText('Dall’app');
  await fireEvent.press(latest);
  expect(await screen.findByText(/^PG-\d+$/)).toBeOnTheScreen();
});

test("a manager filters the company's top-ups", async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('areabusiness://top-ups');
  await signIn('giulia@bellandi.example');
  expect(await screen.findAllByText('Riuscita')).not.toHaveLength(0);
  await press('Filtra per linea');
  await press(/348 100 0003/);
  expect(await screen.findByText('Ancora nessuna ricarica')).toBeOnTheScreen();
});
