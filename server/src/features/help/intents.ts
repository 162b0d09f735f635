import type { TermReader } from './terms.ts';
import type { Vocabulary } from './vocabulary.ts';
import { wordsOf } from './words.ts';

export type Intent = 'person' | 'thanks' | 'greeting';

/** Recognises what the assistant must understand whichever FAQs have been imported. */
export function createIntentReader({ intents }: Vocabulary, reader: TermReader) {
  const person = new Set(intents.person.flatMap(reader.ofKnownText));
  const reaching = new Set(intents.reaching.flatMap(reader.ofKnownText));
  const greeting = new Set(intents.greeting.flatMap(wordsOf));
  const thanks = new Set(intents.thanks.flatMap(wordsOf)).union(greeting);

  return (text: string): Intent | undefined => {
    const words = new Set(wordsOf(text));
    if (words.size === 0) return undefined;
    if (words.isSubsetOf(greeting)) return 'greeting';
    if (words.isSubsetOf(thanks)) return 'thanks';

    const terms = new Set(reader.ofTypedText(text));
    if (terms.isDisjointFrom(person)) return undefined;
    return terms.isSubsetOf(person) || !terms.isDisjointFrom(reaching) ? 'person' : undefined;
  };
}
