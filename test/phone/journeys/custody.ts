import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { asManager, expectText, press, receiveLink, type } from '../phone';

test('a manager gives a line to someone', async () => {
  await asManager('lines/L-104/access');
  await press('Assegna a qualcuno');
  await type('Nome del nuovo assegnatario', 'Sara Gallo');
  await press('Assegna la linea');
  await waitFor(() => expect(screen.queryByText('A chi assegni la linea?')).toBeNull());
  expect(await screen.findByRole('heading', { name: 'Sara Gallo' })).toBeOnTheScreen();
});

test('Activity lists that, and leads back to the line', async () => {
  await asManager('activity?lineId=L-104');
  const [entry] = await screen.findAllByRole('button', { name: /Linea assegnata/ });
  await fireEvent.press(entry);
  await expectText('Chi ha accesso');
});

test('blocking a SIM first says what it does to the holder, and never passes to another line', async () => {
  await asManager('lines/L-104/lost-or-stolen');
  await press('Blocca la SIM');
  await expectText(/perde la password/);

  await receiveLink('lines/L-101/lost-or-stolen');
  await expectText(/348 100 0001/);
  await press('Blocca la SIM');
  await expectText(/perde la password/);
  await receiveLink('lines/L-104/lost-or-stolen');
  await waitFor(() => expect(screen.queryByText(/348 100 0001/)).toBeNull());
  expect(screen.queryByText(/perde la password/)).toBeNull();
});
