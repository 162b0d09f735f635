import { expect, test } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { asManager, expectText, press } from '../phone';

test("a manager reads the year's spend, exports a month and opens a cause", async () => {
  await asManager();
  await press('Spesa nel tempo');
  await press('Centri di costo', 'radio');
  await expectText('Cantieri');

  await press('Esporta per la contabilità');
  await waitFor(() =>
    expect(openBrowserAsync).toHaveBeenCalledWith(expect.stringMatching(/^http.*\/spend\/export/)),
  );

  await press(/2027\/011040/);
  await press(/^Traffico extra.*Hai speso/);
  await expectText(/^Niccolò Ferri\sDa €/);
});

test("a manager reads a saving's evidence, and sees the price before ordering", async () => {
  await asManager();
  await press(/^Puoi risparmiare/);
  await press(/^Ricarica Pro 20 è sufficiente/);
  await expectText('Inclusi');
  await press('Cambia offerta');
  await expectText('€10,99');
});
