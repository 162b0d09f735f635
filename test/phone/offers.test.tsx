import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { press, signIn } from './app';

test('an employee sees the price of an option, and of another offer', async () => {
  await signIn('348 100 0001');
  await press(/Offerta e opzioni/);
  await press(/Extra 10 GB/);
  expect(await screen.findByText('€17,49')).toBeOnTheScreen();
  await press('Chiudi');

  await press('Cambia offerta');
  await press('Scegli Ricarica Start 5');
  expect(await screen.findByText('€7,49')).toBeOnTheScreen();
});
