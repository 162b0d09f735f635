import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';

export function usePlan(lineId: string) {
  return useQuery(apiQuery('getPlan', { params: { lineId } }));
}

export function useComparison(lineId: string) {
  return useQuery(apiQuery('compareOffers', { params: { lineId } }));
}

export function useLatestOrders(lineId: string) {
  return useQuery(apiQuery('listOrders', { params: { lineId }, query: {} })).data?.items ?? [];
}

export function usePendingOrders(lineId: string) {
  return useLatestOrders(lineId).filter((order) => order.status === 'pending');
}
