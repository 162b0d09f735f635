import type { ErrorCode } from '@telecom/contract/errors';
import type { RawBuilder } from 'kysely';

import type { Db } from '../../db/database.ts';
import { Refusal } from '../../http/refusal.ts';
import type { ScopedLine } from '../lines/require-line.ts';

/** Applies one of the rules of `eligibility.ts` to a single line. */
export async function requireEligible(
  db: Db,
  line: ScopedLine,
  rule: RawBuilder<ErrorCode | null>,
) {
  const { obstacle } = await db
    .selectFrom('lines')
    .where('id', '=', line.id)
    .select(rule.as('obstacle'))
    .executeTakeFirstOrThrow();
  if (obstacle) throw new Refusal(obstacle);
}
