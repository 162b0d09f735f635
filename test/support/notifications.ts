import { syncBilling } from '@telecom/server/features/feed/sync';
import { notifyAgentReplied } from '@telecom/server/features/notifications/agent-replied';
import { createParser } from 'eventsource-parser';

import { readAllPages } from './pages.ts';

export const inboxOf = (user) => readAllPages(user, '/notifications');
export const titlesOf = async (user) =>
  (await user.read('/notifications', { 'accept-language': 'en' })).items.map(({ title }) => title);

/** Like `given.feed` but with no other sweep, so an alert can come only from the load itself. */
export async function loadAlone(world, kind, ...records) {
  await world.billing.publish(kind, records);
  await syncBilling.run(world.context);
  return records[0];
}

let messageId = 0;
/** The simplest notification that there is. */
export const notify = (world, { user }, tx = world.db) =>
  notifyAgentReplied(tx, {
    userId: user.id,
    threadId: 'T',
    messageId: ++messageId,
    now: world.clock.now(),
  });

/** Resolves with the first event. `arrived` gains each notification, and `changed` each subject. */
export async function openStream(
  origin,
  { token },
  { lastEventId, arrived = [], language = 'it' } = {},
) {
  const connection = new AbortController();
  const response = await fetch(`${origin}/api/notifications/stream`, {
    signal: connection.signal,
    headers: {
      authorization: `Bearer ${token}`,
      'accept-language': language,
      ...(lastEventId && { 'last-event-id': lastEventId }),
    },
  });
  if (!response.ok) throw new Error(`The stream answered ${response.status}.`);

  const stream = { lastEventId, arrived, changed: [], count: 0 };
  const first = Promise.withResolvers();
  const parser = createParser({
    onEvent({ id, data }) {
      const { subject, items, count } = JSON.parse(data);
      if (subject) return void stream.changed.push(subject);
      arrived.push(...items);
      stream.count += count;
      stream.lastEventId = id;
      first.resolve();
    },
  });
  const ended = response.body
    .pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => parser.feed(text) }))
    .catch(() => {});
  await Promise.race([first.promise, ended]);

  function cut() {
    connection.abort();
    return ended;
  }
  return Object.assign(stream, { ended, cut });
}
