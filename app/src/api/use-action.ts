import { useQueryClient } from '@tanstack/react-query';
import type { ResultAsync } from 'neverthrow';
import { useRef, useState } from 'react';

import type { ApiError } from './api-error';

export type Attempt = ResultAsync<unknown, ApiError>;

/**
 * A write: it runs once at a time, and refreshes what is on screen when it succeeds. It is no
 * TanStack mutation, since that would keep its input, a password or a card, in a cache.
 */
export function useAction<Args extends unknown[]>(attempt: (...args: Args) => Attempt) {
  const queryClient = useQueryClient();
  const [state, setState] = useState<{ isBusy: boolean; failure?: ApiError }>({ isBusy: false });
  // A second tap can land before the busy state has been drawn.
  const isRunning = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true });
    const result = await attempt(...args);
    if (result.isOk()) await queryClient.invalidateQueries();
    isRunning.current = false;
    setState({ isBusy: false, failure: result.isErr() ? result.error : undefined });
  }

  return { run, ...state };
}
