import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { press, signIn, type } from './app';

test('an employee checks the coverage of a town', async () => {
  await signIn('348 100 0001');
  await press('Copertura');
  await type('Comune o indirizzo', 'bozen');
  await press('Bolzano (BZ)');
  expect(await screen.findByLabelText('4G Ottima')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '4G' })).toBeChecked();
});

test('an employee looks up a country', async () => {
  await signIn('348 100 0001');
  await press('Estero');
  await type('Paese', 'svizz');
  await press(/^Svizzera/);
  expect(await screen.findByText(/^Paese non incluso/)).toBeOnTheScreen();
});
