import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { press, signIn, type } from './app';

function openAsManager(path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce(`areabusiness://${path}`);
  return signIn('giulia@bellandi.example');
}

test('a manager gives a line to someone', async () => {
  await openAsManager('lines/L-104/access');
  await press('Assegna a qualcuno');
  await type('Nome del nuovo assegnatario', 'Davide Conti');
  await press('Assegna la linea');
  await waitFor(() => expect(screen.queryByText('A chi assegni la linea?')).toBeNull());
  expect(screen.getByRole('heading', { name: 'Davide Conti' })).toBeOnTheScreen();
});

test('Activity lists that, and leads back to the line', async () => {
  await openAsManager('activity?lineId=L-104');
  const [entry] = await screen.findAllByRole('button', { name: /Linea assegnata/ });
  await fireEvent.press(entry);
  expect(await screen.findByText('Chi ha accesso')).toBeOnTheScreen();
});

test('blocking a SIM first says what it does to the holder', async () => {
  await openAsManager('lines/L-104/lost-or-stolen');
  await press('Blocca la SIM');
  expect(await screen.findByText(/perde la password/)).toBeOnTheScreen();
});
