import { useQueryClient } from '@tanstack/react-query';

import { useAttempt, type Attempt } from './use-attempt';

/** A write: an attempt that refreshes what is on screen when it succeeds. */
export function useAction<Args extends unknown[]>(attempt: (...args: Args) => Attempt) {
  const queryClient = useQueryClient();
  return useAttempt((...args: Args) => attempt(...args).map(() => queryClient.invalidateQueries()));
}
