import { plainWordsOf } from '@telecom/contract/spelling';

import { isConnector } from './place-index.ts';

const MOST_WORDS = 20;
const MOST_WORDS_IN_A_NAME = 8;

const STREET = /^(via|viale|piazza|piazzale|piazzetta|corso|largo|vicolo|strada|lungomare)$/;
const SHORTENED_STREET = /\b(v\.le|p\.zz?a|p\.le|c\.so|l\.go)\b/gi;
const WITHIN_BUILDING = /\b(scala|interno|int\.|piano|palazzina|edificio) ?(\d+| [a-z](?=[ ,]))/gi;
const BETWEEN_PARTS = /[,;()]|\d+(?:\/?[a-z]\b)?| [-–] /i;
const COUNTRY = /^(italia|italy|italien)$/;

/** Small, but not nothing: with no comma or number, a street's name runs on into the town's. */
const WEIGHT_WITHIN_STREET = 1 / 64;

export interface Phrase {
  words: string[];
  from: number;
  to: number;
  /** How many of its words are likely to be about the town. */
  weight: number;
  /** Of its first word: 0 for a word such as "via", more within the street's name, and else -1. */
  intoStreet: number;
  endsTheText: boolean;
}

/** Every run of words, in a name or a whole street address, that could name a town or province. */
export function phrasesOf(text: string): Phrase[] {
  const words = readWords(text).slice(-MOST_WORDS);
  const phrases: Phrase[] = [];

  for (const [from, first] of words.entries()) {
    const { intoStreet } = first;
    // Via Roma is not in Roma.
    if (intoStreet === 1 || (from > 0 && COUNTRY.test(first.word))) continue;
    let weight = 0;
    for (const [index, last] of words.slice(from, from + MOST_WORDS_IN_A_NAME).entries()) {
      if (last.part !== first.part) break;
      const to = from + index + 1;
      const endsTheText = to === words.length;
      // The last word may be only the start of a longer one.
      if (endsTheText || !isConnector(last.word)) {
        weight += last.intoStreet < 0 ? 1 : last.intoStreet * WEIGHT_WITHIN_STREET;
      }
      const said = words.slice(from, to).map(({ word }) => word);
      if (weight > 0) phrases.push({ words: said, from, to, weight, intoStreet, endsTheText });
    }
  }
  return phrases;
}

function readWords(text: string) {
  const tidy = text.replace(SHORTENED_STREET, 'via').replace(WITHIN_BUILDING, ',');
  return tidy.split(BETWEEN_PARTS).flatMap((said, part, parts) => {
    const words = plainWordsOf(said);
    // A street has a name after it, which a province's letters are not: Viale AT is a comune.
    const endsInProvince = part === parts.length - 1 && words.at(-1)?.length === 2;
    const street = words.slice(0, endsInProvince ? -2 : -1).findIndex((word) => STREET.test(word));
    return words.map((word, at) => ({ word, part, intoStreet: street < 0 ? -1 : at - street }));
  });
}
