// The logins that the operator's own systems create and remove: managers and agents.
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { found, Refusal } from '../../http/refusal.ts';
import { eraseLogin } from './erase-login.ts';
import { hashPassword, requireGoodPassword } from './passwords.ts';
import { describeUser } from './users.ts';

export async function createManager(context: Context, { body }: Request<'createManager'>) {
  const { vatNumber, billingAccount, email, password } = body;
  requireGoodPassword(password);

  const [company, namesake] = await context.db
    .selectFrom('companies')
    .where((eb) => eb.and({ vatNumber, billingAccount }))
    .select('id')
    .limit(2)
    .execute();
  if (!company) throw new Refusal('unknownCompany');
  if (namesake) throw new Refusal('ambiguousCompany');

  const id = await createLogin(context, {
    role: 'manager',
    companyId: company.id,
    email,
    password,
  });
  return describeUser(context.db, id);
}

export async function createAgent(context: Context, { body }: Request<'createAgent'>) {
  requireGoodPassword(body.password);
  const id = await createLogin(context, { role: 'agent', ...body });
  return { id, role: 'agent', email: body.email } as const;
}

interface Login {
  role: 'manager' | 'agent';
  companyId?: string;
  email: string;
  password: string;
}

async function createLogin({ db, clock }: Context, { password, ...login }: Login) {
  const { id } = await db
    .insertInto('users')
    .values({ ...login, passwordHash: await hashPassword(password), createdAt: clock.now() })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new Refusal('emailTaken'));
  return id;
}

export async function removeLogin(db: Db, role: Login['role'], email: string): Promise<void> {
  const login = db
    .selectFrom('users')
    .where((eb) => eb.and({ role, email }))
    .select('id');
  const { id } = found(await login.executeTakeFirst());
  await db.transaction().execute((tx) => eraseLogin(tx, id));
}
