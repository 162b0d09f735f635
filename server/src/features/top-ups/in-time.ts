import pTimeout from 'p-timeout';

/** A request makes two calls, and both must end before the app stops waiting, at 30 seconds. */
const PATIENCE_MS = 12_000;

/** Stops waiting for a silent gateway. What it did meanwhile is unknown. */
export function inTime<Answer>(answer: Promise<Answer>): Promise<Answer> {
  return pTimeout(answer, { milliseconds: PATIENCE_MS });
}
