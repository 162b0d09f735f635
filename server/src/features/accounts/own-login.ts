// What a signed-in user does with their password.
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { AnyCaller, Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { eraseLogin } from './erase-login.ts';
import { hashPassword, isRightPassword, requireGoodPassword } from './passwords.ts';
import { endSessionsOf } from './sessions.ts';

export async function getAccount({ db }: Context, { caller }: Request<'getAccount'>) {
  return { hasPassword: (await passwordHashOf(db, caller)) !== null };
}

/** Refuses unless this is the caller's password. Gives the hash that it matched. */
export async function requireOwnPassword(
  { db, limiter }: Context,
  caller: AnyCaller,
  password: string,
): Promise<string> {
  const hash = await passwordHashOf(db, caller);
  if (!hash) throw new Refusal('noPassword');

  // Guesses are counted against this password, so whoever resets a forgotten one need not wait.
  const isRight = await limiter.guess('wrongPasswordsPerUser', `${caller.userId} ${hash}`, () =>
    isRightPassword(password, hash),
  );
  if (!isRight) throw new Refusal('wrongPassword');
  return hash;
}

export async function changePassword(
  context: Context,
  { caller, body }: Request<'changePassword'>,
) {
  requireGoodPassword(body.newPassword);
  const currentHash = await requireOwnPassword(context, caller, body.password);
  const passwordHash = await hashPassword(body.newPassword);

  await context.db.transaction().execute(async (tx) => {
    // A reset may have landed while hashing, and must not be undone with the old password.
    const { numUpdatedRows } = await tx
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', caller.userId)
      .where('passwordHash', '=', currentHash)
      .executeTakeFirst();
    if (!numUpdatedRows) throw new Refusal('wrongPassword');
    await endSessionsOf(tx, caller.userId);
  });
}

export async function deleteLogin(context: Context, { caller, body }: Request<'deleteLogin'>) {
  const { db } = context;
  if (await passwordHashOf(db, caller)) await requireOwnPassword(context, caller, body.password);
  await db.transaction().execute((tx) => eraseLogin(tx, caller.userId));
}

async function passwordHashOf(db: Db, { userId }: AnyCaller): Promise<string | null> {
  const { passwordHash } = await db
    .selectFrom('users')
    .where('id', '=', userId)
    .select('passwordHash')
    .executeTakeFirstOrThrow(() => new Refusal('unauthenticated'));
  return passwordHash;
}
