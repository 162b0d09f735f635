import type { FeedKind, Storing } from './kind.ts';

/** It runs in the load's transaction, and finds the batch in `staged`. */
export type Step = (storing: Storing) => Promise<void>;

/** What another feature does when a kind is loaded, without the kind having to know. */
export interface Reaction {
  /** While the table still has its earlier rows. */
  before?: Step[];
  /** Only if the batch changed something. */
  after?: Step[];
}

export function withReaction(kind: FeedKind, { before = [], after = [] }: Reaction = {}): FeedKind {
  return {
    ...kind,
    async store(storing) {
      for (const step of before) await step(storing);
      const changed = await (kind.store?.(storing) ?? storing.replaceByKey());
      if (changed > 0) for (const step of after) await step(storing);
      return changed;
    },
  };
}
