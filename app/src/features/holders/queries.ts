import { useInfiniteQuery } from '@tanstack/react-query';

import { pagedQuery } from '../../api/queries';

export function useCostCentres(query: { q?: string; limit: number }) {
  return useInfiniteQuery(pagedQuery('listCostCentres', { query }));
}
