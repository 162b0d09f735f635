import { errors, type Problem } from '@telecom/contract/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { TimeoutError } from 'p-timeout';

import { isDatabaseUnavailable } from '../db/connection.ts';
import { Refusal } from './refusal.ts';

const RETRY_UNAVAILABLE_SECONDS = 5;

export function sendProblem(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
) {
  const { code, options } = error instanceof Refusal ? error : toRefusal(error, request);
  const retryAfter = code === 'unavailable' ? RETRY_UNAVAILABLE_SECONDS : options.retryAfterSeconds;
  if (retryAfter) reply.header('retry-after', retryAfter);

  const { status, en: title } = errors[code];
  const problem: Problem = { status, code, title, detail: options.detail };
  if (status >= 500) problem.requestId = request.id;
  reply.code(status).type('application/problem+json').send(problem);
}

function toRefusal(err: FastifyError, request: FastifyRequest): Refusal {
  const { statusCode = 500, code } = err;
  // A partner's client library may put its own HTTP status on an error; that is no fault of the caller.
  const isFromFastify = typeof code === 'string' && code.startsWith('FST_');
  if (!isFromFastify || statusCode >= 500) {
    request.log.error({ reqId: request.id, err }, 'request failed');
    const isPassing = err instanceof TimeoutError || isDatabaseUnavailable(err);
    return new Refusal(isPassing ? 'unavailable' : 'internal');
  }
  if (statusCode === 413) return new Refusal('tooLarge');
  if (statusCode === 414) return new Refusal('notFound');
  if (statusCode === 415) return new Refusal('unsupportedMediaType');
  return new Refusal('invalidInput', { detail: 'The address or the JSON body is malformed.' });
}
