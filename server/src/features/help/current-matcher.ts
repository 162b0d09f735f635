import type { Db } from '../../db/database.ts';
import type { Matcher } from './matcher.ts';

/** `edition` is undefined for the bundled FAQs. */
const latest = new WeakMap<Db, { edition: string | undefined; matcher: Promise<Matcher> }>();

/** The matcher for today's FAQs. It is built on first use, and again after an import. */
export async function currentMatcher(db: Db): Promise<Matcher> {
  const imported = await db.selectFrom('importedFaqs').select('edition').executeTakeFirst();
  const known = latest.get(db);
  if (known && known.edition === imported?.edition) return known.matcher;

  // Imported late, so that a server starts without the parser, the stemmers and the index.
  const matcher = import('./load-matcher.ts').then(({ loadMatcher }) => loadMatcher(db));
  latest.set(db, { edition: imported?.edition, matcher });
  matcher.catch(() => latest.delete(db));
  return matcher;
}
