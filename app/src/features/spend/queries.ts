import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';

export function useDifference(invoiceId: string) {
  return useQuery(apiQuery('getDifference', { params: { invoiceId } }));
}
