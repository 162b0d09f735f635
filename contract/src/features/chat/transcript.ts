import type { Transcript } from './schemas.ts';

/**
 * Joins two views of a thread, in whichever order they arrived. Messages from before a gap are
 * dropped, so that asking for earlier ones fills it.
 */
export function mergeTranscripts(known: Transcript, heard: Transcript): Transcript {
  const bySeq = new Map([...known.messages, ...heard.messages].map((item) => [item.seq, item]));
  const newestFirst = [...bySeq.values()].sort((a, b) => b.seq - a.seq);
  const messages = newestFirst.filter(({ seq }, index) => seq + index === newestFirst[0]?.seq);
  return {
    ...(heard.stateVersion < known.stateVersion ? known : heard),
    messages: messages.reverse(),
  };
}
