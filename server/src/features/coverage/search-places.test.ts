import { expect, test } from 'vitest';

import { readPlaces } from './geography.ts';
import { searchPlaces } from './search-places.ts';

const label = (place) => place && `${place.name} (${place.province})`;

test.each([
  ['forli', 'Forlì (FC)'],
  ["FORLI'", 'Forlì (FC)'],
  ['Forlì', 'Forlì (FC)'],
  ['sant’agata de goti', "Sant'Agata de' Goti (BN)"],
  ['S. Donato Milanese', 'San Donato Milanese (MI)'],
  ['s. margherita ligure', 'Santa Margherita Ligure (GE)'],
  ['reggio calabria', 'Reggio di Calabria (RC)'],
  ['laquila', "L'Aquila (AQ)"],
  ['Bozen', 'Bolzano (BZ)'],
  ['Milan', 'Milano (MI)'],
  ['Venedig', 'Venezia (VE)'],
  ['Florence', 'Firenze (FI)'],
  ['Bolgna', 'Bologna (BO)'],
  ['Mialno', 'Milano (MI)'],
  ['tor', 'Torino (TO)'],
  ['Mestre', 'Mestre (VE)'],
  ['Castro, Bergamo', 'Castro (BG)'],
  ['Piazza Armerina', 'Piazza Armerina (EN)'],
  ['Via Roma 12, 20121 Milano (MI)', 'Milano (MI)'],
  ['via reggio emilia roma', 'Roma (RM)'],
  ['c.so Como 10 Milano', 'Milano (MI)'],
  ['Piazza San Marco 1, Venezia, Italia', 'Venezia (VE)'],
  ['Via Trento 1/a, scala B, interno 4, Pisa', 'Pisa (PI)'],
  ['Via Dante 4, Sesto San Giovanni, Milano', 'Sesto San Giovanni (MI)'],
  ['Via Roma 12', undefined],
  ['zzzzqq', undefined],
  ['', undefined],
])('"%s" finds %s first', (typed, expected) => {
  expect(label(searchPlaces(typed)[0])).toBe(expected);
});

test('namesakes each have their own province and position', () => {
  expect(searchPlaces('Castro').slice(0, 2)).toMatchObject([
    { name: 'Castro', province: 'LE', lat: expect.closeTo(40, 1) },
    { name: 'Castro', province: 'BG', lat: expect.closeTo(45.8, 1) },
  ]);
});

test('each of the 7,896 comuni is the first result for its own name and province', () => {
  const comuni = readPlaces().filter(({ kind }) => kind === 'comune');
  expect(comuni).toHaveLength(7896);
  const isFirst = (comune) =>
    label(searchPlaces(`${comune.name} ${comune.province}`)[0]) === label(comune);
  expect(comuni.filter((comune) => !isFirst(comune))).toEqual([]);
});
