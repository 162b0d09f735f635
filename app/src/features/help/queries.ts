import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { apiQuery } from '../../api/queries';
import { useLanguage } from '../../i18n/language';

export function useFaqs(q: string) {
  const language = useLanguage();
  const { queryKey, ...options } = apiQuery('listFaqs', { query: { q } });
  return useQuery({
    ...options,
    // The server writes the answers in the reader's language.
    queryKey: [...queryKey, language] as typeof queryKey,
    select: (page) => page.items,
    placeholderData: keepPreviousData,
  });
}
