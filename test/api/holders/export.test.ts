import * as fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import { readSheet } from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { bodyOf, refusal } from '../../support/client.ts';
import { givenFleet, importFile, name } from '../../support/fleet.ts';
import { aSim } from '../../support/records.ts';

const world = await worldForFile();

async function linkFor(manager, filter = {}, language = 'it') {
  const { url } = bodyOf(
    await manager.post('/holders/export', filter, { 'accept-language': language }),
  );
  return url.replace('/api', '');
}

test('an ICCID, a number with a leading zero and a formula are three text cells', async () => {
  const { manager, lines } = await givenFleet(world, [{ number: '0212345678', kind: 'fixed' }, {}]);
  await world.given.feed('sims', aSim(lines[0], { iccid: '8939100012345678901' }));
  await name(manager, lines[0], { holderName: '=1+1' });

  const file = await world.api.read(await linkFor(manager, { kind: 'fixed' }));
  expect(await readSheet(file)).toEqual([
    [
      'Numero',
      'Assegnatario',
      'Centro di costo',
      'Tipo',
      'Stato',
      'Offerta',
      'ICCID',
      'Codice linea',
    ],
    ['0212345678', '=1+1', null, 'Fissa', 'Attiva', 'Prova 10', '8939100012345678901', lines[0].id],
  ]);
  expect(strFromU8(unzipSync(file)['xl/worksheets/sheet1.xml'])).not.toContain('<f>');
});

test('an export imports back unchanged, whatever the names', async () => {
  const { manager, lines } = await givenFleet(world, [
    { number: '3931234567', status: 'ceased' },
    { number: '3931234567' },
    { number: '800123456', kind: 'fixed' },
  ]);
  const label = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 10 }),
    fc.string({
      unit: fc.constantFrom('"', ';', ',', "'", '=', '<b>', '&amp;', '_x0041_', '007', '\n'),
    }),
  );
  const holder = fc.record({ holderName: label, costCentre: label });

  await fc.assert(
    fc.asyncProperty(
      holder,
      holder,
      fc.constantFrom('it', 'en'),
      async (old, current, language) => {
        bodyOf(await name(manager, lines[0], old));
        bodyOf(await name(manager, lines[1], current));
        const file = await world.api.read(await linkFor(manager, {}, language));
        expect(bodyOf(await importFile(manager, file)).counts).toEqual({
          changed: 0,
          unchanged: 3,
          unusable: 0,
        });
      },
    ),
    { numRuns: 25 },
  );
});

test('a link holds no token, cannot be altered, and lasts a minute', async () => {
  const { manager, lines } = await givenFleet(world, [{}]);
  const other = await world.given.company();
  const link = await linkFor(manager, { q: 'nobody & co' });

  expect(link).not.toContain(manager.token);
  expect(await readSheet(await world.api.read(link))).toHaveLength(1);
  expect(await world.api.get(link.replace(lines[0].companyId, other.id))).toMatchObject(
    refusal(404, 'notFound'),
  );
  await world.clock.moveTo('2027-01-08T10:05:00Z');
  expect(await world.api.get(link)).toMatchObject(refusal(410, 'linkExpired'));
});
