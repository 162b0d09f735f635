import { Refusal } from './refusal.ts';

/**
 * Refuses at once what `handle` has no room for. Each endpoint has its own room, so requests that
 * wait for a hung partner crowd out no others.
 */
export function shedLoad<Request, Result>(
  mostInFlight: number,
  handle: (request: Request) => Promise<Result>,
) {
  let inFlight = 0;
  return async (request: Request) => {
    if (inFlight >= mostInFlight) throw new Refusal('unavailable');
    inFlight++;
    try {
      return await handle(request);
    } finally {
      inFlight--;
    }
  };
}
