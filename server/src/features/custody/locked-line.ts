import type { Context } from '../../context.ts';
import type { Tx } from '../../db/database.ts';
import type { Caller } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { liveSession } from '../accounts/sessions.ts';
import { requireMobileLine, type ScopedLine } from '../lines/require-line.ts';
import { visibleLines } from '../lines/scope.ts';
import { announceLine } from '../notifications/changes.ts';

/**
 * Changes who has a line. Every sign-in and link holds the line's row until it commits, so each is
 * either there for `work` to end, or comes after it and sees what it did.
 */
export function withLockedLine(
  { db, clock }: Context,
  { caller, params: { lineId } }: { caller: Caller; params: { lineId: string } },
  work: (tx: Tx, line: ScopedLine, now: Date) => Promise<void>,
): Promise<void> {
  return db.transaction().execute(async (tx) => {
    await visibleLines(tx, caller)
      .where('lines.id', '=', lineId)
      .select('lines.id')
      .forNoKeyUpdate('lines')
      .execute();

    // Whoever had the lock may have signed this caller out.
    const now = clock.now();
    await liveSession(tx, caller.sessionId, now)
      .select('sessions.id')
      .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));

    const line = await requireMobileLine(tx, caller, lineId);
    if (line.status === 'ceased') throw new Refusal('lineNotActive');
    // First, so that it also reaches those whose links end. It is heard on commit.
    await announceLine(tx, line.id);
    await work(tx, line, now);
  });
}
