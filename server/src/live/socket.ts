import type { FastifyInstance } from 'fastify';

import type { LiveRoute } from './live-route.ts';

/** What the handler of an endpoint that opens a socket returns. */
export interface SocketRoom {}

export async function serveSocket(_app: FastifyInstance, _route: LiveRoute) {}
