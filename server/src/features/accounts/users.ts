import { CONSENT_VERSION } from '@telecom/contract/features/accounts/rules';
import type { User } from '@telecom/contract/features/accounts/schemas';

import type { Db, Tx } from '../../db/database.ts';
import { Refusal } from '../../http/refusal.ts';

export function describeUser(db: Db, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .innerJoin('companies', 'companies.id', 'users.companyId')
    .leftJoin('simLinks', (join) =>
      join.onRef('simLinks.userId', '=', 'users.id').on('simLinks.isPrimary', '=', true),
    )
    .leftJoin('lines', 'lines.id', 'simLinks.lineId')
    .where('users.id', '=', userId)
    .select([
      'users.id',
      'users.role',
      'users.email',
      'users.companyId',
      'companies.name as companyName',
      'companies.offerFamily',
      'lines.number as phone',
      'lines.id as primaryLineId',
    ])
    .executeTakeFirstOrThrow();
}

/** The id of the login that holds this line. If there is none, consent creates it. */
export async function ensureHolder(
  tx: Tx,
  line: { id: string; companyId: string },
  { consent, now }: { consent: boolean; now: Date },
): Promise<string> {
  const holder = await tx
    .selectFrom('simLinks')
    .where('lineId', '=', line.id)
    .where('isPrimary', '=', true)
    .select('userId')
    .executeTakeFirst();
  if (holder) return holder.userId;
  if (!consent) throw new Refusal('consentRequired');

  const { id: userId } = await tx
    .insertInto('users')
    .values({
      role: 'employee',
      companyId: line.companyId,
      consentVersion: CONSENT_VERSION,
      consentedAt: now,
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await tx
    .insertInto('simLinks')
    .values({ userId, lineId: line.id, isPrimary: true, linkedAt: now })
    .execute();
  return userId;
}
