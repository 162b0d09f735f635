import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { importWhole } from '../../../dev/import-file.ts';
import { worldForFile } from '../../support/api-world.ts';
import { refusal } from '../../support/client.ts';
import { runImport } from '../../support/commands.ts';
import { dumpDatabase } from '../../support/dump.ts';
import { importText } from '../../support/planning.ts';

const world = await worldForFile();
const employee = await world.given.employee();

const HEADINGS = 'lat,lng,tech,quality\n';
const milan = `${HEADINGS}45.464,9.19,2G,excellent\n45.464,9.19,4G,good\n45.473,9.19,5G,low\n`;
const rome = `${HEADINGS}41.89,12.51,5G,good\n`;

const importGrid = (text) => importText(world, 'coverage', text);
const at = (lat, lng) => employee.get(`/coverage?lat=${lat}&lng=${lng}`);
const qualitiesAt = async (lat, lng) => (await at(lat, lng)).body.map(({ quality }) => quality);
const outside = refusal(404, 'outsideCoverageData');

test('a point has the qualities of its nearest cell, and one outside the grid says so', async () => {
  expect(await at(45.464, 9.19)).toMatchObject(outside);
  expect(await runImport(world, 'coverage', milan)).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining('coverage: 3 loaded, 0 rejected'),
  });

  expect((await at(45.467, 9.195)).body).toEqual([
    { tech: '2G', quality: 'excellent' },
    { tech: '4G', quality: 'good' },
    { tech: '5G', quality: 'none' },
  ]);
  expect(await qualitiesAt(45.47, 9.19)).toEqual(['none', 'none', 'low']);
  for (const point of [
    [45.464, 9.21],
    [48.85, 2.35],
    [90, 180],
    [-90, -180],
  ]) {
    expect(await at(...point)).toMatchObject(outside);
  }
  for (const lat of ['', 'north', 91]) {
    expect(await at(lat, 9)).toMatchObject(refusal(400, 'invalidInput'));
  }
});

test('every cell reads back and no gap opens between cells, at any size and in any order', async () => {
  const quality = fc.constantFrom('none', 'low', 'good', 'excellent');
  const indexes = [...Array(9).keys()];
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 100, max: 20_000 }),
      fc.array(quality, { minLength: 9, maxLength: 9 }),
      fc.shuffledSubarray(indexes, { minLength: 9 }),
      fc.integer({ min: 0, max: 20 }),
      async (metres, qualities, order, tenths) => {
        // Four tiles meet at 40.98° N, 11.25° E from zoom 5 on.
        const point = (row, column) => [
          (40.9799 + ((row - tenths / 10) * metres) / 111_200).toFixed(6),
          (11.25 + ((column - tenths / 10) * metres) / 84_000).toFixed(6),
        ];
        const centre = (index) => point(Math.floor(index / 3), index % 3);
        const rows = order.map((index) => [...centre(index), '4G', qualities[index], metres]);
        await importGrid(`lat,lng,tech,quality,cellMetres\n${rows.join('\n')}`);

        const found = await Promise.all(indexes.map((index) => qualitiesAt(...centre(index))));
        expect(found).toEqual(qualities.map((each) => ['none', each, 'none']));
        expect((await at(...point(0.5, 1.5))).status).toBe(200);
      },
    ),
    { numRuns: 12 },
  );
});

test('a file from an Italian spreadsheet gives the same grid', async () => {
  await importGrid(milan);
  const italian = [
    'Copertura, gennaio 2027;;;',
    '',
    'Tecnologia;LATITUDINE;Longitudine;Qualità',
    '5g;45,473;9,19;LOW',
    '4G;45,464;9,190;Buona',
    ';;;',
    '2g;45,464;9,19;Excellent',
  ];
  expect(await importGrid(italian.join('\r\n'))).toEqual({ loaded: 3, changed: 0, rejections: [] });
});

test.each([
  ['swapped coordinates', '12.51,41.89,4G,good', 3, 'lat: must be a number from 35 to 48'],
  ['an unknown technology', '41.89,12.51,3G,good', 3, 'tech: must be one of 2G, 4G, 5G'],
  ['decimal commas between commas', '41,89,12,51,4G,good', 3, 'has more cells than'],
  ['two answers for one cell', '41.89,12.51,5G,low', 2, 'same 1000 m cell says otherwise'],
])('a file with %s leaves the old grid in place', async (_, row, position, reason) => {
  await importGrid(milan);
  expect(await importGrid(rome + row)).toEqual({
    loaded: 0,
    changed: 0,
    rejections: [{ position, reason: expect.stringContaining(reason) }],
  });
  expect(await qualitiesAt(45.464, 9.19)).toEqual(['excellent', 'good', 'none']);
  expect(await at(41.89, 12.51)).toMatchObject(outside);
});

test('an empty file is refused, and checking a wrong one stops early', async () => {
  expect(await runImport(world, 'coverage', HEADINGS)).toMatchObject({
    exitCode: 1,
    output: expect.stringMatching(/no rows below its headings.\n$/),
  });
  expect((await importGrid(HEADINGS + '0,0,4G,good\n'.repeat(500))).rejections).toHaveLength(100);
});

test('the old grid answers until the new one is whole', async () => {
  await importGrid(milan);
  async function* slowFile() {
    yield Buffer.from(rome + '41.89,12.51,4G,good\n'.repeat(25_000));
    expect((await at(45.464, 9.19)).status).toBe(200);
    yield Buffer.from('41.89,12.51,2G,low\n');
  }
  await importWhole(world.context, 'coverage', slowFile());
  expect(await at(45.464, 9.19)).toMatchObject(outside);
  expect(await qualitiesAt(41.89, 12.51)).toEqual(['low', 'good', 'good']);
});

test('a tile may be cached for as long as its address names the current grid', async () => {
  await importGrid(milan);
  const { grid } = await employee.read('/coverage/grid');
  const path = `/coverage/tiles/${grid.version}/4G/light/4/8/5`;
  const before = await world.api.get(path);
  expect(before.headers.get('content-type')).toBe('image/png');
  expect(before.headers.get('cache-control')).toContain('immutable');

  await importGrid(rome);
  const after = await world.api.get(path);
  expect(after.headers.get('cache-control')).toBe('no-store');
  expect(after.body).not.toEqual(before.body);
});

test('the base map names small places only up close', async () => {
  const names = async (tile) => String(await world.api.read(`/coverage/base-tiles/${tile}`));
  expect(await names('5/16/11')).toMatch(/Lombardia.*Milano/s);
  expect(await names('5/16/11')).not.toContain('Segrate');
  expect(await names('10/538/366')).toContain('Segrate');
});

test('a search and a position reach no log and no table', async () => {
  expect(await employee.read('/coverage/search?q=Misiliscemi')).toEqual([
    { name: 'Misiliscemi', province: 'TP', lat: 37.94166, lng: 12.50948 },
  ]);
  await at(41.891234, 12.51);
  const { place } = await employee.read('/coverage/nearest-place?lat=41.891234&lng=12.51');
  expect(place.name).toBe('Roma');
  expect(world.logs.join() + (await dumpDatabase(world))).not.toMatch(/Misiliscemi|41\.891234/);
});
