import { companies } from './company/feed.ts';
import type { FeedKind } from './feed/kind.ts';
import { lines } from './lines/feed.ts';
import { lineOptions, offers, options } from './offers/feed.ts';
import { sims } from './sims/feed.ts';
import { usage } from './usage/feed.ts';

/** In the order that a first load needs: each kind names only records of the kinds before it. */
export const feedKinds = new Map<string, FeedKind>(
  Object.entries({ companies, offers, options, lines, lineOptions, sims, usage }),
);
