import { useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';

export function useAccount() {
  return useQuery(apiQuery('getAccount'));
}
