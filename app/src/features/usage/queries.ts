import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { apiQuery, pagedQuery } from '../../api/queries';

export function useCycleReport(lineId: string, month?: string) {
  return useQuery({
    ...apiQuery('getUsage', { params: { lineId }, query: { month } }),
    placeholderData: keepPreviousData,
  });
}

export function useCharges(lineId: string, month?: string) {
  return useInfiniteQuery(pagedQuery('listCharges', { params: { lineId }, query: { month } }));
}
