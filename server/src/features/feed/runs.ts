import type { BillingChange } from '../../operator/billing-feed.ts';

/** Consecutive changes that load together, and the cursors on either side of them. */
export interface Run {
  changes: BillingChange[];
  after: string | null;
  through: string;
}

/**
 * Records of these kinds can load kind by kind with nothing lost. So a feed that alternates them, as
 * it does in a bill run or when it confirms a bulk change, needs no load for each.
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
  'invoices',
  'invoiceRows',
  'fixedLineRequests',
  'devices',
]);

function canJoin(kinds: Set<string>, kind: string): boolean {
  // Options load first, and would be judged against usage that had since been corrected.
  if (kind === 'lineOptions' && kinds.has('usage')) return false;
  return kinds.has(kind) || (independentKinds.has(kind) && kinds.isSubsetOf(independentKinds));
}

export function toRuns(start: string | null, changes: BillingChange[]): Run[] {
  const runs: (Run & { kinds: Set<string> })[] = [];
  for (const change of changes) {
    let run = runs.at(-1);
    if (!run || !canJoin(run.kinds, change.kind)) {
      run = { changes: [], kinds: new Set(), after: run?.through ?? start, through: change.cursor };
      runs.push(run);
    }
    run.changes.push(change);
    run.kinds.add(change.kind);
    run.through = change.cursor;
  }
  return runs;
}
