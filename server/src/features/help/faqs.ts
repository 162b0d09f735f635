import { sql } from 'kysely';

import type { Db } from '../../db/database.ts';
import { onIndexThread } from '../../index-thread.ts';
import type * as Thread from './faqs.thread.ts';
import type { ImportedFaqs } from './faqs.thread.ts';
import type { Reader } from './matcher.ts';

const run = onIndexThread<typeof Thread>(new URL('faqs.thread.ts', import.meta.url));

let latest: ImportedFaqs | undefined;

export async function listFaqs(db: Db, reader: Reader) {
  return run('list', { imported: await importedFaqs(db), reader });
}

/** The FAQs that fit a question, and its `intent` if it greets, thanks or asks for a person. */
export async function matchFaqs(db: Db, question: string, reader: Reader) {
  return run('match', { imported: await importedFaqs(db), reader, question });
}

/** The edition is read each time, so that a running server follows an import at once. */
async function importedFaqs(db: Db) {
  const stored = db.selectFrom('importedFaqs').select('edition');
  const current = await stored.executeTakeFirst();
  if (current?.edition !== latest?.edition) {
    latest = await stored.select(sql<string>`entries::text`.as('json')).executeTakeFirst();
  }
  return latest;
}
