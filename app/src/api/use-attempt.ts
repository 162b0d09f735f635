import type { ResultAsync } from 'neverthrow';
import { useRef, useState } from 'react';

import type { ApiError } from './api-error';

export type Attempt = ResultAsync<unknown, ApiError>;

/**
 * A request that a tap starts, once at a time. It is no TanStack mutation, since that would keep
 * its input, a password or a card, in a cache.
 */
export function useAttempt<Args extends unknown[]>(attempt: (...args: Args) => Attempt) {
  const [state, setState] = useState<{ isBusy: boolean; failure?: ApiError }>({ isBusy: false });
  // A second tap can land before the busy state has been drawn.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    const result = await attempt(...args);
    isRunning.current = false;
    setState({ isBusy: false, failure: result.isErr() ? result.error : undefined });
  }

  return { run, ...state };
}
