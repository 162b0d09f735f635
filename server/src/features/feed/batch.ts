import { toCopyText } from '../../db/copy.ts';
import { describeIssues, plainWords } from '../../describe-issues.ts';
import type { FeedKind, LoadContext } from './kind.ts';

export const BATCH_SIZE = 50_000;

/** A record as it arrived, and where: billing's cursor, or the line in a file. */
export interface Entry {
  position: string | number;
  record: unknown;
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

export function validateBatch(context: LoadContext, kind: FeedKind, entries: Entry[]): Batch {
  const batch: Batch = { entries, columns: [], copyText: '', rejections: [] };
  const respell = fieldRespeller(Object.keys(kind.record.shape));

  entries.forEach(({ position, record: given }, ordinal) => {
    if (!isObject(given)) {
      batch.rejections.push({ position, record: given, reason: 'not a JSON object' });
      return;
    }
    const record = respell(given);
    const { data, error } = kind.record.safeParse(record, plainWords);
    if (error) {
      batch.rejections.push({ position, record, reason: describeIssues(error) });
      return;
    }
    const row: Record<string, unknown> = kind.toRow?.(data, context) ?? data;
    if (batch.columns.length === 0) batch.columns = Object.keys(row);
    batch.copyText += `${ordinal}\t${toCopyText(batch.columns.map((column) => row[column]))}`;
  });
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
