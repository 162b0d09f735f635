import type { FastifyInstance } from 'fastify';

import type { LiveRoute } from './live-route.ts';

/** What the handler of an endpoint that opens a stream returns. */
export interface EventStream {}

export async function serveEventStream(_app: FastifyInstance, _route: LiveRoute) {}
