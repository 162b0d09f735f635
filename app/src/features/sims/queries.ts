import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';

export function useSim(lineId: string) {
  return useQuery(apiQuery('getSim', { params: { lineId } }));
}

export function useSimLinks() {
  return useQuery({ ...apiQuery('listSimLinks'), select: (page) => page.items });
}

export function useLinkers() {
  return useQuery({ ...apiQuery('listLinkers'), select: (page) => page.items });
}
