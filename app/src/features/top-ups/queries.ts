import { useQuery } from '@tanstack/react-query';
import type { TopUp } from '@telecom/contract/features/top-ups/schemas';

import { apiQuery } from '../../api/queries';

export const topUpQuery = (topUpId: string) => apiQuery('getTopUp', { params: { topUpId } });

export function useTopUp(topUpId: string, initialData?: TopUp) {
  return useQuery({ ...topUpQuery(topUpId), initialData });
}

export function usePendingTopUps(lineId: string): TopUp[] {
  const query = { status: 'pending', channel: 'app' } as const;
  return useQuery(apiQuery('listTopUps', { params: { lineId }, query })).data?.items ?? [];
}
