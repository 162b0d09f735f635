import { HEARTBEAT_MS } from '@telecom/contract/features/notifications/rules';
import type { StreamEvent } from '@telecom/contract/features/notifications/schemas';
import type { Language } from '@telecom/contract/language';
import { API_BASE } from '@telecom/contract/route';
import { routes } from '@telecom/contract/routes';
import { createParser } from 'eventsource-parser';
import { fetch } from 'expo/fetch';

import { endSession, useSession } from '../../../api/session';
import { serverOrigin } from '../../../device/host';

const DEAD_AFTER_MS = 2.5 * HEARTBEAT_MS;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

interface Follower {
  language: Language;
  lastEventId: () => string | undefined;
  onOpen: () => void;
  onEvent: (event: StreamEvent) => void;
}

/** Keeps the stream of the current session open. Gives a way to stop. */
export function followStream(follower: Follower): () => void {
  const token = useSession.getState().session?.token;
  let connection = new AbortController();
  let timer: ReturnType<typeof setTimeout>;
  let retryMs = FIRST_RETRY_MS;
  let isStopped = false;

  function after(ms: number, act: () => void) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(act, ms);
  }
  const expectHeartbeat = () => after(DEAD_AFTER_MS, () => connection.abort());

  async function listen() {
    connection = new AbortController();
    expectHeartbeat();
    const lastEventId = follower.lastEventId();
    const { ok, status, body } = await fetch(
      serverOrigin() + API_BASE + routes.streamNotifications.path,
      {
        signal: connection.signal,
        headers: {
          Accept: 'text/event-stream',
          'Accept-Language': follower.language,
          Authorization: `Bearer ${token}`,
          ...(lastEventId && { 'Last-Event-ID': lastEventId }),
        },
      },
    );
    if (status === 401 && token === useSession.getState().session?.token) endSession('expired');
    if (!ok || !body) return;

    follower.onOpen();
    const parser = createParser({
      onEvent({ event, id, data }) {
        retryMs = FIRST_RETRY_MS;
        follower.onEvent({ event, id, data: JSON.parse(data) } as StreamEvent);
      },
    });
    const reader = body.getReader();
    const decoder = new TextDecoder();
    for (let read = await reader.read(); !read.done && !isStopped; read = await reader.read()) {
      expectHeartbeat();
      parser.feed(decoder.decode(read.value, { stream: true }));
    }
  }

  function reconnect() {
    // By chance, so that the clients of a server that restarts do not all come back together.
    after(retryMs * (0.5 + Math.random()), connect);
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
  }
  const connect = () => void listen().then(reconnect, reconnect);

  connect();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    connection.abort();
  };
}
