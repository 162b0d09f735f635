import { subjects } from '@telecom/contract/features/notifications/rules';
import type { StreamEvent } from '@telecom/contract/features/notifications/schemas';
import pRetry from 'p-retry';

import type { Context } from '../../context.ts';
import type { Request } from '../../http/handler.ts';
import type { EventStream, Listener } from '../../live/event-stream.ts';
import { readArrivals } from './arrivals.ts';
import { changeTopic } from './changes.ts';
import { inboxTopic } from './raise.ts';
import { rememberLanguage } from './settings.ts';
import { describe } from './wording/describe.ts';

const RETRIES = { retries: 3, minTimeout: 100 };

type StreamRequest = Request<'streamNotifications'>;

export async function streamNotifications(
  context: Context,
  request: StreamRequest,
): Promise<EventStream> {
  const { db, hub, connections } = context;
  const { caller, client } = request;
  await rememberLanguage(db, caller, client.language);

  return {
    start(listener) {
      const publish = inboxPublisher(context, request, listener);
      const endings = [
        connections.add({ sessionId: caller.sessionId, close: listener.close }),
        hub.subscribe(inboxTopic(caller.userId), publish),
        ...subjects.map((subject) =>
          hub.subscribe(changeTopic(subject, caller), () =>
            listener.send({ event: 'changed', data: { subject } } satisfies StreamEvent),
          ),
        ),
      ];
      publish();
      return () => endings.forEach((end) => end());
    },
  };
}

/** Gives a function that sends what is new. Its reads take turns, since each moves the position. */
function inboxPublisher(
  { db, log }: Context,
  { caller: { userId }, client: { language }, headers }: StreamRequest,
  listener: Listener,
) {
  let position = headers['last-event-id'];
  let latest = Promise.resolve();
  let isQueued = false;

  async function publish() {
    isQueued = false;
    const arrived = await pRetry(() => readArrivals(db, { userId, position }), RETRIES);
    position = arrived.position;
    // The rows and the position are one event, so a cut gives a client both or neither.
    listener.send({
      event: 'notifications',
      id: position,
      data: { count: arrived.count, items: arrived.rows.map((row) => describe(language, row)) },
    } satisfies StreamEvent);
  }

  function giveUp(err: unknown) {
    log.warn({ err }, 'notifications not published');
    listener.close();
  }

  return () => {
    if (!isQueued) latest = latest.then(publish).catch(giveUp);
    isQueued = true;
  };
}
