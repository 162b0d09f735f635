import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Language } from '@telecom/contract/language';

import { apiQuery } from '../../api/queries';
import { useLanguage } from '../../i18n/language';

export function faqsQuery(q: string, language: Language) {
  const { queryKey, ...options } = apiQuery('listFaqs', { query: { q } });
  // The server writes the answers in the reader's language.
  return { ...options, queryKey: [...queryKey, language] as typeof queryKey };
}

export function useFaqs(q: string) {
  return useQuery({
    ...faqsQuery(q, useLanguage()),
    select: (page) => page.items,
    placeholderData: keepPreviousData,
  });
}
