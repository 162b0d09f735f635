import { z } from 'zod';

import { errors } from './errors.ts';
import { API_BASE, type Access, type Route } from './route.ts';
import { endpointNames, routes, type EndpointName } from './routes.ts';
import type { EndpointSchema } from './schema.ts';
import { schemas } from './schemas.ts';

const problem = z.object({
  status: z.int(),
  code: z.enum(Object.keys(errors)),
  title: z.string(),
  detail: z.string().optional(),
  requestId: z.string().optional(),
});

export const openApiDocument = describeApi();

function describeApi() {
  const paths: Record<string, Record<string, object>> = {};
  for (const name of endpointNames) {
    const { path, method } = routes[name];
    (paths[path] ??= {})[method.toLowerCase()] = operation(name);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Business Telecom Account', version: '1' },
    servers: [{ url: API_BASE }],
    paths,
    components: {
      securitySchemes: {
        session: { type: 'http', scheme: 'bearer', description: 'The token from a sign-in.' },
        internal: { type: 'http', scheme: 'bearer', description: 'The INTERNAL_TOKEN setting.' },
      },
      responses: {
        Problem: {
          description: 'A refusal or a failure',
          content: { 'application/problem+json': { schema: jsonSchema(problem, 'output') } },
        },
      },
    },
  };
}

function operation(name: EndpointName) {
  const { path, access }: Route = routes[name];
  const schema: EndpointSchema = schemas[name];
  const { summary, params, query, headers } = schema;
  return {
    operationId: name,
    summary,
    tags: [path.split('/')[1]],
    ...security(access),
    parameters: [
      ...parameters(params, 'path'),
      ...parameters(query, 'query'),
      ...parameters(headers, 'header'),
    ],
    requestBody: requestBody(schema),
    responses: { ...success(schema), default: { $ref: '#/components/responses/Problem' } },
  };
}

function requestBody({ body, rawBody, example }: EndpointSchema) {
  if (rawBody) return { required: true, content: { '*/*': {} } };
  if (!body) return undefined;
  const json = { schema: jsonSchema(body, 'input'), example: example?.body };
  return { required: true, content: { 'application/json': json } };
}

function success({ output, produces, opens }: EndpointSchema) {
  if (opens === 'socket') return { 101: { description: 'A WebSocket' } };
  if (opens) return { 200: { description: 'Events', content: { 'text/event-stream': {} } } };
  if (produces) return { 200: { description: 'The file', content: { [produces]: {} } } };
  if (!output) return { 204: { description: 'Done' } };
  const content = { 'application/json': { schema: jsonSchema(output, 'output') } };
  return { 200: { description: 'Done', content } };
}

function security(access: Access) {
  if (access === 'public') return { security: [] };
  if (access === 'internal') return { security: [{ internal: [] }] };
  return { security: [{ session: [] }], description: `Roles: ${access.join(', ')}.` };
}

function parameters(object: z.ZodObject | undefined, place: 'path' | 'query' | 'header') {
  if (!object) return [];
  const { properties = {}, required = [] } = z.toJSONSchema(object, { io: 'input' });
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function jsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  return { ...z.toJSONSchema(schema, { io }), $schema: undefined };
}
