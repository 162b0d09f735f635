import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { apiQuery, pagedQuery } from '../../api/queries';

export function useInvoice(invoiceId: string) {
  return useQuery(apiQuery('getInvoice', { params: { invoiceId } }));
}

export function useInvoiceFiles(invoiceId: string) {
  return useQuery(apiQuery('getInvoiceFiles', { params: { invoiceId } }));
}

export function useSends(invoiceId: string) {
  return useInfiniteQuery(
    pagedQuery('listInvoiceSends', { params: { invoiceId }, query: { limit: 3 } }),
  );
}
