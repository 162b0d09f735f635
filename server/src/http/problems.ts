import { errors, type Problem } from '@telecom/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from './refusal.ts';

export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { code, options } = error instanceof Refusal ? error : toRefusal(error);
  if (code === 'internal') request.log.error({ reqId: request.id, err: error }, 'request failed');
  if (options.retryAfterSeconds) reply.header('retry-after', options.retryAfterSeconds);

  const { status, en: title } = errors[code];
  const problem: Problem = { status, code, title, detail: options.detail };
  reply.code(status).type('application/problem+json').send(problem);
}

function toRefusal({ statusCode = 500, code }: FastifyError): Refusal {
  // A partner's client library may put its own HTTP status on an error; that is no fault of the caller.
  const isFromFastify = typeof code === 'string' && code.startsWith('FST_');
  if (!isFromFastify || statusCode >= 500) return new Refusal('internal');
  if (statusCode === 413) return new Refusal('tooLarge');
  if (statusCode === 414) return new Refusal('notFound');
  if (statusCode === 415) return new Refusal('unsupportedMediaType');
  return new Refusal('invalidInput', { detail: 'The address or the JSON body is malformed.' });
}
