import { spellingKey } from '@telecom/contract/spelling';

import { phrasesOf, type Phrase } from './address.ts';
import { readPlaces, readProvinces, type KnownPlace } from './geography.ts';
import { findFits, indexPlaces, TYPO_COST } from './place-index.ts';

const MOST_RESULTS = 8;

const index = indexPlaces(readPlaces());

const provinces = new Map(
  Object.entries(readProvinces()).flatMap(([code, name]) =>
    [code, name].map((said) => [spellingKey(said), code] as const),
  ),
);

/**
 * Keeps the places whose name and province account for the most of the text. Of those, the closest
 * spelling comes first, and then the largest.
 */
export function searchPlaces(text: string): KnownPlace[] {
  const phrases = phrasesOf(text);
  const byProvince = Map.groupBy(phrases, ({ words }) => provinces.get(words.join('')));

  let mostWeight = 0;
  const costs = new Map<KnownPlace, number>();
  for (const phrase of phrases) {
    for (const { place, cost } of findFits(index, phrase.words, phrase.endsTheText)) {
      // Via Como is not a typo for Giacomo.
      if (phrase.intoStreet === 0 && cost >= TYPO_COST) continue;
      const province = byProvince.get(place.province)?.find((other) => qualifies(other, phrase));
      const weight = phrase.weight + (province?.weight ?? 0);
      if (weight < mostWeight) continue;
      if (weight > mostWeight) costs.clear();
      mostWeight = weight;
      costs.set(place, Math.min(cost, costs.get(place) ?? cost));
    }
  }

  const fits = [...costs].map(([place, cost]) => ({ place, cost }));
  const asTyped = fits.filter(({ cost }) => cost < TYPO_COST);
  return (asTyped.length > 0 ? asTyped : fits)
    .sort((a, b) => a.cost - b.cost || b.place.population - a.place.population)
    .slice(0, MOST_RESULTS)
    .map(({ place }) => place);
}

/** After a street, a province's full name is the town: Piazza San Marco, Venezia is not Marcon. */
function qualifies(province: Phrase, name: Phrase): boolean {
  return province.from >= name.to && (name.intoStreet <= 0 || province.words.join('').length === 2);
}
