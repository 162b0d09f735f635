import { accountErrors } from './features/accounts/errors.ts';

/** Each stable error code, with its HTTP status and its English sentence. */
export const errors = {
  invalidInput: [400, 'The request is not valid.'],
  unauthenticated: [401, 'Sign in to continue.'],
  forbidden: [403, 'Your account cannot do this.'],
  notFound: [404, 'Not found.'],
  tooLarge: [413, 'The request is too large.'],
  unsupportedMediaType: [415, 'This content type is not accepted.'],
  tooManyAttempts: [429, 'Too many attempts. Try again later.'],
  internal: [500, 'Something went wrong on our side.'],
  unavailable: [503, 'The service is not available. Try again shortly.'],
  ...accountErrors,
} as const satisfies Record<string, readonly [status: number, title: string]>;

export type ErrorCode = keyof typeof errors;

/** The body of every error: `application/problem+json`, as in RFC 9457. */
export interface Problem {
  status: number;
  code: ErrorCode;
  title: string;
  detail?: string;
}
