import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { asEmployee, expectText, press, type } from '../phone';

test('an employee checks the coverage of a town', async () => {
  await asEmployee();
  await press('Copertura');
  await type('Comune o indirizzo', 'bozen');
  await press('Bolzano (BZ)');
  expect(await screen.findByLabelText('4G Ottima')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '4G' })).toBeChecked();
});

test('an employee looks up a country', async () => {
  await asEmployee();
  await press('Estero');
  await type('Paese', 'svizz');
  await press(/^Svizzera/);
  await expectText(/^Paese non incluso/);
});
