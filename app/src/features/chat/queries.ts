import { queryOptions } from '@tanstack/react-query';
import type { Transcript } from '@telecom/contract/features/chat/schemas';
import { mergeTranscripts } from '@telecom/contract/features/chat/transcript';

import { apiQuery } from '../../api/queries';

/** The user's own thread, or for an agent the one named. Whatever is stored joins what was there. */
export function transcriptQuery(threadId: string | undefined) {
  const { queryKey, queryFn, gcTime } = threadId
    ? apiQuery('getTranscript', { params: { threadId }, query: {} })
    : apiQuery('getChat');

  return queryOptions({
    queryKey: [...queryKey] as unknown[],
    queryFn: queryFn as () => Promise<Transcript>,
    gcTime,
    // The room keeps it current, and has its own way to try again.
    staleTime: Infinity,
    retry: false,
    structuralSharing: (known, heard) =>
      known ? mergeTranscripts(known as Transcript, heard as Transcript) : heard,
  });
}
