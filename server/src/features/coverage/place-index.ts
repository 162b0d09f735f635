// Finds the places that a few words may be the name of, and says how far each is from a perfect fit.
import { plainWordsOf } from '@telecom/contract/spelling';
import SearchableMap from 'minisearch/SearchableMap';

import type { KnownPlace } from './geography.ts';

const costs = { otherName: 1, looseSpelling: 1, unfinished: 2, laterWords: 3, typo: 8 };

/** Any fit that costs less needed no correction. */
export const TYPO_COST = costs.typo;
const TYPO_FROM_LETTERS = 4;

const SAINT = /^(s|ss|st|san|sant[aeio]?|sankt|saint)$/;
const CONNECTOR = /^([adel]|di|de|ed|in|im|an|am|(a|de|ne|su)(l|ll[ae]?|i|gli))$/;

export interface Fit {
  place: KnownPlace;
  cost: number;
}

export type PlaceIndex = SearchableMap<Fit[]>;

export function isConnector(word: string): boolean {
  return CONNECTOR.test(word);
}

export function indexPlaces(places: KnownPlace[]): PlaceIndex {
  const index: PlaceIndex = new SearchableMap();
  for (const place of places) {
    const add = (words: string[], cost: number) => {
      for (const [key, extra] of keysOf(words)) {
        index.fetch(key, () => []).push({ place, cost: cost + extra });
      }
    };
    const words = plainWordsOf(place.name);
    add(words, 0);
    for (const name of place.otherNames) add(plainWordsOf(name), costs.otherName);
    for (const [at, word] of words.entries()) {
      if (at > 0 && !isConnector(word)) add(words.slice(at), costs.laterWords);
    }
  }
  return index;
}

export function findFits(index: PlaceIndex, words: string[], mayBeUnfinished: boolean): Fit[] {
  const fits: Fit[] = [];
  const add = (found: Fit[] | undefined, extra: number) => {
    for (const { place, cost } of found ?? []) fits.push({ place, cost: cost + extra });
  };

  for (const [key, cost] of keysOf(words)) {
    add(index.get(key), cost);
    if (mayBeUnfinished) {
      for (const found of index.atPrefix(key).values()) add(found, cost + costs.unfinished);
    }
    if (key.length < TYPO_FROM_LETTERS) continue;
    for (const [found] of index.fuzzyGet(key, 1).values()) add(found, cost + costs.typo);
    for (const swapped of withTwoLettersSwapped(key)) add(index.get(swapped), cost + costs.typo);
  }
  return fits;
}

/** The words as they are, and as people shorten them: all saints alike, and no "di" or "nell'". */
function keysOf(words: string[]): [key: string, cost: number][] {
  const exact = words.join('');
  const loose = words
    .filter((word) => !isConnector(word))
    .map((word) => (words.length > 1 && SAINT.test(word) ? 'san' : word))
    .join('');
  const keys: [string, number][] = [[exact, 0]];
  if (loose !== '' && loose !== exact) keys.push([loose, costs.looseSpelling]);
  return keys;
}

/** One slip of the fingers, though edit distance counts it as two. */
function withTwoLettersSwapped(key: string): string[] {
  return Array.from(
    { length: key.length - 1 },
    (_, at) => key.slice(0, at) + key.charAt(at + 1) + key.charAt(at) + key.slice(at + 2),
  );
}
