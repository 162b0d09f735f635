import { readSheet } from 'read-excel-file/node';

import { button, expect, expectAccessible, field, openAs, test, text } from '../support/browser.ts';
import { givenFleet, name } from '../support/fleet.ts';

test("a manager names a new hire's line, and finds it by name", async ({ page, world }) => {
  const { manager, lines } = await givenFleet(world, [
    { number: '3478810001' },
    { number: '3478810002' },
  ]);
  await name(manager, lines[0], { holderName: 'Anna Neri', costCentre: 'Qualità' });
  await openAs(page, manager, '/lines');

  await text(page, '347 881 0002').click();
  await text(page, 'Holder and cost centre').click();
  await field(page, 'Holder').fill('Niccolò D’Angelo');
  await field(page, 'Cost centre').fill('qual');
  await page.getByRole('radio', { name: 'Qualità' }).click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(
    page.getByRole('button', { name: /^Holder.*Niccolò D’Angelo · Qualità/ }),
  ).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('searchbox').fill('NICCOLO');
  await expect(text(page, '347 881 0001')).toBeHidden();
  await expect(text(page, 'Niccolò D’Angelo · Qualità')).toBeVisible();
});

test('a manager previews a spreadsheet, applies it and exports a cost centre', async ({
  page,
  world,
}) => {
  const { manager } = await givenFleet(world, [{ number: '3478820001' }, { number: '3478820002' }]);
  await page.setViewportSize({ width: 1300, height: 800 });
  await openAs(page, manager, '/lines');
  await button(page, 'Import or export').click();
  await text(page, 'Import holders').click();

  const csv =
    'Nome;Cognome;Cellulare;Centro di costo\nNicolò;Rossi;347 8820001;Vendite\nEva;Neri;3478820002;Acquisti\nUgo;Blu;3,47E+09;Vendite';
  async function upload(buffer) {
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (await chooser).setFiles({ name: 'sim.csv', mimeType: 'text/csv', buffer });
  }
  await upload(Buffer.from(csv, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('CSV UTF-8');
  await upload(Buffer.from(csv));
  await expect(page.getByRole('group', { name: 'Lines to update 2' })).toBeVisible();
  await expect(text(page, 'The spreadsheet has dropped digits')).toBeVisible();
  await expectAccessible(page);
  expect((await manager.read('/cost-centres')).items).toEqual([]);

  await button(page, 'Apply the changes').click();
  await button(page, 'See the lines').click();
  await button(page, 'Filter by cost centre').click();
  await button(page, 'Vendite 1 line').click();
  await expect(text(page, 'Eva Neri')).toBeHidden();

  await button(page, 'Import or export').click();
  const downloading = page.waitForEvent('download');
  await text(page, 'Export to Excel').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('lines-2027-01-08.xlsx');
  expect((await readSheet(await download.path())).map((row) => row.slice(0, 3))).toEqual([
    ['Number', 'Holder', 'Cost centre'],
    ['3478820001', 'Nicolò Rossi', 'Vendite'],
  ]);
});
