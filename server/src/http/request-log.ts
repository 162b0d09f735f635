import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';

/** One line a request. It names the route's pattern, since a URL can hold a search or a position. */
export class RequestLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    request.log.info(
      {
        reqId: request.id,
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
        err: err ?? undefined,
      },
      'request',
    );
  }
}
