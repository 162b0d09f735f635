import type { ErrorCode } from '@telecom/contract/errors';

export type FailureCode = ErrorCode | 'unreachable';

/** Keeps only the code: an axios error would hold the request's body and token. */
export class ApiError extends Error {
  readonly code: FailureCode;

  constructor(code: FailureCode) {
    super(code);
    this.code = code;
  }
}

export function failureCode(error: unknown): FailureCode {
  return error instanceof ApiError ? error.code : 'internal';
}

/** Whether the same request may well work in a moment. */
export function isPassing(code: FailureCode): boolean {
  return code === 'unreachable' || code === 'unavailable' || code === 'internal';
}
