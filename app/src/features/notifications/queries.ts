import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { apiQuery, pagedQuery } from '../../api/queries';
import { useLanguage } from '../../i18n/language';

export function useInbox() {
  const language = useLanguage();
  const { queryKey, ...options } = pagedQuery('listNotifications', { query: {} });
  // The server writes the text in the reader's language.
  return useInfiniteQuery({ ...options, queryKey: [...queryKey, language] as typeof queryKey });
}

export function useUnreadCount(): number {
  return useQuery(apiQuery('countUnread')).data?.count ?? 0;
}
