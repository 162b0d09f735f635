import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Db } from '../../db/database.ts';
import { faqEntry, readFaqFile } from './faq-file.ts';
import { createMatcher, type Matcher } from './matcher.ts';
import { readVocabulary } from './vocabulary.ts';

const bundled = (file: string) =>
  readFile(join(import.meta.dirname, '../../../data', file), 'utf8');

export async function loadMatcher(db: Db): Promise<Matcher> {
  const imported = await db.selectFrom('importedFaqs').select('entries').executeTakeFirst();
  const entries = imported
    ? faqEntry.array().parse(imported.entries)
    : readFaqFile(await bundled('faqs.yaml')).entries;
  return createMatcher(entries, readVocabulary(await bundled('faqs-vocabulary.yaml')));
}
