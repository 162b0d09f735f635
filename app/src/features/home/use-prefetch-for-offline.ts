import { useIsRestoring, useQueryClient, type QueryKey } from '@tanstack/react-query';
import { DAY_MS } from '@telecom/contract/calendar';
import { useEffect } from 'react';

import { apiQuery } from '../../api/queries';
import { useIsOnline } from '../../device/network';
import { useLanguage } from '../../i18n/language';
import { faqsQuery } from '../help/queries';

/** Stores the prices abroad and the FAQs once a day: they are first wanted where there is no network. */
export function usePrefetchForOffline(): void {
  const queryClient = useQueryClient();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isRestoring = useIsRestoring();

  useEffect(() => {
    if (isRestoring || !isOnline) return;
    const isOld = ({ queryKey }: { queryKey: QueryKey }) =>
      Date.now() - (queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0) > DAY_MS;
    const [roaming, faqs] = [apiQuery('getRoaming'), faqsQuery('', language)];
    if (isOld(roaming)) void queryClient.prefetchQuery(roaming);
    if (isOld(faqs)) void queryClient.prefetchQuery(faqs);
  }, [queryClient, language, isOnline, isRestoring]);
}
