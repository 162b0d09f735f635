import { expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { press, signIn } from './app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test("a manager reads the year's spend, exports a month and opens a cause", async () => {
  await signIn('giulia@bellandi.example');
  await press('Spesa nel tempo');
  await press('Centri di costo', 'radio');
  expect(await screen.findByText('Cantieri')).toBeOnTheScreen();

  await press('Esporta per la contabilità');
  await waitFor(() =>
    expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringMatching(/^http.*\/spend\/export/)),
  );

  await press(/2027\/011040/);
  await press(/^Traffico extra.*Hai speso/);
  expect(await screen.findByText('Niccolò Ferri')).toBeOnTheScreen();
});

test("a manager reads a saving's evidence, and sees the price before ordering", async () => {
  await signIn('giulia@bellandi.example');
  await press(/^Puoi risparmiare/);
  await press(/^Basta Ricarica Pro 20/);
  expect(await screen.findByText('Inclusi')).toBeOnTheScreen();
  await press('Cambia offerta');
  expect(await screen.findByText('€10,99')).toBeOnTheScreen();
});
