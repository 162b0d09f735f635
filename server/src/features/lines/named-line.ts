import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { Db } from '../../db/database.ts';
import type { Caller } from '../../http/handler.ts';
import { holderNameOf } from '../holders/holder-of.ts';
import { visibleLines } from './scope.ts';

/** A subquery for the number and holder of the line in `idColumn`; null if the caller cannot see it. */
export function namedLine(db: Db, caller: Caller, idColumn: string) {
  return visibleLines(db, caller)
    .select((eb) =>
      jsonBuildObject({
        id: eb.ref('lines.id'),
        number: eb.ref('lines.number'),
        holderName: holderNameOf(eb.ref('lines.id'), caller.companyId),
      }).as('line'),
    )
    .where('lines.id', '=', sql.ref<string>(idColumn));
}
