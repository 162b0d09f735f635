import type { Vocabulary } from './vocabulary.ts';
import { createSpeller, stemOf, wordsOf } from './words.ts';

const LONGEST_PHRASE = 4;
/** These bound the time of a search. A longer text is judged by its start. */
const MOST_WORDS = 60;
const MOST_CORRECTIONS = 10;
/** Up to this many words, the last may be one that is still being typed. */
const KEYWORD_SEARCH = 2;

export type TermReader = ReturnType<typeof createTermReader>;

/** Turns text into what is indexed and searched: a synonym's group, or else a word's stem. */
export function createTermReader({ ignored, synonyms }: Vocabulary, knownTexts: string[]) {
  const ignoredWords = new Set(ignored.flatMap(wordsOf));
  const phrases = Object.entries(synonyms).flatMap(([name, members]) =>
    members.map((member) => ({ words: wordsOf(member), group: `#${name}` })),
  );
  // The exact spelling comes first, since "collega" and "collegare" have one stem.
  const bySpelling = new Map(phrases.map(({ words, group }) => [words.join(' '), group]));
  const byStems = new Map(
    phrases.toReversed().map(({ words, group }) => [words.map(stemOf).join(' '), group]),
  );
  const speller = createSpeller(
    [...knownTexts, ...ignored, ...Object.values(synonyms).flat()].flatMap(wordsOf),
  );

  function longestSynonym(words: string[], stems: string[], at: number) {
    for (let length = Math.min(LONGEST_PHRASE, words.length - at); length > 0; length--) {
      const phraseIn = (all: string[]) => all.slice(at, at + length).join(' ');
      const group = bySpelling.get(phraseIn(words)) ?? byStems.get(phraseIn(stems));
      if (group) return { group, length };
    }
    return undefined;
  }

  function termsOf(words: string[]): string[] {
    const stems = words.map(speller.stemOf);
    const terms = new Set<string>();
    for (let at = 0; at < words.length;) {
      const { group, length = 1 } = longestSynonym(words, stems, at) ?? {};
      if (length > 1 || !ignoredWords.has(words[at]!)) terms.add(group ?? stems[at]!);
      at += length;
    }
    return [...terms];
  }

  function respell(words: string[]): string[] {
    let corrections = 0;
    return words.map((word, at) => {
      if (speller.knows(word) || ++corrections > MOST_CORRECTIONS) return word;
      const mayBeUnfinished = at === words.length - 1 && words.length <= KEYWORD_SEARCH;
      const completed = mayBeUnfinished ? speller.complete(word) : undefined;
      return completed ?? speller.correct(word) ?? word;
    });
  }

  return {
    ofKnownText: (text: string) => termsOf(wordsOf(text)),
    ofTypedText: (text: string) => termsOf(respell(wordsOf(text).slice(0, MOST_WORDS))),
  };
}
