import { costCentreOn } from '@telecom/server/features/holders/holder-of';
import { expect, test } from 'vitest';

import { worldForFile } from '../../support/api-world.ts';
import { bodyOf, refusal } from '../../support/client.ts';
import { givenFleet, importFile, name } from '../../support/fleet.ts';
import { readAllPages } from '../../support/pages.ts';
import { aSim } from '../../support/records.ts';

const world = await worldForFile();
const { given } = world;

const idsOf = async (manager, query) =>
  (await readAllPages(manager, '/lines', query)).map(({ id }) => id);

test('a line is found by its holder, cost centre or ICCID, whatever the accents and case', async () => {
  const fleet = [1, 2, 3].map((last) => ({ number: `347000001${last}` }));
  const { manager, lines } = await givenFleet(world, fleet);
  const [first, second, unnamed] = lines.map(({ id }) => id);
  await name(manager, lines[0], { holderName: ' Niccolò  D’Angelo ', costCentre: 'Qualità' });
  await name(manager, lines[1], { holderName: 'Éva Bianchi', costCentre: 'acquisti' });
  await given.feed('sims', aSim(lines[0], { iccid: '8939100012345678901' }));

  for (const q of ['NICCOLO', "d'angelo niccolò", 'qualita', '8939 1000 1234 5678 901', '678901']) {
    expect(await idsOf(manager, { q }), q).toEqual([first]);
  }
  expect(await idsOf(manager, { q: '893' })).toEqual([]);
  expect(await idsOf(manager, { costCentre: 'acquisti' })).toEqual([second]);
  expect(await idsOf(manager, { sort: 'holder', limit: 1 })).toEqual([second, first, unnamed]);
  expect(await readAllPages(manager, '/cost-centres', { limit: 1 })).toEqual([
    { name: 'acquisti', lines: 1 },
    { name: 'Qualità', lines: 1 },
  ]);

  await given.feed('sims', aSim(lines[0], { iccid: '8939100099999999999' }));
  expect(await idsOf(manager, { q: '678901' })).toEqual([]);
});

test('the feed leaves a holder alone, and a line does not take it to another company', async () => {
  const {
    manager,
    lines: [line],
  } = await givenFleet(world, [{}]);
  await name(manager, line, { holderName: 'Anna Neri', costCentre: 'Vendite' });
  await given.feed('lines', { ...line, status: 'suspended' });
  await name(manager, line, { holderName: '' });
  expect(await manager.read(`/lines/${line.id}`)).toMatchObject({
    holderName: null,
    costCentre: 'Vendite',
  });

  const buyer = await givenFleet(world, [{}]);
  await given.feed('lines', { ...line, companyId: buyer.lines[0].companyId });
  expect(await buyer.manager.read(`/lines/${line.id}`)).toMatchObject({ costCentre: null });
  expect(await idsOf(buyer.manager, { q: 'vendite' })).toEqual([]);
});

test('edits and the feed can meet on one line', async () => {
  const {
    manager,
    lines: [line],
  } = await givenFleet(world, [{}]);
  await name(manager, line, { holderName: 'Ugo' });
  const edits = Array.from({ length: 8 }, (_, index) =>
    name(manager, line, index % 2 ? { holderName: 'Anna' } : { costCentre: 'Vendite' }).then(
      bodyOf,
    ),
  );
  await Promise.all([...edits, given.feed('lines', { ...line, status: 'suspended' })]);
  expect(await idsOf(manager, { q: 'anna vendite', status: 'suspended' })).toEqual([line.id]);
});

test('unreadable or overlong text is refused', async () => {
  const { manager, lines } = await givenFleet(world, [{}]);
  for (const holderName of ['a\u0007b', 'Niccol\ufffd', 'x'.repeat(101)]) {
    expect(await name(manager, lines[0], { holderName })).toMatchObject(
      refusal(400, 'invalidInput'),
    );
  }
});

test('a first cost centre covers the past, and a move leaves the past as it was', async () => {
  const {
    manager,
    lines: [line],
  } = await givenFleet(world, [{}]);
  async function centreOn(day) {
    const query = world.db.selectNoFrom(costCentreOn(line.id, day, line.companyId).as('centre'));
    return (await query.executeTakeFirstOrThrow()).centre;
  }

  await name(manager, line, { holderName: 'Anna Neri' });
  await world.clock.moveTo('2027-01-10T10:00:00Z');
  await name(manager, line, { costCentre: 'Vendite' });
  await name(manager, line, { costCentre: 'Direzoine' });
  await name(manager, line, { costCentre: 'Direzione' });
  await world.clock.moveTo('2027-01-31T23:30:00Z');
  await name(manager, line, { costCentre: 'Acquisti' });
  await world.clock.moveTo('2027-02-03T10:00:00Z');
  await name(manager, line, { costCentre: null });

  const days = ['2026-06-30', '2027-01-31', '2027-02-01', '2027-02-03'];
  expect(await Promise.all(days.map(centreOn))).toEqual(['Vendite', 'Direzione', 'Acquisti', null]);
});

test('Activity records an edit and an import, but not one that changes nothing', async () => {
  const {
    manager,
    lines: [line],
  } = await givenFleet(world, [{}]);
  const file = `Numero;Nome\n${line.number};Ugo`;
  for (const holderName of ['Anna', 'Anna']) await name(manager, line, { holderName });
  for (const query of ['?dryRun=true', '', '']) await importFile(manager, file, query);

  const { items } = await manager.read('/activity');
  expect(items.map(({ action }) => action)).toEqual(['importHolders', 'editHolder']);
});
