import { fastifySSE, type SSEMessage } from '@fastify/sse';
import { HEARTBEAT_MS } from '@telecom/contract/features/notifications/rules';
import type { FastifyInstance, FastifyReply } from 'fastify';

import type { LiveRoute } from './live-route.ts';

export interface Listener {
  send: (event: SSEMessage) => void;
  close: () => void;
}

/** What the handler of an endpoint that opens a stream returns. */
export interface EventStream {
  /** Gives the function to call once the stream has closed, from either end. */
  start(listener: Listener): () => void;
}

export async function serveEventStream(app: FastifyInstance, { url, handle }: LiveRoute) {
  await app.register(fastifySSE, { heartbeatInterval: HEARTBEAT_MS });

  app.get(url, { sse: 'manual', exposeHeadRoute: false }, async (request, reply) => {
    const stream = (await handle(request)) as EventStream;
    if (!reply.sse.isConnected) return;

    // A socket that stayed open after its stream would hold up the server's stop.
    reply.headers({ 'cache-control': 'no-store, no-transform', connection: 'close' }).hijack();
    reply.sse.keepAlive();
    reply.sse.sendHeaders();
    reply.sse.onClose(stream.start(listenerOn(reply)));
  });
}

function listenerOn({ sse, raw }: FastifyReply): Listener {
  return {
    send(event) {
      if (!sse.isConnected) return;
      // Nothing piles up for a client that has stopped reading: it catches up when it comes back.
      if (raw.writableNeedDrain) raw.destroy();
      else sse.send(event).catch(() => raw.destroy());
    },
    close: () => sse.close(),
  };
}
