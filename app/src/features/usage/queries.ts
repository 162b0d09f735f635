import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { apiQuery, pagedQuery } from '../../api/queries';

export const cycleReportQuery = (lineId: string, month?: string) =>
  apiQuery('getUsage', { params: { lineId }, query: { month } });

export const chargesQuery = (lineId: string, month?: string) =>
  pagedQuery('listCharges', { params: { lineId }, query: { month } });

export function useCycleReport(lineId: string, month?: string) {
  return useQuery({ ...cycleReportQuery(lineId, month), placeholderData: keepPreviousData });
}

export function useCharges(lineId: string, month?: string) {
  return useInfiniteQuery(chargesQuery(lineId, month));
}
