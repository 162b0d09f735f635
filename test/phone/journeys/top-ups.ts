import { test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { asEmployee, asManager, expectText, press, type } from '../phone';

// The card is declined, since other tests share this line and read its credit.
test('an employee pays, reads the outcome, and finds it in the list', async () => {
  await asEmployee();
  await press('Ricarica');
  await press('€15,00', 'radio');
  await press('Vai al pagamento');
  await type('Numero della carta', '4000000000000002');
  await type('Scadenza', '1235');
  await type('Codice di sicurezza', '123');
  await press('Paga €15,00');
  await expectText('Ricarica non riuscita');

  await press('Chiudi');
  await press('Ricariche');
  const [latest] = await screen.findAllByText('Dall’app');
  await fireEvent.press(latest);
  await expectText(/^PG-\d+$/);
});

test("a manager filters the company's top-ups", async () => {
  await asManager('top-ups');
  await expectText('Riuscita');
  await press('Filtra per linea');
  await press(/348 100 0003/);
  await expectText('Ancora nessuna ricarica');
});
