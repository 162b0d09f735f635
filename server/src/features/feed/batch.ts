import { setImmediate } from 'node:timers/promises';

import { toCopyText } from '../../db/copy.ts';
import { describeIssues, readableIssues } from '../../describe-issues.ts';
import type { FeedKind, LoadContext } from './kind.ts';

export const BATCH_SIZE = 50_000;

export const ONE_PER_LINE = 'write each record on one line, with no array around them';

/** A few milliseconds of work, after which requests and PostgreSQL's replies get their turn. */
const ENTRIES_PER_TURN = 250;

/** A record as it arrived, and where: billing's cursor, or the line in a file. */
export interface Entry {
  position: string | number;
  record: unknown;
  /** Why the line could not be parsed, if `record` is only its text. */
  fault?: string;
}

export interface Rejection extends Entry {
  reason: string;
}

/** Validated entries, ready for `COPY`. Each row starts with its index in `entries`. */
export interface Batch {
  entries: Entry[];
  columns: string[];
  copyText: string;
  rejections: Rejection[];
}

export async function validateBatch(context: LoadContext, kind: FeedKind, entries: Entry[]) {
  const batch: Batch = { entries, columns: [], copyText: '', rejections: [] };
  const respell = fieldRespeller(Object.keys(kind.record.shape));

  function validate({ position, record: given, fault }: Entry, ordinal: number): string {
    if (!isObject(given)) {
      const cause = Array.isArray(given) ? ONE_PER_LINE : fault;
      const reason = cause ? `not a JSON object: ${cause}` : 'not a JSON object';
      batch.rejections.push({ position, record: given, reason });
      return '';
    }
    const record = respell(given);
    const { data, error } = kind.record.safeParse(record, readableIssues);
    if (error) {
      batch.rejections.push({ position, record, reason: describeIssues(error) });
      return '';
    }
    const row: Record<string, unknown> = kind.toRow?.(data, context) ?? data;
    if (batch.columns.length === 0) batch.columns = Object.keys(row);
    return `${ordinal}\t${toCopyText(batch.columns.map((column) => row[column]))}`;
  }

  for (let first = 0; first < entries.length; first += ENTRIES_PER_TURN) {
    const some = entries.slice(first, first + ENTRIES_PER_TURN);
    batch.copyText += some.map((entry, index) => validate(entry, first + index)).join('');
    await setImmediate();
  }
  return batch;
}

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Reads `CreditCents` or `credit_cents` as `creditCents`; otherwise it would pass for absent. */
function fieldRespeller(fields: string[]) {
  const fold = (field: string) => field.toLowerCase().replace(/[\s_-]/g, '');
  const exact = new Set(fields);
  const byFolded = new Map(fields.map((field) => [fold(field), field]));

  return (record: Record<string, unknown>) => {
    if (Object.keys(record).every((key) => exact.has(key))) return record;
    const respelled = Object.entries(record).map(([key, value]) => [
      byFolded.get(fold(key)) ?? key,
      value,
    ]);
    return { ...Object.fromEntries(respelled), ...record };
  };
}
