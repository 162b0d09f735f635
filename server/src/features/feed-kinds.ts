import { companyKinds } from './company/feed.ts';
import { deviceKinds } from './devices/feed.ts';
import type { FeedKind } from './feed/kind.ts';
import { withReaction } from './feed/reaction.ts';
import { fixedLineKinds } from './fixed-lines/feed.ts';
import { invoiceKinds } from './invoices/feed.ts';
import { lines } from './lines/feed.ts';
import { reactions } from './notifications/reactions.ts';
import { lineOptions, offers, options } from './offers/feed.ts';
import { orderKinds } from './orders/feed.ts';
import { simKinds } from './sims/feed.ts';
import { topUpKinds } from './top-ups/feed.ts';
import { usageKinds } from './usage/feed.ts';

/** In the order that a first load needs: each kind names only records of the kinds before it. */
export const feedKinds = new Map<string, FeedKind>(
  Object.entries({
    ...companyKinds,
    offers,
    options,
    lines,
    lineOptions,
    ...simKinds,
    ...usageKinds,
    ...orderKinds,
    ...topUpKinds,
    ...invoiceKinds,
    ...fixedLineKinds,
    ...deviceKinds,
  }).map(([name, kind]) => [name, withReaction(kind, reactions[name])]),
);
