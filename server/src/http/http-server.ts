import { randomUUID } from 'node:crypto';

import helmet from '@fastify/helmet';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';

import type { Context } from '../context.ts';
import { serveApiPage } from './api-page.ts';
import { serveApi, type Api } from './api.ts';
import { sendProblem } from './problems.ts';
import { Refusal } from './refusal.ts';
import { RequestLog } from './request-log.ts';
import { isScreenAddress, serveWebApp } from './web-app.ts';

const BODY_LIMIT_BYTES = 64 * 1024;

export async function createHttpServer(context: Context, api: Api): Promise<FastifyInstance> {
  const { webRoot, trustedProxies } = context.settings;
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // A logger for each request costs more than naming the request in the two lines that need it.
    childLoggerFactory: (logger) => logger,
    logController: new RequestLog(context.metrics),
    // Short enough to read out to support, and unlike a counter it differs between processes.
    genReqId: () => randomUUID().slice(-12),
    trustProxy: trustedProxies ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    requestTimeout: 60_000,
    // A request that is already on its way when the server stops is still answered.
    return503OnClosing: false,
    // An address that cannot be decoded reaches no route, not even the one for unknown pages.
    frameworkErrors: (error, request, reply) =>
      webRoot && isScreenAddress(request)
        ? reply.redirect('/not-found')
        : sendProblem(error, request, reply),
  });
  app.setErrorHandler(sendProblem);
  serveApi(app, context, api);

  await app.register(async (pages) => {
    await pages.register(helmet, {
      contentSecurityPolicy: {
        // The app calls no host but its own. TLS is the business of the proxy in front.
        directives: {
          fontSrc: ["'self'"],
          styleSrc: ["'self'", "'unsafe-inline'"],
          upgradeInsecureRequests: null,
        },
      },
    });
    await serveApiPage(pages);
    if (webRoot) await serveWebApp(pages, webRoot);

    pages.setNotFoundHandler((request, reply) => {
      if (webRoot && isScreenAddress(request)) return reply.sendFile('index.html');
      throw new Refusal('notFound');
    });
  });
  return app;
}
