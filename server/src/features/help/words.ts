import { stemmer as englishStem } from '@orama/stemmers/english';
import { stemmer as italianStem } from '@orama/stemmers/italian';
import { dictionary as englishWords } from '@zxcvbn-ts/language-en';
import { dictionary as italianWords } from '@zxcvbn-ts/language-it';
import SearchableMap from 'minisearch/SearchableMap';

/** Shorter words are too much alike to be stemmed or corrected: "rete", "rate", "rata". */
const SHORT_WORD = 4;
const LONG_WORD = 8;
const LONGEST_WORD = 30;

/** A real word is no typo, however near to one of ours: "sacco" is not "secco". */
const realWords = new Set([...italianWords.commonWords, ...englishWords['commonWords-en']]);

/** In lower case and without accents. "Can't" is one word, and "l'app" is two. */
export function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  return plain.replace(/n['’]t\b/g, 'nt').match(/\b[2-5]g\b|\p{L}+|[%€]/gu) ?? [];
}

/** Both stemmers in turn, since people mix the languages whatever their device speaks. */
export function stemOf(word: string): string {
  if (word.length <= SHORT_WORD) return word;
  const english = englishStem(word);
  const both = italianStem(english);
  return both.length > SHORT_WORD ? both : english;
}

/** Guesses which of the known words was meant. The commonest wins a tie. */
export function createSpeller(knownWords: string[]) {
  const counts = new SearchableMap<number>();
  for (const word of knownWords) counts.update(word, (count = 0) => count + 1);
  const knownStems = new Map(Array.from(counts.keys(), (word) => [word, stemOf(word)]));
  const stems = new Set(
    [...knownStems].flatMap(([word, stem]) => (word.length > SHORT_WORD ? stem : [])),
  );

  return {
    /** Each known word is stemmed once, which shortens the building of the index. */
    stemOf: (word: string) => knownStems.get(word) ?? stemOf(word),

    knows: (word: string) => counts.has(word) || realWords.has(word) || stems.has(stemOf(word)),

    correct(typed: string): string | undefined {
      if (typed.length < SHORT_WORD || typed.length > LONGEST_WORD) return undefined;
      return [...counts.fuzzyGet(typed, 2)]
        .map(([word, [count, edits]]) => ({ word, count, edits }))
        .filter(({ word, edits }) => isLikelySlip(typed, word, edits))
        .toSorted((a, b) => a.edits - b.edits || b.count - a.count)[0]?.word;
    },

    complete(start: string): string | undefined {
      return [...counts.atPrefix(start)].toSorted(([, a], [, b]) => b - a)[0]?.[0];
    },
  };
}

function isLikelySlip(typed: string, word: string, edits: number): boolean {
  if (typed[0] !== word[0]) return edits === 1 && typed.length >= LONG_WORD;
  if (edits === 1) return Math.max(typed.length, word.length) > SHORT_WORD;
  return typed.length > LONG_WORD || lettersOf(typed) === lettersOf(word);
}

const lettersOf = (word: string) => word.split('').toSorted().join('');
