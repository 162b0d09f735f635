import { chooseLanguage } from '@telecom/contract/language';
import type { EndpointSchema } from '@telecom/contract/schema';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { describeIssues, readableIssues } from '../describe-issues.ts';
import { addressRange } from './address-range.ts';
import type { Client } from './handler.ts';
import { Refusal } from './refusal.ts';

const inputParts = ['params', 'query', 'headers', 'body'] as const;

/** Gives a function that validates the parts of a request that this endpoint declares. */
export function inputReader(endpoint: EndpointSchema) {
  const parsers = inputParts.flatMap((part) => {
    const schema = endpoint[part];
    return schema ? [{ part, schema: z.compile(schema) }] : [];
  });

  return (request: FastifyRequest) => {
    const input: Record<string, unknown> = {};
    for (const { part, schema } of parsers) {
      const { data, error } = schema.safeParse(request[part], readableIssues);
      // An id of the wrong shape names nothing.
      if (error && part === 'params') throw new Refusal('notFound');
      if (error) throw new Refusal('invalidInput', { detail: describeIssues(error) });
      input[part] = data;
    }
    if (endpoint.rawBody) input.bytes = request.body ?? Buffer.alloc(0);
    return input;
  };
}

export function clientOf(request: FastifyRequest): Client {
  const tags = request.headers['accept-language']?.split(',') ?? [];
  return {
    address: request.ip,
    addressRange: addressRange(request.ip),
    language: chooseLanguage(tags),
    headers: request.headers,
  };
}
