import { test } from '@jest/globals';
import { File } from 'expo-file-system';

import { asManager, expectText, press, type } from '../phone';

test('a manager previews a spreadsheet, names a line and changes it in bulk', async () => {
  await asManager();
  await press(/Linee mobili/);

  const { buffer } = Uint8Array.from(Buffer.from('Numero;Nome\n3481000004;Ugo Blu\n3,48E+09;Eva'));
  const result = {
    name: 'primary:sim.csv',
    size: buffer.byteLength,
    arrayBuffer: async () => buffer,
  };
  File.pickFileAsync.mockResolvedValue({ result });
  await press('Importa o esporta');
  await press(/Importa assegnatari/);
  await press('Scegli un file');
  await expectText(/^Ugo Blu/);
  await expectText('sim.csv');
  await expectText(/ha perso delle cifre/);
  await press('Indietro');

  await press('Modifica più linee');
  await press(/348 100 0005/, 'checkbox');
  await press('Continua');
  await press(/Extra 10 GB/);
  await press('7 giorni', 'radio');
  await press('Conferma e ordina');
  await expectText('0 su 1');

  await press(/348 100 0005/);
  await press(/Assegnatario e centro di costo/);
  await type('Centro di costo', 'Rilievi');
  await press('Salva');
  await expectText('Tablet di cantiere · Rilievi');
});
