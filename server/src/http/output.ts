import type { EndpointSchema } from '@telecom/contract/schema';
import type { FileReply } from '@telecom/contract/schemas';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';

/** Gives a function that sends a handler's result in the form that its endpoint declares. */
export function outputWriter({ output, produces }: EndpointSchema) {
  const schema = output && z.compile(output);

  return (reply: FastifyReply, result: unknown) => {
    // Parsing drops whatever the schema does not name, so a stray column cannot leak.
    if (schema) return schema.parse(result);
    if (!produces) return reply.code(204).send();

    const { content, headers = {} } = result as FileReply;
    return reply.type(produces).headers(headers).send(content);
  };
}
