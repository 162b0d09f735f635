import { errors, type ErrorCode } from '@telecom/contract/errors';

interface RefusalOptions {
  detail?: string;
  retryAfterSeconds?: number;
}

/** An expected "no", which reaches the client as a problem with this code. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly options: RefusalOptions;

  constructor(code: ErrorCode, options: RefusalOptions = {}) {
    super(errors[code].en);
    this.code = code;
    this.options = options;
  }
}

/** Missing and out of the caller's scope are the same 404. */
export function found<Row>(row: Row | null | undefined): Row {
  if (row === null || row === undefined) throw new Refusal('notFound');
  return row;
}
