import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { Input } from '@telecom/contract/schemas';

import { apiQuery, pagedQuery } from '../../api/queries';

export function useLine(lineId: string) {
  return useQuery(apiQuery('getLine', { params: { lineId } }));
}

export function useLines(query: Input<'listLines'>['query']) {
  return useInfiniteQuery(pagedQuery('listLines', { query }));
}
