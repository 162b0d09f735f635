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
  // They are read again whenever the app comes back, which is when the rest may have grown old.
  const { data: links, dataUpdatedAt } = useSimLinks();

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
    for (const other of links?.filter((link) => link.lineId !== lineId) ?? []) {
      store(apiQuery('getLine', { params: { lineId: other.lineId } }));
    }
  }, [queryClient, lineId, links, dataUpdatedAt, language, isOnline, isRestoring]);
}
