import { test } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { asManager, expectText, press } from '../phone';

test("a manager opens each of the company's screens", async () => {
  await asManager();
  await expectText('99000110480');

  await press(/Fibra per la seconda sede/);
  await expectText('Promozione');
  await expectText(/Installazione e modem sono inclusi/);
  await press('Indietro');

  await press(/Richieste aperte/);
  await press(/Via dei Cantieri 14/);
  await expectText('Visita del tecnico');
  await press('Indietro');
  await press('Indietro');

  await press('Dispositivi');
  await expectText('Rate: 9 su 24, 15 da pagare');
  await press('Indietro');

  await press(/Linee mobili/);
  await screen.findByLabelText('Cerca per nome, numero o ICCID');
  await press(/348 100 0002/);
  await expectText('Vela 12 Pro 256 GB');
});
