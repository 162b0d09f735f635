// One-time codes: how they are made, guessed at and spent.
import { randomInt } from 'node:crypto';

import { MINUTE_MS } from '@telecom/contract/calendar';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@telecom/contract/features/accounts/rules';
import pRetry from 'p-retry';

import { fromNow } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { lock, type Tx } from '../../db/database.ts';
import { Refusal } from '../../http/refusal.ts';
import { sign } from '../../secrets.ts';
import { errorCode } from '../../setup-error.ts';

const TRIES_PER_CODE = 5;

/** The reply to every request for a code, whether or not one went out. */
export const codeSent = { expiresInSeconds: CODE_LIFETIME_MINUTES * 60 };

/** A code works only for the recipient, purpose and subject (such as a line) it was made for. */
interface CodeUse {
  recipient: string;
  purpose: string;
  subject: string;
}

export async function issueCode(context: Context, use: CodeUse, address: string): Promise<string> {
  await context.limiter.take('codesPerAddress', address);
  await context.limiter.take('codesPerRecipient', use.recipient);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

  await withLiveCodes(context, use, async (tx, codes) => {
    // A resend leaves earlier codes working, and carries their wrong tries over.
    const triesSoFar = codes.filter(({ isSpent }) => !isSpent).map(({ wrongTries }) => wrongTries);
    await tx
      .insertInto('codes')
      .values({
        recipient: use.recipient,
        purpose: use.purpose,
        hash: hashCode(context, use, code),
        wrongTries: Math.max(0, ...triesSoFar),
        expiresAt: fromNow(context.clock, CODE_LIFETIME_MINUTES * MINUTE_MS),
      })
      .execute();
  });
  return code;
}

/**
 * Not awaited, since a delay or a failure would reveal who is a customer; nor a job, which would
 * store the code. So a code that outlasts these tries, or its process, is one to ask for again.
 */
export function deliverCode({ log }: Context, failure: string, send: () => Promise<unknown>): void {
  pRetry(send, {
    retries: 3,
    unref: true,
    // The error is not logged whole, since it may quote the code.
    onFailedAttempt: ({ error, attemptNumber: attempt }) =>
      log.error({ cause: errorCode(error), attempt }, failure),
  }).catch(() => {});
}

/** Spends a right code on `work`, in one transaction: if `work` refuses, the code stays good. */
export async function spendCode<Result>(
  context: Context,
  { code, ...use }: CodeUse & { code: string },
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  const hash = hashCode(context, use, code);
  const isRight = await context.limiter.guess('wrongCodesPerRecipient', use.recipient, () =>
    tryCode(context, use, hash),
  );
  if (!isRight) throw new Refusal('wrongCode');

  return withLiveCodes(context, use, async (tx, codes) => {
    if (!codes.some((live) => live.hash === hash && !live.isSpent)) throw new Refusal('wrongCode');
    await updateCodes(tx, use).set({ isSpent: true }).execute();
    return work(tx);
  });
}

/** A spent code still counts as right here, so that a double tap uses up none of the tries. */
function tryCode(context: Context, use: CodeUse, hash: string): Promise<boolean> {
  return withLiveCodes(context, use, async (tx, codes) => {
    if (codes.some((live) => live.hash === hash)) return true;
    await updateCodes(tx, use)
      .set((eb) => ({ wrongTries: eb('wrongTries', '+', 1) }))
      .execute();
    return false;
  });
}

/** Whatever touches one recipient's codes takes its turn, so no two requests share a try. */
function withLiveCodes<Result>(
  { db, clock }: Context,
  { recipient, purpose }: CodeUse,
  work: (
    tx: Tx,
    codes: { hash: string; wrongTries: number; isSpent: boolean }[],
  ) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (tx) => {
    await lock(tx, `codes of ${recipient}`);
    const codes = await tx
      .selectFrom('codes')
      .where((eb) => eb.and({ recipient, purpose }))
      .where('expiresAt', '>', clock.now())
      .where('wrongTries', '<', TRIES_PER_CODE)
      .select(['hash', 'wrongTries', 'isSpent'])
      .execute();
    return work(tx, codes);
  });
}

function updateCodes(tx: Tx, { recipient, purpose }: CodeUse) {
  return tx.updateTable('codes').where((eb) => eb.and({ recipient, purpose }));
}

/** Keyed, since a plain hash of six digits is undone by trying them all. */
function hashCode({ settings }: Context, use: CodeUse, code: string): string {
  return sign(settings.sessionSecret, 'code', use.recipient, use.purpose, use.subject, code);
}
