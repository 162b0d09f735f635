import { sql } from 'kysely';

import type { Db, Tx } from '../../db/database.ts';

export function holderLoginOf(db: Db, lineId: string) {
  return db
    .selectFrom('simLinks')
    .innerJoin('users', 'users.id', 'simLinks.userId')
    .where((eb) => eb.and({ lineId, isPrimary: true }))
    .select(['users.id', sql<boolean>`password_hash is not null`.as('hasPassword')])
    .executeTakeFirst();
}

export async function endLinksTo(tx: Tx, lineId: string): Promise<void> {
  await tx
    .deleteFrom('simLinks')
    .where((eb) => eb.and({ lineId, isPrimary: false }))
    .execute();
}
