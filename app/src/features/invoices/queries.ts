import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { apiQuery, pagedQuery } from '../../api/queries';

const SENDING_POLL_MS = 700;
const WAITING_POLL_MS = 4000;

export function useInvoice(invoiceId: string) {
  return useQuery(apiQuery('getInvoice', { params: { invoiceId } }));
}

/** Follows the sends for as long as one is queued. */
export function useSends(invoiceId: string) {
  return useInfiniteQuery({
    ...pagedQuery('listInvoiceSends', { params: { invoiceId }, query: { limit: 3 } }),
    refetchInterval({ state }) {
      const queued = (state.data?.pages ?? [])
        .flatMap((page) => page.items)
        .flatMap((send) => send.recipients)
        .filter(({ status }) => status === 'queued');
      if (queued.length === 0) return false;
      return queued.every(({ problem }) => problem) ? WAITING_POLL_MS : SENDING_POLL_MS;
    },
  });
}
