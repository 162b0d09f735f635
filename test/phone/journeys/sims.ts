import { expect, test } from '@jest/globals';
import { act, screen, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { askForConfirmation } from '../../../app/src/api/confirmation';
import { asEmployee, expectText, press, type } from '../phone';

test('the PUK shows after the password, until the app leaves the foreground', async () => {
  await asEmployee();
  await press('Dettagli della SIM');
  await press('Mostra PIN e PUK');
  await type('Password', 'maestrale27');
  await press('Mostra');
  await expectText(/^\d{8}$/);

  await act(() => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener('inactive');
  });
  expect(screen.queryByText(/^\d{8}$/)).toBeNull();
});

test('the confirmation opens inside the sheet that is open, as iOS requires', async () => {
  await asEmployee();
  await press('SIM collegate');
  await press('Aggiungi SIM');
  await act(() => void askForConfirmation());

  await screen.findByText('Conferma che sei tu');
  const [addSim] = screen.container.queryAll(
    ({ type: tag, props }) => tag === 'Modal' && props['aria-label'] === 'Aggiungi SIM',
  );
  expect(within(addSim).getByText('Conferma che sei tu')).toBeOnTheScreen();
});
