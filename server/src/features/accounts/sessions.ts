import { DAY_MS } from '@telecom/contract/calendar';
import type { Session } from '@telecom/contract/features/accounts/schemas';
import type { CustomerRole } from '@telecom/contract/route';
import { sql, type Expression } from 'kysely';

import { fromNow } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db, Tx } from '../../db/database.ts';
import type { Request, SessionCaller } from '../../http/handler.ts';
import { isSameSecret, sign } from '../../secrets.ts';
import { describeUser } from './users.ts';

const SESSION_MS = 30 * DAY_MS;

export async function startSession(
  context: Context,
  tx: Tx,
  userId: string,
  { needsConfirmation = false } = {},
): Promise<Session> {
  const keys = await issueSession(context, tx, { userId, needsConfirmation });
  return { ...keys, user: await describeUser(tx, userId) };
}

export async function issueSession(
  context: Context,
  tx: Tx,
  login: { userId: string; needsConfirmation?: boolean },
) {
  const session = await tx
    .insertInto('sessions')
    .values({ ...login, expiresAt: fromNow(context.clock, SESSION_MS) })
    .returningAll()
    .executeTakeFirstOrThrow();
  return {
    token: context.tokens.issue(session),
    deviceKey: deviceKeyOf(context.settings.sessionSecret, login.userId),
  };
}

/** Shows that a device has signed in to this login before. It grants no access by itself. */
function deviceKeyOf(secret: string, userId: string): string {
  return sign(secret, 'device', userId);
}

export function isDeviceOf({ settings }: Context, userId: string, deviceKey = ''): boolean {
  return settings.accepted.sessionSecrets.some((secret) =>
    isSameSecret(deviceKey, deviceKeyOf(secret, userId)),
  );
}

export function liveSession(db: Db, id: string | Expression<string>, now: Date | Expression<Date>) {
  return db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .where('sessions.id', '=', id)
    .where('sessions.expiresAt', '>', now);
}

/** The caller, for a subquery of `liveSession`. An agent's null company matches no row. */
export const sessionUser = {
  userId: sql<string>`users.id`,
  role: sql<CustomerRole>`users.role`,
  companyId: sql<string>`users.company_id`,
};

export function findCaller(
  { db, clock }: Context,
  sessionId: string,
): Promise<SessionCaller | undefined> {
  return liveSession(db, sessionId, clock.now())
    .select([
      'sessions.id as sessionId',
      'users.id as userId',
      'users.role',
      'users.companyId',
      'sessions.needsConfirmation',
    ])
    .$castTo<SessionCaller>()
    .executeTakeFirst();
}

export async function signOut({ db }: Context, { caller }: Request<'signOut'>): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
}

export function signOutEverywhere({ db }: Context, { caller }: Request<'signOutEverywhere'>) {
  return endSessionsOf(db, caller.userId);
}

export async function endSessionsOf(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
}
