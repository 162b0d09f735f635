import {
  useIsRestoring,
  useQueryClient,
  type FetchQueryOptions,
  type QueryKey,
} from '@tanstack/react-query';
import { DAY_MS } from '@telecom/contract/calendar';
import { useEffect } from 'react';

import { apiQuery } from '../../api/queries';
import { useIsOnline } from '../../device/network';
import { useLanguage } from '../../i18n/language';
import { faqsQuery } from '../help/queries';
import { useSimLinks } from '../sims/queries';
import { chargesQuery, cycleReportQuery } from '../usage/queries';

/** Stores, once a day, what a traveller may first want where there is no network. */
export function usePrefetchForOffline(lineId: string): void {
  const queryClient = useQueryClient();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isRestoring = useIsRestoring();
  const links = useSimLinks().data;

  useEffect(() => {
    if (isRestoring || !isOnline) return;
    const isOld = ({ queryKey }: { queryKey: QueryKey }) =>
      Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > DAY_MS;
    function store<Data, Key extends QueryKey>(query: FetchQueryOptions<Data, Error, Data, Key>) {
      if (isOld(query)) void queryClient.prefetchQuery(query);
    }

    store(apiQuery('getRoaming'));
    store(faqsQuery('', language));
    store(apiQuery('getPlan', { params: { lineId } }));
    store(cycleReportQuery(lineId));
    const charges = chargesQuery(lineId);
    if (isOld(charges)) void queryClient.prefetchInfiniteQuery(charges);
    for (const link of links ?? []) store(apiQuery('getLine', { params: { lineId: link.lineId } }));
  }, [queryClient, lineId, links, language, isOnline, isRestoring]);
}
