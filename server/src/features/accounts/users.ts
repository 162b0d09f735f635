import { CONSENT_VERSION } from '@telecom/contract/features/accounts/rules';
import type { User } from '@telecom/contract/features/accounts/schemas';

import { lock, type Db, type Tx } from '../../db/database.ts';
import type { Caller } from '../../http/handler.ts';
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
      'companies.id as companyId',
      'companies.name as companyName',
      'companies.offerFamily',
      'lines.number as phone',
      'lines.id as primaryLineId',
    ])
    .$narrowType<Pick<User, 'role'>>()
    .executeTakeFirstOrThrow();
}

/** An employee's primary line. */
export function ownLineOf(db: Db, { userId }: Caller) {
  return db
    .selectFrom('simLinks')
    .innerJoin('lines', 'lines.id', 'simLinks.lineId')
    .where('simLinks.userId', '=', userId)
    .where('simLinks.isPrimary', '=', true)
    .select(['simLinks.userId', 'simLinks.lineId', 'lines.number'])
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
}

/** Makes changes to one login take turns, and keeps it from being deleted meanwhile. */
export async function lockLogin(tx: Tx, { userId, companyId }: Caller): Promise<void> {
  await tx
    .selectFrom('users')
    .where((eb) => eb.and({ id: userId, companyId }))
    .select('id')
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
}

/** The id of the login that holds this line, which cannot be deleted until the transaction ends. */
export async function findHolder(tx: Tx, lineId: string): Promise<string | undefined> {
  const holder = await tx
    .selectFrom('simLinks')
    .innerJoin('users', 'users.id', 'simLinks.userId')
    .where('simLinks.lineId', '=', lineId)
    .where('simLinks.isPrimary', '=', true)
    .select('users.id')
    .forKeyShare('users')
    .executeTakeFirst();
  return holder?.id;
}

/** The id of the login that holds this line. If there is none, consent creates it. */
export async function ensureHolder(
  tx: Tx,
  line: { id: string; companyId: string },
  { consent, now }: { consent: boolean; now: Date },
): Promise<string> {
  await lock(tx, `holder of ${line.id}`);
  const holderId = await findHolder(tx, line.id);
  if (holderId) return holderId;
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

/** Never replaces a password. */
export async function storeFirstPassword(
  tx: Tx,
  userId: string,
  fields: { passwordHash: string; consentVersion?: string; consentedAt?: Date },
): Promise<void> {
  const { numUpdatedRows } = await tx
    .updateTable('users')
    .set(fields)
    .where('id', '=', userId)
    .where('passwordHash', 'is', null)
    .executeTakeFirst();
  if (!numUpdatedRows) throw new Refusal('alreadyRegistered');
}
