import { destination, pino, type DestinationStream, type Logger } from 'pino';

import { errorCode } from './setup-error.ts';

export function createLog(level: string, stream?: DestinationStream): Logger {
  return pino(
    { level, serializers: { err: describeError } },
    stream ?? destination({ sync: false, minLength: 4096, periodicFlush: 200 }),
  );
}

/** Other fields stay out: a database error carries the failing row, an HTTP client's its request. */
export function describeError(error: unknown) {
  return error instanceof Error
    ? { type: error.name, code: errorCode(error), message: error.message, stack: error.stack }
    : { type: typeof error };
}
