import {
  API_BASE,
  fillPath,
  needsConfirmedSession,
  type Role,
  type Route,
} from '@telecom/contract/route';
import { endpointNames, routes, type EndpointName } from '@telecom/contract/routes';
import type { EndpointSchema } from '@telecom/contract/schema';
import { schemas } from '@telecom/contract/schemas';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';

import type { Context } from '../context.ts';
import { serveEventStream } from '../live/event-stream.ts';
import { serveSocket } from '../live/socket.ts';
import { requireInternalToken, requireRole, requireSessionId } from './access.ts';
import type { HandlersFor, SessionCaller } from './handler.ts';
import { clientOf, inputReader } from './input.ts';
import { outputWriter } from './output.ts';
import { Refusal } from './refusal.ts';
import { shedLoad } from './shed-load.ts';

export interface Api {
  handlers: HandlersFor<typeof routes>;
  findCaller: (context: Context, sessionId: string) => Promise<SessionCaller | undefined>;
}

/** Each handler is typed by its own endpoint; here, its schemas vouch for the request instead. */
type AnyHandler = (context: Context, request: object) => Promise<unknown>;

const liveServers = { stream: serveEventStream, socket: serveSocket };

const apiHeaders = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

/** Serves every endpoint of the contract. */
export function serveApi(app: FastifyInstance, context: Context, api: Api): void {
  for (const name of endpointNames) {
    const { method, path }: Route = routes[name];
    const schema: EndpointSchema = schemas[name];
    const handle = shedLoad(
      context.settings.maxRequestsInFlight,
      guardedHandler(context, api, name),
    );
    const write = outputWriter(schema);
    const route: RouteOptions = {
      method,
      url: API_BASE + fillPath(path, (parameter) => `:${parameter}`),
      bodyLimit: schema.rawBody?.maxBytes,
      handler: async (request, reply) => write(reply.headers(apiHeaders), await handle(request)),
    };
    // A stranger's upload is refused before it takes any memory.
    if (schema.rawBody) route.onRequest = (request) => callerOf(context, api, name, request);

    if (schema.opens) app.register(liveServers[schema.opens], { url: route.url, handle });
    else if (schema.rawBody) app.register(async (scope) => void keepBodiesRaw(scope).route(route));
    else app.route(route);
  }
}

function keepBodiesRaw(scope: FastifyInstance): FastifyInstance {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(null, body),
  );
  return scope;
}

/** The endpoint's handler, behind its access rule and its input schemas. */
function guardedHandler(context: Context, api: Api, name: EndpointName) {
  const handler = api.handlers[name] as AnyHandler | { inOneTrip: AnyHandler };
  const readInput = inputReader(schemas[name]);

  if ('inOneTrip' in handler) {
    const admit = (role?: Role) => requireRole(routes[name], role);
    return (request: FastifyRequest) => {
      const sessionId = requireSessionId(context, request);
      return handler.inOneTrip(context, { sessionId, admit, ...readInput(request) });
    };
  }

  return async (request: FastifyRequest) => {
    const caller = await callerOf(context, api, name, request);
    return handler(context, { caller, client: clientOf(request), ...readInput(request) });
  };
}

/** Refuses whom the endpoint's access rule does not let in. Gives the signed-in caller, if it needs one. */
async function callerOf(context: Context, api: Api, name: EndpointName, request: FastifyRequest) {
  const route: Route = routes[name];
  if (route.access === 'internal') requireInternalToken(context, request);
  if (typeof route.access === 'string') return undefined;

  const caller = await api.findCaller(context, requireSessionId(context, request));
  requireRole(route, caller?.role);
  if (needsConfirmedSession(route) && caller?.needsConfirmation) {
    throw new Refusal('confirmationRequired');
  }
  return caller;
}
