import { findCountryIn, searchCountries } from '@telecom/contract/features/abroad/matching';
import { beforeEach, expect, test } from 'vitest';

import { demoAbroad } from '../../../dev/demo/abroad.ts';
import { worldForFile } from '../../support/api-world.ts';
import { runImport } from '../../support/commands.ts';
import { importText } from '../../support/planning.ts';

const world = await worldForFile();
const employee = await world.given.employee();
const read = async () => (await employee.read('/roaming')).countries;

await demoAbroad.setUp(world);
const everywhere = await read();

const ZONES = 'zone,nameEn,included,callOut,callIn,sms,dataGb\n';
const COUNTRIES = 'iso2,zone,operators,services\n';
const zones = `${ZONES}UE,EU,yes,0.02,0,0.01,1\nMondo,,no,0.5,0.25,0.20,1024.50\n`;
const countries = `${COUNTRIES}CH,Mondo,Swisscom|Salt,voice|sms|data|5G\nUA,Mondo,Kyivstar,voice\n`;

beforeEach(async () => {
  await world.db.deleteFrom('roamingCountries').execute();
  await importText(world, 'roamingZones', zones);
  await importText(world, 'roamingCountries', countries);
});

test('one reply holds each country with its names, partners, services and prices', async () => {
  expect((await read())[0]).toEqual({
    iso2: 'CH',
    name: { it: 'Svizzera', en: 'Switzerland' },
    otherNames: expect.arrayContaining(['Lugano']),
    operators: ['Swisscom', 'Salt'],
    services: ['voice', 'sms', 'data', '5G'],
    zone: {
      name: { it: 'Mondo', en: 'Mondo' },
      isIncluded: false,
      callOutCents: 50,
      callInCents: 25,
      smsCents: 20,
      dataGbCents: 102_450,
    },
  });
});

test('the import command moves a country to another zone, and drops those left out', async () => {
  const moved = `${COUNTRIES}UA,UE,Kyivstar,voice\n`;
  expect(await runImport(world, 'roamingCountries', moved)).toMatchObject({
    exitCode: 0,
    output: expect.stringContaining('roamingCountries: 1 loaded, 0 rejected, 1 changed'),
  });
  expect(await read()).toMatchObject([{ iso2: 'UA', zone: { isIncluded: true } }]);
});

test('files from an Italian spreadsheet give the same result', async () => {
  const files = {
    roamingZones: [
      '\ufeffListino 2027, IVA esclusa;;',
      ';;',
      'ZONA;Nome inglese;Inclusa;Chiamate effettuate;Chiamate ricevute;SMS;Dati (GB);Note',
      'UE;EU;SÌ;0,02;0,00;0,01;€ 1,00;',
      'Mondo;;No;0,50 €;0,25;0,2;1.024,50;"vedi; sotto"',
    ],
    roamingCountries: [
      'Servizi;Operatori;Zona;ISO2',
      'Voce, SMS, Dati, 5g;"Swisscom; Salt";MONDO;ch',
      '',
      'VOCE; Kyivstar ;mondo;Ua',
    ],
  };
  for (const [kind, lines] of Object.entries(files)) {
    const step = await importText(world, kind, lines.join('\r\n'));
    expect(step).toEqual({ loaded: 2, changed: 0, rejections: [] });
  }
});

test.each([
  ['roamingZones', `${zones}Navi,,no,1,1,1,1.234`, 'dataGb: must be euros with at most two'],
  ['roamingZones', `${zones}Navi,,no,0,50,1,1,1`, 'has more cells than there are headings'],
  ['roamingZones', `${zones}MONDO,,no,1,1,1,1`, 'zone: is already on line 3'],
  ['roamingCountries', `${countries}UK,Mondo,EE,voice`, 'iso2: must be a country code'],
  ['roamingCountries', `${countries}GB,Luna,EE,voice`, 'zone: is not among the known zones'],
  ['roamingCountries', `${countries}GB,Mondo,EE,fax`, 'must be one of voice, sms, data, 5G'],
  ['roamingCountries', `${countries}GB,Mondo,,voice`, 'operators: is missing'],
])('one bad row of %s leaves everything as it was (%#)', async (kind, file, reason) => {
  const before = await read();
  const edited = file.replace('0.25', '0.99').replace('Salt', 'Sunrise');
  expect(await importText(world, kind, edited)).toEqual({
    loaded: 0,
    changed: 0,
    rejections: [{ position: 4, reason: expect.stringContaining(reason) }],
  });
  expect(await read()).toEqual(before);
});

test('a zone that countries are in cannot be dropped', async () => {
  await expect(importText(world, 'roamingZones', `${ZONES}UE,,yes,0,0,0,0`)).rejects.toThrow(
    'Countries are still in the zone "Mondo"',
  );
  expect(await read()).toHaveLength(2);
});

test.each([
  ['svizz', 'CH'],
  ['SWITZERLAND', 'CH'],
  ['inghil', 'GB'],
  ['uk', 'GB'],
  ['olanda', 'NL'],
  ['U.S.A.', 'US'],
  ["costa d'avorio", 'CI'],
  ['peru', 'PE'],
  ['zelanda', 'NZ'],
  ['irlanda', 'IE'],
])('a search for %s finds %s first', (typed, iso2) => {
  expect(searchCountries(everywhere, typed, 'it')[0].iso2).toBe(iso2);
});

test.each([
  ['Quanto spendo a telefonare dall’Olanda?', 'NL'],
  ['vado in irlanda del nord', 'GB'],
  ['Is Papua New Guinea included?', 'PG'],
  ['quanto costa negli usa', 'US'],
  ['come si usa il roaming', undefined],
  ['sono in riunione', undefined],
  ['tell us the prices', undefined],
])('the sentence "%s" names %s', (sentence, iso2) => {
  expect(findCountryIn(everywhere, sentence)?.iso2).toBe(iso2);
});
