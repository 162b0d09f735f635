import { MESSAGES_PER_PAGE } from '@telecom/contract/features/chat/rules';
import {
  chatFrame,
  chatMessage,
  type ChatEvent,
  type MessageFrame,
} from '@telecom/contract/features/chat/schemas';

import type { Context } from '../../context.ts';
import { describeIssues, readableIssues } from '../../describe-issues.ts';
import type { Request } from '../../http/handler.ts';
import { Refusal } from '../../http/refusal.ts';
import type { SocketRoom } from '../../live/socket.ts';
import { postMessage } from './post-message.ts';
import { requireThread, topicOf } from './threads.ts';
import { messagesOf } from './transcript.ts';
import { markRead } from './unread-replies.ts';

/** Live events and the replay are the same thing: whatever the rows hold beyond what was sent. */
export async function joinChat(
  context: Context,
  request: Request<'joinChat'>,
): Promise<SocketRoom> {
  const { db, hub, connections } = context;
  const { caller, params, query } = request;
  const client = { ...request.client, language: query.language ?? request.client.language };
  const currentThread = () => requireThread(db, caller, params.threadId);
  const joined = await currentThread();

  return (peer) => {
    const send = (event: ChatEvent) => peer.send(event);
    const sendMessage = (row: object) => send({ type: 'message', message: chatMessage.parse(row) });
    const sent = { seq: Math.min(query.after, joined.lastSeq), stateVersion: -1 };

    async function catchUp() {
      const thread = await currentThread();
      const { lastSeq, state, stateVersion } = thread;
      while (sent.seq < lastSeq) {
        const unsent = messagesOf(db, thread).where('seq', '>', sent.seq).orderBy('seq');
        const rows = await unsent.limit(MESSAGES_PER_PAGE).execute();
        for (const row of rows) await sendMessage(row);
        sent.seq = rows.at(-1)?.seq ?? lastSeq;
      }
      if (stateVersion !== sent.stateVersion) await send({ type: 'state', state, stateVersion });
      sent.stateVersion = stateVersion;
    }

    /** A message's own event acknowledges it, so one that comes again is echoed again. */
    async function post(frame: MessageFrame) {
      if (await postMessage(context, { ...request, client }, frame)) return catchUp();
      const stored = messagesOf(db, await currentThread()).where('id', '=', frame.id);
      const row = await stored.executeTakeFirstOrThrow();
      return row.seq > sent.seq ? catchUp() : sendMessage(row);
    }

    const unsubscribe = hub.subscribe(topicOf(joined), () => peer.inTurn(catchUp));
    const forget = connections.add({ sessionId: caller.sessionId, close: () => peer.close() });
    peer.inTurn(catchUp);

    return {
      async receive(text) {
        const { data: frame, error } = chatFrame.safeParse(parseJson(text), readableIssues);
        if (error)
          return send({ type: 'refusal', code: 'invalidInput', detail: describeIssues(error) });
        if (frame.type === 'read') return markRead(db, caller, frame.seq);

        await post(frame).catch((failure: unknown) => {
          if (!(failure instanceof Refusal)) throw failure;
          return send({ type: 'refusal', code: failure.code, id: frame.id });
        });
      },
      leave() {
        unsubscribe();
        forget();
      },
    };
  };
}

/** Text that is no JSON stays text, which the frame's schema then refuses. */
function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return text;
  }
}
