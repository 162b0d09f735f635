import { paymentFailures } from '@telecom/contract/features/top-ups/rules';

import { fromNow } from '../../clock.ts';
import type { Context } from '../../context.ts';
import { lock, type Tx } from '../../db/database.ts';
import { Refusal } from '../../http/refusal.ts';

const cardFailures = paymentFailures.filter((reason) => reason !== 'notCharged');

/**
 * Keeps a login from trying stolen cards one after another, by refusing the top-up that `tx` has
 * just stored. Pending ones count, or a burst would outrun the limit. So do the line's, or
 * registering again would reset it.
 */
export async function limitUnpaidTopUps(
  { settings, clock }: Context,
  tx: Tx,
  payer: { requestedBy: string; lineId: string },
): Promise<void> {
  const { count, seconds } = settings.limits.unpaidTopUpsPerUserOrLine;
  const since = fromNow(clock, -seconds * 1000);

  await lock(tx, `top-ups of ${payer.requestedBy}`);
  const oneTooMany = await tx
    .selectFrom('topUps')
    .where((eb) => eb.or(payer))
    .where('channel', '=', 'app')
    .where('createdAt', '>', since)
    .where((eb) => eb('status', '=', 'pending').or('failureReason', 'in', cardFailures))
    .select('createdAt')
    .orderBy('createdAt', 'desc')
    .offset(count)
    .limit(1)
    .executeTakeFirst();
  if (!oneTooMany) return;

  const retryAfterSeconds = Math.ceil((oneTooMany.createdAt.getTime() - since.getTime()) / 1000);
  throw new Refusal('tooManyUnpaidTopUps', { retryAfterSeconds });
}
