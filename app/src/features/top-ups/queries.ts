import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { TopUp } from '@telecom/contract/features/top-ups/schemas';
import { useEffect, useRef } from 'react';

import { apiQuery } from '../../api/queries';

const POLL_MS = 2000;

export const topUpQuery = (topUpId: string) => apiQuery('getTopUp', { params: { topUpId } });

/** Follows a top-up while it is pending, and then refreshes the credit and the lists. */
export function useTopUp(topUpId: string, initialData?: TopUp) {
  const queryClient = useQueryClient();
  const query = useQuery({
    ...topUpQuery(topUpId),
    initialData,
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_MS,
  });

  const isPending = query.data?.status === 'pending';
  const wasPending = useRef(isPending);
  useEffect(() => {
    if (wasPending.current && !isPending) void queryClient.invalidateQueries();
    wasPending.current = isPending;
  }, [isPending, queryClient]);

  return query;
}

export function usePendingTopUps(lineId: string): TopUp[] {
  const query = { status: 'pending', channel: 'app' } as const;
  return useQuery(apiQuery('listTopUps', { params: { lineId }, query })).data?.items ?? [];
}
