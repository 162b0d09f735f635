import type { Language } from '@telecom/contract/language';

import { describe, wordings, type InboxRow } from './describe.ts';

const SENDER = 'Area Business';
const MOST_IN_SMS = 3;
const MOST_IN_MAIL = 50;

export function composeSms(language: Language, rows: InboxRow[]): string {
  const { listed, rest } = firstOf(language, rows, MOST_IN_SMS);
  const text = [...listed.map(({ title, body }) => `${title}. ${body}`), ...rest].join('\n');
  // One character outside the SMS alphabet would more than double the number of parts.
  return `${SENDER}: ${text}`.replaceAll('\u00a0', ' ').replaceAll('’', "'");
}

export function composeMail(language: Language, rows: InboxRow[]) {
  const wording = wordings[language];
  const { listed, rest } = firstOf(language, rows, MOST_IN_MAIL);
  const paragraphs = listed.map(({ title, body }) => `${title}\n${body}`);
  return {
    subject: `${SENDER}: ${rows.length === 1 ? listed[0]?.title : wording.several(rows.length)}`,
    text: [...paragraphs, ...rest, wording.mailFooter].join('\n\n'),
    headers: { 'Auto-Submitted': 'auto-generated' },
  };
}

function firstOf(language: Language, rows: InboxRow[], most: number) {
  return {
    listed: rows.slice(0, most).map((row) => describe(language, row)),
    rest: rows.length > most ? [wordings[language].more(rows.length - most)] : [],
  };
}
