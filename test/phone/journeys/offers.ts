import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { asEmployee, expectText, press } from '../phone';

const tapAt = async (timestamp, name) =>
  fireEvent.press(await screen.findByRole('button', { name }), {
    nativeEvent: { pageX: 180, pageY: 700, timestamp },
  });

test('an employee sees the price of an option, even after a double tap, and of another offer', async () => {
  await asEmployee();
  await press(/Offerta e opzioni/);
  await tapAt(1000, /Extra 10 GB/);
  await tapAt(1200, /^Attiva/);
  expect(screen.getByRole('button', { name: /^Attiva/ })).not.toBeBusy();
  await expectText('€17,49');
  await press('Chiudi');

  await press('Cambia offerta');
  await press('Scegli Ricarica Start 5');
  await expectText('€7,49');
});
