import { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import { Histogram, type Registry } from 'prom-client';

/**
 * One line and one timing a request. They name the route's pattern, since a URL can hold a search
 * or a position.
 */
export class RequestLog extends LogController {
  readonly #durations: Histogram;

  constructor(metrics: Registry) {
    super();
    this.#durations = new Histogram({
      name: 'http_request_duration_seconds',
      help: 'How long this process took to answer.',
      labelNames: ['method', 'route', 'status'],
      buckets: [0.005, 0.02, 0.05, 0.2, 0.5, 2, 10],
      registers: [metrics],
    });
  }

  override incomingRequest(): void {}

  override requestCompleted(
    err: Error | null | undefined,
    { id: reqId, method, routeOptions, log }: FastifyRequest,
    { statusCode: status, elapsedTime }: FastifyReply,
  ): void {
    const route = routeOptions.url ?? '';
    this.#durations.observe({ method, route, status }, elapsedTime / 1000);
    log.info(
      { reqId, method, route, status, ms: Math.round(elapsedTime), err: err ?? undefined },
      'request',
    );
  }
}
