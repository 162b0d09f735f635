import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import { found, Refusal } from '../../http/refusal.ts';
import { hashPassword, requireGoodPassword } from './passwords.ts';
import { describeUser } from './users.ts';

export async function createManager({ db, clock }: Context, { body }: Request<'createManager'>) {
  const { vatNumber, billingAccount, email, password } = body;
  requireGoodPassword(password);

  const [company, namesake] = await db
    .selectFrom('companies')
    .where((eb) => eb.and({ vatNumber, billingAccount }))
    .select('id')
    .limit(2)
    .execute();
  if (!company) throw new Refusal('unknownCompany');
  if (namesake) throw new Refusal('ambiguousCompany');

  const passwordHash = await hashPassword(password);
  const manager = await db
    .insertInto('users')
    .values({ role: 'manager', companyId: company.id, email, passwordHash, createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!manager) throw new Refusal('emailTaken');
  return describeUser(db, manager.id);
}

export async function removeManager({ db }: Context, { query }: Request<'removeManager'>) {
  found(
    await db
      .deleteFrom('users')
      .where('role', '=', 'manager')
      .where('email', '=', query.email)
      .returning('id')
      .executeTakeFirst(),
  );
}
