import { toE164 } from '@telecom/contract/phone';

import type { Clock } from '../../clock.ts';
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { mobileLineWithNumber } from '../lines/numbers.ts';
import { isRightPassword } from './passwords.ts';
import { isDeviceOf, issueSession, startSession } from './sessions.ts';

export async function signInWithPassword(
  context: Context,
  { body, headers, client }: Request<'signInWithPassword'>,
) {
  const { db, clock, limiter } = context;
  const [name, findLogin] =
    'email' in body ? [body.email, findByEmail] : [toE164(body.phone) ?? '', findEmployee];
  const login = await findLogin(db, name, clock);

  // Guesses are counted for each guesser, never for the login alone, so a stranger cannot lock
  // its owner out. The owner's devices are told apart even behind the stranger's own address.
  const isOwnDevice = login && isDeviceOf(context, login.id, headers['device-key']);
  const guessAs = (guesser: string) =>
    limiter.guess('wrongPasswordsPerGuesser', `${name} ${guesser}`, () =>
      isRightPassword(body.password, login?.passwordHash),
    );
  const isRight = await (isOwnDevice
    ? guessAs('own device')
    : limiter.guess('wrongPasswordsPerAddress', client.addressRange, () =>
        guessAs(client.addressRange),
      ));
  if (!login || !isRight) throw new Refusal('wrongCredentials');

  return db.transaction().execute(async (tx) => {
    // Read again under lock: the password may have changed, or the line ceased, while hashing.
    const current = await findLogin(tx, name, clock);
    if (current?.passwordHash !== login.passwordHash) throw new Refusal('wrongCredentials');
    const { id, role } = login;
    if (role !== 'agent') return startSession(context, tx, id);
    const keys = await issueSession(context, tx, { userId: id });
    return { ...keys, user: { id, role, email: name } };
  });
}

function findByEmail(db: Db, email: string) {
  return db
    .selectFrom('users')
    .where('email', '=', email)
    .select(['id', 'role', 'passwordHash'])
    .forShare()
    .executeTakeFirst();
}

function findEmployee(db: Db, number: string, clock: Clock) {
  return mobileLineWithNumber(db, clock, number)
    .innerJoin('simLinks', 'simLinks.lineId', 'lines.id')
    .innerJoin('users', 'users.id', 'simLinks.userId')
    .where('simLinks.isPrimary', '=', true)
    .select(['users.id', 'users.role', 'users.passwordHash'])
    .forShare(['lines', 'users'])
    .executeTakeFirst();
}
