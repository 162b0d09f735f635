import { test } from '@jest/globals';

import { asEmployee, expectText, press, type } from '../phone';

test('Help answers a question, with a button to its screen', async () => {
  await asEmployee();
  await press('Aiuto', 'link');
  await type('Come possiamo aiutarti?', 'ho scordato il pin');
  await expectText('Vedi i dettagli della SIM');
});
