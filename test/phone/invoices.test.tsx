import { expect, jest, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { press, signIn, type } from './app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('a manager opens an overdue invoice, views its PDF, sends it and reads its rows', async () => {
  await signIn('giulia@bellandi.example');
  await press('Fatture', 'link');
  await press('Scadute', 'radio');
  await press(/Scaduta/);

  await press('Apri il PDF');
  await waitFor(() =>
    expect(openBrowserAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^http.*\/invoice-files\/pdf/),
    ),
  );

  await press('Invia');
  await type('Destinatari', 'conti@bellandi.example,');
  await fireEvent(screen.getByLabelText('Destinatari'), 'submitEditing');
  expect(await screen.findByText('Fattura inviata')).toBeOnTheScreen();

  await press(/Rate dei dispositivi/);
  expect(await screen.findByText(/^Vela 12 Pro 256 GB, rata/)).toBeOnTheScreen();
});
