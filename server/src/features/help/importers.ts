import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { queryBuilderOn, type Db } from '../../db/database.ts';
import { SetupError } from '../../setup-error.ts';
import type { Importer } from '../feed/importer.ts';
import { readFaqFile, type FaqEntry } from './faq-file.ts';

/** Every server indexes the whole file in memory. */
const MAX_FILE_KB = 500;

const importFaqs: Importer = async ({ pool }, { path, bytes }, report) => {
  const { size } = await stat(path);
  if (size > MAX_FILE_KB * 1000) {
    throw new SetupError(`${path} is too large: a FAQ file holds at most ${MAX_FILE_KB} kB.`);
  }

  const source = new TextDecoder('utf-8', { fatal: true }).decode(await buffer(bytes));
  const { entries, rejections } = readFaqFile(source);
  const loaded = rejections.length === 0 ? entries.length : 0;
  const hasChanged = loaded > 0 && (await replaceFaqs(queryBuilderOn(pool), entries));
  report({ loaded, changed: hasChanged ? loaded : 0, rejections });
};

/** Says whether they differ from those before. */
async function replaceFaqs(db: Db, entries: FaqEntry[]): Promise<boolean> {
  const written = await db
    .insertInto('importedFaqs')
    .values({ entries: JSON.stringify(entries) })
    .onConflict((conflict) =>
      conflict
        .column('isOnlyRow')
        .doUpdateSet((eb) => ({
          edition: eb.ref('excluded.edition'),
          entries: eb.ref('excluded.entries'),
        }))
        .whereRef('importedFaqs.entries', '<>', 'excluded.entries'),
    )
    .returning('edition')
    .executeTakeFirst();
  return written !== undefined;
}

export const helpImporters: Record<string, Importer> = { faqs: importFaqs };
