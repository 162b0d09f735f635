// What a manager can do about a finding, other than order it.
import type { Context } from '../../context.ts';
import type { Db } from '../../db/database.ts';
import type { Tables } from '../../db/tables.ts';
import type { Request } from '../../http/handler.ts';
import { ownThread, takeTurn } from '../chat/threads.ts';
import { messagesOf } from '../chat/transcript.ts';
import { requireLine } from '../lines/require-line.ts';
import { requireSaving } from './read-savings.ts';
import { writeRequest } from './write-request.ts';

export async function keepAsItIs(
  context: Context,
  { caller, params, body }: Request<'keepAsItIs'>,
) {
  const line = await requireLine(context.db, caller, params.lineId);
  const saving = await requireSaving(context, line, body);
  await record(context.db, line.companyId, saving, { isKept: body.isKept });
}

export async function askAgentAboutSaving(
  context: Context,
  { caller, client, params, body }: Request<'askAgentAboutSaving'>,
) {
  const { db, clock, limiter } = context;
  const line = await requireLine(db, caller, params.lineId);
  await limiter.take('chatMessagesPerUser', caller.userId);
  const saving = await requireSaving(context, line, body);
  const text = writeRequest(saving, client.language);
  const { id: threadId } = await ownThread(db, caller);

  await takeTurn(context, { caller, threadId }, async (thread) => {
    const isHandedOff = thread.state === 'waitingAgent' || thread.state === 'agent';
    const sameRequest = messagesOf(db, thread).where('text', '=', text);
    if (isHandedOff && (await sameRequest.executeTakeFirst())) return null;
    return {
      messages: [{ sender: 'user', text }],
      state: isHandedOff ? thread.state : 'waitingAgent',
      waitingSince: (isHandedOff && thread.waitingSince) || clock.now(),
    };
  });
  await record(db, line.companyId, saving, { askedAt: clock.now() });
}

async function record(
  db: Db,
  companyId: string,
  { lineId, kind, optionId }: Pick<Tables['savingChoices'], 'lineId' | 'kind' | 'optionId'>,
  choice: { isKept: boolean } | { askedAt: Date },
) {
  await db
    .insertInto('savingChoices')
    .values({ companyId, lineId, kind, optionId, ...choice })
    .onConflict((conflict) => conflict.constraint('saving_choices_pkey').doUpdateSet(choice))
    .execute();
}
