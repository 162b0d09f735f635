import { randomUUID } from 'node:crypto';
import { on, once } from 'node:events';

import type { ChatEvent } from '@telecom/contract/features/chat/schemas';

/** A client of a chat room, for tests and benchmarks. It resolves once the replay is over. */
export async function enterRoom(
  origin: string,
  { token, threadId, ...query }: { token: string; threadId: string } & Record<string, string>,
) {
  const url = `${origin.replace('http', 'ws')}/api/chat/${threadId}?${new URLSearchParams(query)}`;
  const socket = new WebSocket(url, ['bearer', token]);
  const closed = once(socket, 'close').then(([{ code, reason }]) => ({ code, reason }));
  const frames = on(socket, 'message', { close: ['close'] });
  const events: ChatEvent[] = [];

  /** Reads on, up to the first event that fits. `events` keeps all that has been read. */
  async function until(fits: (event: ChatEvent) => boolean): Promise<ChatEvent> {
    for (;;) {
      const { value, done } = await frames.next();
      if (done) throw new Error('The room has closed.');
      const event: ChatEvent = JSON.parse(value[0].data);
      events.push(event);
      if (fits(event)) return event;
    }
  }

  async function messageFrom(sender: string) {
    const event = await until((next) => next.type === 'message' && next.message.sender === sender);
    return (event as Extract<ChatEvent, { type: 'message' }>).message;
  }

  function say(text: string, fields?: object) {
    socket.send(JSON.stringify({ type: 'message', id: randomUUID(), text, ...fields }));
  }

  function ask(text: string, fields?: object) {
    say(text, fields);
    return messageFrom('bot');
  }

  await until(({ type }) => type === 'state');
  return { threadId, socket, events, closed, until, messageFrom, say, ask };
}
