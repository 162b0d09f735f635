import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { faqEntry, readFaqFile } from './faq-file.ts';
import { createMatcher, type Matcher, type Reader } from './matcher.ts';
import { readVocabulary } from './vocabulary.ts';

export interface ImportedFaqs {
  edition: string;
  /** As text, which passes between threads without being parsed. */
  json: string;
}

interface Asking {
  /** Without them, the bundled FAQs answer. */
  imported: ImportedFaqs | undefined;
  reader: Reader;
}

const bundled = (file: string) =>
  readFileSync(join(import.meta.dirname, '../../../data', file), 'utf8');

const vocabulary = readVocabulary(bundled('faqs-vocabulary.yaml'));

let latest: { edition: string | undefined; matcher: Matcher } | undefined;

export function list({ imported, reader }: Asking) {
  return matcherFor(imported).list(reader);
}

export function match({ imported, reader, question }: Asking & { question: string }) {
  const matcher = matcherFor(imported);
  return { intent: matcher.intentOf(question), ...matcher.match(question, reader) };
}

function matcherFor(imported: ImportedFaqs | undefined): Matcher {
  if (latest && latest.edition === imported?.edition) return latest.matcher;

  const entries = imported
    ? faqEntry.array().parse(JSON.parse(imported.json))
    : readFaqFile(bundled('faqs.yaml')).entries;
  latest = { edition: imported?.edition, matcher: createMatcher(entries, vocabulary) };
  return latest.matcher;
}
