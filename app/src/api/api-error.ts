import type { ErrorCode } from '@telecom/contract/errors';

export type FailureCode = ErrorCode | 'unreachable';

/** Keeps no more than this: an axios error would hold the request's body and token. */
export class ApiError extends Error {
  readonly code: FailureCode;
  /** Names the request in the server's log, when the fault was the server's. */
  readonly requestId: string | undefined;

  constructor(code: FailureCode, requestId?: string) {
    super(code);
    this.code = code;
    this.requestId = requestId;
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'internal';
}

/** Whether the same request may well work in a moment. */
export function isPassing(code: FailureCode): boolean {
  return code === 'unreachable' || code === 'unavailable' || code === 'internal';
}
