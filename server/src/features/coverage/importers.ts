import {
  italyBounds,
  type Quality,
  type Technology,
} from '@telecom/contract/features/coverage/rules';
import { z } from 'zod';

import { decimalBetween, wordFor } from '../feed/cells.ts';
import type { Importer } from '../feed/importer.ts';
import { planningImporter, type Replacing } from '../feed/planning-file.ts';
import { drawTiles } from './draw-tiles.ts';
import { startStaging, type Staging } from './staging.ts';

const DEFAULT_CELL_METRES = 1000;

const gridRecord = z.object({
  lat: decimalBetween(italyBounds.south, italyBounds.north),
  lng: decimalBetween(italyBounds.west, italyBounds.east),
  tech: wordFor<Technology>({ '2G': ['GSM'], '4G': ['LTE'], '5G': ['NR'] }),
  quality: wordFor<Quality>({
    none: ['assente', 'nessuna'],
    low: ['scarsa', 'bassa'],
    good: ['buona'],
    excellent: ['ottima', 'eccellente'],
  }),
  cellMetres: decimalBetween(100, 20_000).transform(Math.round).optional(),
});

const coverage = planningImporter({
  subject: 'coverage',
  record: gridRecord,
  aliases: {
    lat: ['latitude', 'latitudine'],
    lng: ['lon', 'long', 'longitude', 'longitudine'],
    tech: ['technology', 'tecnologia'],
    quality: ['qualità'],
    cellMetres: ['cellMeters', 'metri cella'],
  },
  async replace(replacing) {
    const { tx } = replacing;
    const staging = await stageAll(replacing);
    const before = await tx.deleteFrom('coverageGrid').returning('version').executeTakeFirst();
    await tx.deleteFrom('coverageTiles').execute();
    const version = await drawTiles(replacing, staging);
    await tx
      .insertInto('coverageGrid')
      .values({ ...staging.grid, version })
      .execute();
    return version !== before?.version;
  },
});

export const coverageImporters: Record<string, Importer> = { coverage };

/** The first row states the size of every cell. */
async function stageAll({ tx, batches, reject }: Replacing<z.output<typeof gridRecord>>) {
  let staging: Staging | undefined;
  for await (const rows of batches) {
    staging ??= await startStaging(tx, rows[0]?.record.cellMetres ?? DEFAULT_CELL_METRES);
    const { cellMetres } = staging.grid;
    for (const { position, record } of rows) {
      if ((record.cellMetres ?? cellMetres) === cellMetres) continue;
      reject(position, `cellMetres: must be empty or ${cellMetres}, as the first row makes it`);
    }
    await staging.add(rows);
  }
  // A file with no rows has thrown by now.
  return staging!;
}
