import type { FastifyRequest } from 'fastify';

/** An endpoint whose reply stays open. */
export interface LiveRoute {
  url: string;
  /** Checks access and input as for any endpoint, and gives what its handler returns. */
  handle: (request: FastifyRequest) => Promise<unknown>;
}
