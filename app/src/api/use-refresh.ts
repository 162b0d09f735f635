import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

export function useRefresh() {
  const queryClient = useQueryClient();
  const [isRefreshing, setRefreshing] = useState(false);
  async function refresh() {
    setRefreshing(true);
    await queryClient.invalidateQueries();
    setRefreshing(false);
  }
  return { isRefreshing, refresh };
}
