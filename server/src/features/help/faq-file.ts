import { faqCategories, faqScreens } from '@telecom/contract/features/help/rules';
import { customers } from '@telecom/contract/route';
import { text } from '@telecom/contract/schema';
import { isSeq, LineCounter, parseDocument, type Document, type ParsedNode } from 'yaml';
import { z } from 'zod';

import { describeIssues, readableIssues } from '../../describe-issues.ts';
import type { ImportStep } from '../feed/importer.ts';

/** What the assistant can look up, or do, in place of the written answer. */
const accountFacts = [
  'credit',
  'dataLeft',
  'renewal',
  'lastTopUp',
  'countryPrices',
  'unpaidInvoices',
  'fixedLineRequest',
  'person',
] as const;

const words = (maxLength: number) => text(maxLength).trim().min(1, 'is empty');

const wording = z.strictObject({
  question: words(200),
  answer: words(1000),
  phrasings: z.array(words(200)).max(100).default([]),
});

export const faqEntry = z.strictObject({
  id: words(64),
  category: z.enum(faqCategories),
  roles: z
    .array(z.enum(customers))
    .min(1)
    .default([...customers]),
  screen: z.enum(faqScreens).nullable().default(null),
  fact: z.enum(accountFacts).nullable().default(null),
  it: wording,
  en: wording,
});
export type FaqEntry = z.output<typeof faqEntry>;

/** Reads a YAML list of FAQs, and names the line of each one that cannot be used. */
export function readFaqFile(source: string) {
  const lineCounter = new LineCounter();
  const document = parseDocument(source, { lineCounter, prettyErrors: false });
  const entries = new Map<string, FaqEntry>();
  const rejections: ImportStep['rejections'] = [];
  const reject = (offset: number, reason: string) =>
    rejections.push({ position: Math.max(lineCounter.linePos(offset).line, 1), reason });

  // Later syntax errors are mostly echoes of the first.
  const [syntaxError] = document.errors;
  if (syntaxError) {
    reject(syntaxError.pos[0], `not valid YAML: ${syntaxError.message}`);
  } else if (!isSeq(document.contents) || document.contents.items.length === 0) {
    reject(0, 'the file must be a YAML or JSON list of at least one FAQ');
  } else {
    for (const node of document.contents.items) {
      const entry = readEntry(node, document);
      if (typeof entry === 'string') reject(node.range[0], entry);
      else if (entries.has(entry.id)) reject(node.range[0], 'id: is used by an earlier FAQ');
      else entries.set(entry.id, entry);
    }
  }
  return { entries: [...entries.values()], rejections };
}

/** Gives the FAQ, or the reason why it cannot be used. */
function readEntry(node: ParsedNode, document: Document): FaqEntry | string {
  try {
    const { data, error } = faqEntry.safeParse(node.toJS(document), readableIssues);
    return error ? describeIssues(error) : data;
  } catch (error) {
    // The parser finds a wrong alias only here.
    if (!(error instanceof ReferenceError)) throw error;
    return `not valid YAML: ${error.message}. Quote any text that starts with *`;
  }
}
