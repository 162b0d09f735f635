// How typed words name a country, in the app's search and in a sentence to the assistant.
import type { Language } from '../../language.ts';
import { plainWordsOf, spellingKey } from '../../spelling.ts';

interface Named {
  name: Record<Language, string>;
  otherNames: string[];
}

/** Names that are everyday words too ("come si usa", "tell us") count only after one of these. */
const onlyAfter = new Map([
  ['usa', ['gli', 'negli', 'dagli', 'agli', 'degli', 'in', 'the', 'to', 'from', 'roaming']],
  ['us', ['the']],
]);

/** The countries that fit what has been typed so far, best first and otherwise in their order. */
export function searchCountries<Country extends Named>(
  countries: readonly Country[],
  typed: string,
  language: Language,
): Country[] {
  const key = spellingKey(typed);
  const startsAWord = (name: string) =>
    plainWordsOf(name).some((_, index, words) => words.slice(index).join('').startsWith(key));

  const fromBest: ((country: Country) => boolean)[] = [
    (country) => namesOf(country).some((name) => spellingKey(name) === key),
    (country) => spellingKey(country.name[language]).startsWith(key),
    (country) => namesOf(country).some(startsAWord),
  ];
  return [...new Set(fromBest.flatMap((fits) => countries.filter(fits)))];
}

/** The country that a sentence names. The longest name wins: Irlanda del Nord is not Irlanda. */
export function findCountryIn<Country extends Named>(
  countries: readonly Country[],
  sentence: string,
): Country | undefined {
  const said = ` ${plainWordsOf(sentence).join(' ')} `;

  function isSaid(name: string) {
    const phrase = plainWordsOf(name).join(' ');
    const forms = onlyAfter.get(phrase)?.map((word) => `${word} ${phrase}`) ?? [phrase];
    return said.trim() === phrase || forms.some((form) => said.includes(` ${form} `));
  }

  const mentions = countries.flatMap((country) =>
    namesOf(country)
      .filter(isSaid)
      .map(({ length }) => ({ country, length })),
  );
  return mentions.sort((a, b) => b.length - a.length)[0]?.country;
}

function namesOf({ name, otherNames }: Named): string[] {
  return [name.it, name.en, ...otherNames];
}
