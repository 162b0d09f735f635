import { toE164 } from '@telecom/contract/phone';

import type { Context } from '../../context.ts';
import type { Client, Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import { errorCode } from '../../setup-error.ts';
import { holdLineWithNumber, trustedLineWithNumber } from '../custody/trusted-sim.ts';
import { startSession } from './sessions.ts';
import { ensureHolder } from './users.ts';

export async function signInByNetwork(
  context: Context,
  { body: { consent }, client }: Request<'signInByNetwork'>,
) {
  await context.limiter.take('networkSignInsPerAddress', client.addressRange);
  const number = await vouchedNumber(context, client);
  if (!number) throw new Refusal('numberNotRecognised');

  return context.db.transaction().execute(async (tx) => {
    await holdLineWithNumber(tx, context.clock, number);
    const line = await trustedLineWithNumber(tx, context.clock, number).executeTakeFirst();
    if (!line) throw new Refusal('numberNotRecognised');

    const userId = await ensureHolder(tx, line, { consent, now: context.clock.now() });
    // This may be a guest on the holder's hotspot.
    return startSession(context, tx, userId, { needsConfirmation: true });
  });
}

async function vouchedNumber({ operator, log }: Context, { address, headers }: Client) {
  try {
    const number = await operator.network?.numberOf({ address, headers });
    return number ? toE164(number) : null;
  } catch (error) {
    log.error({ cause: errorCode(error) }, 'the network identity failed');
    return null;
  }
}
