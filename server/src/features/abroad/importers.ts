import { isDeepStrictEqual } from 'node:util';

import type { RoamingService } from '@telecom/contract/features/abroad/rules';
import { spellingKey } from '@telecom/contract/spelling';
import { z } from 'zod';

import type { Tx } from '../../db/database.ts';
import type { AbroadTables } from '../../db/tables/abroad.ts';
import { SetupError } from '../../setup-error.ts';
import { euros, listOf, wordFor, yesOrNo } from '../feed/cells.ts';
import { name } from '../feed/fields.ts';
import type { Importer } from '../feed/importer.ts';
import { planningImporter, type PlanningRow, type Replacing } from '../feed/planning-file.ts';
import { isCountryCode } from './country-names.ts';

const MOST_ROWS = 1000;

const roamingZones = planningImporter({
  subject: 'roaming',
  record: z.object({
    zone: name,
    nameEn: name.optional(),
    included: yesOrNo,
    callOut: euros,
    callIn: euros,
    sms: euros,
    dataGb: euros,
  }),
  aliases: {
    zone: ['zona'],
    nameEn: ['nome inglese'],
    included: ['inclusa'],
    callOut: ['chiamate effettuate'],
    callIn: ['chiamate ricevute'],
    dataGb: ['dati GB'],
  },
  async replace(replacing) {
    const rows = await readUnique(replacing, 'zone');
    const zones = rows.map(({ record }) => ({
      id: spellingKey(record.zone),
      nameIt: record.zone,
      nameEn: record.nameEn ?? record.zone,
      isIncluded: record.included,
      callOutCents: record.callOut,
      callInCents: record.callIn,
      smsCents: record.sms,
      dataGbCents: record.dataGb,
    }));
    await requireZonesInUse(replacing.tx, zones);
    return replaceTable(replacing.tx, 'roamingZones', zones);
  },
});

const roamingCountries = planningImporter({
  subject: 'roaming',
  record: z.object({
    iso2: z.string().toUpperCase().refine(isCountryCode, 'must be a country code, such as CH'),
    zone: name,
    operators: listOf(name),
    services: listOf(
      wordFor<RoamingService>({ voice: ['voce'], sms: [], data: ['dati'], '5G': [] }),
    ),
  }),
  aliases: { iso2: ['codice'], zone: ['zona'], operators: ['operatori'], services: ['servizi'] },
  async replace(replacing) {
    const { tx, reject } = replacing;
    const rows = await readUnique(replacing, 'iso2');
    const zones = await tx.selectFrom('roamingZones').select('id').execute();

    const countries = rows.map(({ position, record: { zone, ...country } }) => {
      const zoneId = spellingKey(zone);
      if (!zones.some(({ id }) => id === zoneId)) {
        reject(position, 'zone: is not among the known zones; import roamingZones first');
      }
      return { ...country, zoneId };
    });
    return replaceTable(tx, 'roamingCountries', countries);
  },
});

export const abroadImporters: Record<string, Importer> = { roamingZones, roamingCountries };

async function readUnique<Key extends string, Row extends Record<Key, string>>(
  { batches, reject }: Replacing<Row>,
  key: Key,
) {
  const rows = new Map<string, PlanningRow<Row>>();
  for await (const batch of batches) {
    for (const row of batch) {
      const id = spellingKey(row.record[key]);
      const earlier = rows.get(id);
      if (earlier) reject(row.position, `${key}: is already on line ${earlier.position}`);
      else rows.set(id, row);
    }
    if (rows.size > MOST_ROWS) throw new SetupError(`The file may have at most ${MOST_ROWS} rows.`);
  }
  return [...rows.values()];
}

async function requireZonesInUse(tx: Tx, zones: { id: string }[]): Promise<void> {
  const ids = zones.map(({ id }) => id);
  const missing = await tx
    .selectFrom('roamingZones')
    .where('id', 'not in', ids)
    .where('id', 'in', tx.selectFrom('roamingCountries').select('zoneId'))
    .select('nameIt')
    .executeTakeFirst();
  if (!missing) return;
  throw new SetupError(
    `Countries are still in the zone "${missing.nameIt}": keep it in this file until a roamingCountries file has moved them.`,
  );
}

/** Says whether the table now differs. */
async function replaceTable(
  tx: Tx,
  table: keyof AbroadTables,
  rows: AbroadTables[keyof AbroadTables][],
): Promise<boolean> {
  const before = await tx.deleteFrom(table).returningAll().execute();
  await tx.insertInto(table).values(rows).execute();
  return !isDeepStrictEqual(new Set(before), new Set(rows));
}
