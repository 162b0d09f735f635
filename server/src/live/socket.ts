import type { IncomingMessage } from 'node:http';

import websocket, { type WebSocket } from '@fastify/websocket';
import { SOCKET_PROTOCOL } from '@telecom/contract/route';
import type { FastifyBaseLogger, FastifyInstance, FastifyRequest } from 'fastify';

import { Refusal } from '../http/refusal.ts';
import type { LiveRoute } from './live-route.ts';

const MAX_FRAME_BYTES = 8192;
const BEAT_MS = 20_000;
const MOST_FRAMES_A_BEAT = 200;

const closeCodes = { goingAway: 1001, refused: 1008, failed: 1011 };

/** The other end of a socket. */
export interface Peer {
  /** Resolves once the event has left, so a slow reader holds back its own room alone. */
  send(event: object): Promise<void>;
  /** Runs after this socket's earlier frames and tasks. If it throws, the socket closes. */
  inTurn(task: () => Promise<void>): void;
  close(): void;
}

/** What the handler of an endpoint that opens a socket returns. */
export type SocketRoom = (peer: Peer) => { receive(frame: string): Promise<void>; leave(): void };

/** For one endpoint only: the plugin takes over the whole server's upgrades. */
export async function serveSocket(app: FastifyInstance, { url, handle }: LiveRoute) {
  await app.register(websocket, {
    options: {
      maxPayload: MAX_FRAME_BYTES,
      handleProtocols: (offered: Set<string>) => offered.has(SOCKET_PROTOCOL) && SOCKET_PROTOCOL,
    },
    // The library has already closed the socket, with the code for what the client did wrong.
    errorHandler: (err) => app.log.info({ err }, 'socket broken'),
  });
  upgradeOnly(app, url);

  const rooms = new WeakMap<FastifyRequest, SocketRoom>();
  app.route({
    method: 'GET',
    url,
    async preHandler(request, reply) {
      // The plugin drops the connection after a refusal, so no proxy may count on it.
      reply.header('connection', 'close');
      const [protocol, token] = request.headers['sec-websocket-protocol']?.split(/, */) ?? [];
      if (protocol === SOCKET_PROTOCOL) request.headers.authorization = `Bearer ${token}`;
      rooms.set(request, (await handle(request)) as SocketRoom);
    },
    handler: () => Promise.reject(new Refusal('socketRequired')),
    wsHandler: (socket, request) => attend(socket, rooms.get(request)!, app.log),
  });
}

/** Elsewhere an `Upgrade` header stays ignored, such as the h2c that Java's client offers. */
function upgradeOnly({ server }: FastifyInstance, url: string) {
  const address = new RegExp(`^${url.replace(/:\w+/g, '[\\w-]{1,64}')}(\\?|$)`);
  Object.assign(server, {
    shouldUpgradeCallback: (request: IncomingMessage) =>
      request.method === 'GET' && address.test(request.url ?? ''),
  });
}

function attend(socket: WebSocket, room: SocketRoom, log: FastifyBaseLogger) {
  let lastTask = Promise.resolve();
  const peer: Peer = {
    send: (event) => new Promise((sent) => socket.send(JSON.stringify(event), () => sent())),
    close: () => socket.close(closeCodes.goingAway),
    inTurn(task) {
      lastTask = lastTask
        .then(() => (socket.readyState === socket.OPEN ? task() : undefined))
        .catch((err: unknown) => {
          if (err instanceof Refusal) return socket.close(closeCodes.refused, err.code);
          log.error({ err }, 'socket failed');
          socket.close(closeCodes.failed);
        });
    },
  };
  const member = room(peer);

  let beat = { frames: 0, isAnswered: true };
  const heart = setInterval(() => {
    if (!beat.isAnswered) return socket.terminate();
    beat = { frames: 0, isAnswered: false };
    socket.ping();
  }, BEAT_MS);

  socket.on('pong', () => (beat.isAnswered = true));
  socket.on('message', (frame: Buffer) => {
    if (++beat.frames > MOST_FRAMES_A_BEAT) socket.close(closeCodes.refused, 'tooManyAttempts');
    else peer.inTurn(() => member.receive(frame.toString()));
  });
  socket.on('close', () => {
    clearInterval(heart);
    member.leave();
  });
}
