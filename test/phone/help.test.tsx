import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { press, signIn, type } from './app';

test('Help answers a question, with a button to its screen', async () => {
  await signIn('348 100 0001');
  await press('Aiuto', 'link');
  await type('Come possiamo aiutarti?', 'ho scordato il pin');
  expect(await screen.findByText('Vedi i dettagli della SIM')).toBeOnTheScreen();
});
