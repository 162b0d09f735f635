import { test } from '@jest/globals';

import { asEmployee, expectText, press } from '../phone';

test('an employee sees the price of an option, and of another offer', async () => {
  await asEmployee();
  await press(/Offerta e opzioni/);
  await press(/Extra 10 GB/);
  await expectText('€17,49');
  await press('Chiudi');

  await press('Cambia offerta');
  await press('Scegli Ricarica Start 5');
  await expectText('€7,49');
});
