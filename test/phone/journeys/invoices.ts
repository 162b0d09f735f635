import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { asManager, expectText, press, type } from '../phone';

test('a manager opens an overdue invoice, views its PDF, sends it and reads its rows', async () => {
  await asManager('invoices');
  await press('Scadute', 'radio');
  await press(/Scaduta/);

  await press('Apri PDF');
  await waitFor(() =>
    expect(openBrowserAsync).toHaveBeenCalledWith(
      expect.stringMatching(/^http.*\/invoice-files\/pdf/),
    ),
  );

  await press('Invia');
  await type('Destinatari', 'conti@bellandi.example,');
  await fireEvent(screen.getByLabelText('Destinatari'), 'submitEditing');
  await expectText('Fattura inviata');

  await press(/Rate dei dispositivi/);
  await expectText(/^Vela 12 Pro 256 GB, rata/);
});
