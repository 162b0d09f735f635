import type { BillingChange } from '../../operator/billing-feed.ts';

/** Consecutive changes that load together, and the cursors on either side of them. */
export interface Run {
  changes: BillingChange[];
  after: string | null;
  through: string;
}

/**
 * No record of these kinds is stored differently for coming before or after one of another. So a
 * feed that alternates them, as it does when it confirms a bulk change, needs no load for each.
 */
const independentKinds = new Set([
  'promotions',
  'sharedPools',
  'paymentMethods',
  'lineOptions',
  'usage',
  'charges',
  'orders',
  'topUps',
  'fixedLineRequests',
  'devices',
]);

const loadTogether = (a: BillingChange, b: BillingChange) =>
  a.kind === b.kind || (independentKinds.has(a.kind) && independentKinds.has(b.kind));

export function toRuns(start: string | null, changes: BillingChange[]): Run[] {
  const runs: Run[] = [];
  for (const change of changes) {
    const run = runs.at(-1);
    if (run && loadTogether(run.changes[0]!, change)) {
      run.changes.push(change);
      run.through = change.cursor;
    } else {
      runs.push({ changes: [change], after: run?.through ?? start, through: change.cursor });
    }
  }
  return runs;
}
