import { isObject, type Rejection } from './batch.ts';
import type { FeedKind } from './kind.ts';
import type { Load } from './load.ts';

const LONGEST_RECORD = 2000;
const ROWS_PER_INSERT = 1000;

/** Keeps rejected records where the operator can see them. A replay adds none twice. */
export async function setAside(
  { tx, clock }: Load,
  { source, kindName, kind }: { source: string; kindName: string; kind: FeedKind | undefined },
  rejections: Rejection[],
): Promise<void> {
  if (rejections.length === 0) return;

  // Only the kind's own fields are kept, so a PIN stays out even if its file went to another kind.
  const fields = Object.keys(kind?.record.shape ?? {}).filter(
    (field) => !kind?.secrets?.includes(field),
  );
  const describe = (record: unknown) =>
    JSON.stringify(
      Object.fromEntries(
        isObject(record) ? fields.map((field) => [field, flat(record[field])]) : [],
      ),
    );

  const rows = rejections.map(({ position, reason, record }) => ({
    source,
    kind: kindName,
    position: String(position),
    reason,
    record: describe(record).slice(0, LONGEST_RECORD),
    rejectedAt: clock.now(),
  }));
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await tx
      .insertInto('rejectedRecords')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** A nested value may be of any depth, and hold anything. */
function flat(value: unknown): unknown {
  if (typeof value === 'bigint') return String(value);
  return typeof value === 'object' && value !== null ? '…' : value;
}
